import { registerRootComponent } from 'expo';
import { useWindowDimensions, View } from 'react-native';
import { fetchConfig } from '../src/api/accountApi';
import { App } from '../src/App';
import { registerBackgroundHandlers } from '../src/services/backgroundHandlers';
import { logError } from '../src/utils/logError';
import { previewDevice } from './device/previewDevice';
import { DevPanel } from './panel/DevPanel';
import './preview.css';

const MIN_PANEL_WINDOW_WIDTH = 800;

document.documentElement.dir = 'rtl';

// The browser tests set each fake's first state here, and control the fakes through `fakeDevice`.
const { initialFakeStates = {} } = globalThis;
for (const [name, state] of Object.entries(initialFakeStates)) {
  previewDevice[name].state.setState(state);
}
globalThis.fakeDevice = previewDevice;

registerBackgroundHandlers(previewDevice);

async function moveToServiceAreaCenter() {
  const { serviceArea } = await fetchConfig();
  previewDevice.location.state.setState({ position: serviceArea.center });
}

if (initialFakeStates.location?.position === undefined) {
  moveToServiceAreaCenter().catch((error) => logError('moveToServiceAreaCenter', error));
}

function WideWindowPanel() {
  const { width } = useWindowDimensions();
  return width >= MIN_PANEL_WINDOW_WIDTH && <DevPanel device={previewDevice} />;
}

function PreviewApp() {
  return (
    <View id="preview">
      <View id="phone" dir="rtl" style={{ flex: 1 }}>
        <App device={previewDevice} />
      </View>
      <WideWindowPanel />
    </View>
  );
}

registerRootComponent(PreviewApp);
