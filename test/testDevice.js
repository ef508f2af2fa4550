import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { fakeAdapters } from '../dev/device/fakeAdapters';

function createMemoryStorage() {
  const state = createStore(() => ({}));
  return {
    state,
    getItem: async (key) => state.getState()[key] ?? null,
    setItem: async (key, value) => state.setState({ [key]: value }),
  };
}

/** Keeps its props on a View, so a test reads them, or calls `fireEvent(map, 'press', point)`. */
function TestMapView({ ref, ...mapProps }) {
  useImperativeHandle(ref, () => ({ fitPoints() {}, centerOn() {} }));
  return <View testID="map" {...mapProps} />;
}

export const testDevice = {
  ...fakeAdapters,
  MapView: TestMapView,
  secureStorage: createMemoryStorage(),
  storage: createMemoryStorage(),
};

export const getOpenedUrls = () => testDevice.links.state.getState().openedUrls;

export function resetTestDevice() {
  for (const { state } of Object.values(testDevice)) state?.setState(state.getInitialState(), true);
}
