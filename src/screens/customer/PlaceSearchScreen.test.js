import { fireEvent, screen } from '@testing-library/react-native';
import { renderHome, setUpOrdering } from '../../../test/customerOrdering';
import { fakeApi } from '../../../test/fakeApi';
import { setMapResponses, STATION } from '../../../test/fakeMapApi';
import { advanceTime, applyChange, pressButton } from '../../../test/renderApp';
import { EMPTY_LIST, holdResponse } from '../../../test/testServices';
import { colors } from '../../constants/tokens';
import { DEBOUNCE_DELAY_MS } from '../../hooks/useDebouncedValue';
import { getOrderDraft } from '../../store/orderDraftStore';

function typeText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('على فين؟'), text);
}

function submitSearch(text) {
  typeText(text);
  return advanceTime(DEBOUNCE_DELAY_MS);
}

setUpOrdering();

beforeEach(async () => {
  await renderHome();
  await pressButton('على فين؟');
});

it('sends one search for a burst of typing', async () => {
  typeText('م');
  typeText('مح');
  await submitSearch('محطه');

  expect(fakeApi.getRequests('GET /places')).toMatchObject([{ params: { q: 'محطه' } }]);
});

it('highlights the matched word within the whole name', async () => {
  await submitSearch('محطه');

  expect(screen.getByText(STATION.name)).toHaveStyle({ color: colors.foreground.DEFAULT });
  expect(screen.getByText('محطة')).toHaveStyle({ color: colors.primary.DEFAULT });
});

it('drops a late reply to an earlier search', async () => {
  const sendLateReply = holdResponse('GET /places');
  await submitSearch('سوق');
  setMapResponses();
  await submitSearch('محطه');

  await applyChange(() => sendLateReply(EMPTY_LIST));

  expect(screen.getByText(STATION.name)).toBeOnTheScreen();
});

it('sets the drop-off to the chosen place with its district', async () => {
  await submitSearch('محطه');

  await pressButton(/ميدان محطة مصر/);

  expect(getOrderDraft().dropoff).toEqual({
    lat: 31.193,
    lng: 29.906,
    address: 'ميدان محطة مصر، محرم بك',
  });
});

it('says when nothing matches', async () => {
  fakeApi.setResponse('GET /places', EMPTY_LIST);

  await submitSearch('ظظظ');

  expect(screen.getByText('مش لاقيين المكان ده')).toBeOnTheScreen();
});

it('replaces earlier results with the error of a failed search', async () => {
  await submitSearch('محطه');
  fakeApi.setError('GET /places', 'network_error');

  await submitSearch('سوق');

  expect(screen.getByText('مش قادرين نجيب النتايج')).toBeOnTheScreen();
  expect(screen.queryByText(STATION.name)).toBeNull();
});
