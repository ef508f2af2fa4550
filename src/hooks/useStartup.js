import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startServices } from '../services/startupService';

/** Returns true once the fonts and the persisted state are loaded. The splash shows until then. */
export function useStartup(device) {
  const [areFontsLoaded, fontError] = useFonts({
    Cairo_400Regular,
    Cairo_600SemiBold,
    Cairo_700Bold,
  });
  const [areServicesStarted, setAreServicesStarted] = useState(false);

  useEffect(() => {
    startServices(device).then(() => setAreServicesStarted(true));
  }, [device]);

  return areServicesStarted && (areFontsLoaded || fontError !== null);
}
