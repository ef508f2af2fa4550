import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room for the error or hint below a field.
const INPUT_BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView.getInnerViewRef();
  if (!input || !content.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  if (inputBottom <= viewport.bottom) return;
  scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
}

/**
 * A ScrollView whose controls respond while the keyboard is open, and whose focused input stays in
 * view when the keyboard shrinks it. Android's scroll view does the latter itself; iOS's does not.
 */
export function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps} />
  );
}
