import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` instead of Android's back action. The handler enabled last has priority. */
export function useBackHandler(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
