import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const VIEWPORT_RECT = { top: 100, bottom: 300, height: 200 };
// The content is scrolled by 40.
const CONTENT_RECT = { top: 60 };

const { getInnerViewRef, getNativeScrollRef, scrollTo } = ScrollView.prototype;

function showKeyboard({ inputBottom, containsInput = true }) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  getNativeScrollRef.mockReturnValue({ getBoundingClientRect: () => VIEWPORT_RECT });
  getInnerViewRef.mockReturnValue({
    contains: () => containsInput,
    getBoundingClientRect: () => CONTENT_RECT,
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => {
  scrollTo.mockClear();
  render(<FormScrollView />);
});

it('scrolls a covered input and its margin into the viewport', () => {
  showKeyboard({ inputBottom: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 172 });
});

it('does not scroll for an input that is in view', () => {
  showKeyboard({ inputBottom: 200 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for an input outside its content', () => {
  showKeyboard({ inputBottom: 400, containsInput: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
