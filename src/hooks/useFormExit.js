import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Closes a form's screen once `isFinished`. Until then, leaving a dirty form needs confirmation. */
export function useFormExit({ isDirty, isFinished }) {
  const navigation = useNavigation();
  useDiscardConfirmation(isDirty && !isFinished);

  // An effect, because leaving has to follow the render that turns the discard confirmation off.
  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);
}
