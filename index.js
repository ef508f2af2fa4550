import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';
import { App } from './src/App';
import { phoneDevice } from './src/device/phoneDevice';
import { registerBackgroundHandlers } from './src/services/backgroundHandlers';

// These calls apply from the next launch; app.config.js makes the first one right-to-left.
I18nManager.allowRTL(true);
I18nManager.forceRTL(true);

registerBackgroundHandlers(phoneDevice);

function PhoneApp() {
  return <App device={phoneDevice} />;
}

registerRootComponent(PhoneApp);
