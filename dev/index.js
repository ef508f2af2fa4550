import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { App } from '../src/App';
import { registerBackgroundHandlers } from '../src/services/backgroundHandlers';
import { previewDevice } from './device/previewDevice';
import './preview.css';

document.documentElement.dir = 'rtl';

// The browser tests set each fake's first state here, and control the fakes through `fakeDevice`.
for (const [name, state] of Object.entries(globalThis.initialFakeStates ?? {})) {
  previewDevice[name].state.setState(state);
}
globalThis.fakeDevice = previewDevice;

registerBackgroundHandlers(previewDevice);

function PreviewApp() {
  return (
    <View id="phone" dir="rtl" style={{ flex: 1 }}>
      <App device={previewDevice} />
    </View>
  );
}

registerRootComponent(PreviewApp);
