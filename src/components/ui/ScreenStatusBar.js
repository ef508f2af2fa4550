import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens under the top of a stack stay mounted, so only the focused one sets the status bar. */
export function ScreenStatusBar({ isLight = false }) {
  return useIsFocused() ? <StatusBar style={isLight ? 'light' : 'dark'} /> : null;
}
