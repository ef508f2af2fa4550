import '../global.css';
import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { KeyboardAvoidingView, View } from 'react-native';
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
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {/* An edge-to-edge window does not shrink for the keyboard, so this shrinks the whole app. */}
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="flex-1">
              <PortalProvider>
                <RootNavigator />
                <ConfirmationHost />
              </PortalProvider>
              <ToastHost />
            </View>
          </KeyboardAvoidingView>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
