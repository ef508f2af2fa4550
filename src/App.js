import '../global.css';
import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from './components/ui/ConfirmationHost';
import { ToastHost } from './components/ui/ToastHost';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './services/queryClient';

/** @param {{ device: import('./services/deviceService').Device }} props */
export function App({ device }) {
  const isReady = useStartup(device);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      {/* An edge-to-edge window does not shrink for the keyboard, so this shrinks the whole app. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {/* It measures its own frame, so the bottom inset is 0 while the keyboard is open. */}
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <PortalProvider>
              <RootNavigator />
              <ConfirmationHost />
            </PortalProvider>
            <ToastHost />
          </QueryClientProvider>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
