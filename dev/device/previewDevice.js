import { FakeMapView } from '../map/FakeMapView';
import { fakeAdapters } from './fakeAdapters';
import { previewCamera } from './previewCamera';

// sessionStorage is per tab, so each tab holds its own sign-in.
const tabStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
};

for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => {
    fakeAdapters.network.state.setState({ isOnline: navigator.onLine });
  });
}

export const previewDevice = {
  ...fakeAdapters,
  camera: previewCamera,
  MapView: FakeMapView,
  secureStorage: tabStorage,
  storage: tabStorage,
};
