import { createStore } from 'zustand';

const state = createStore(() => ({
  foregroundPermission: 'granted',
  /** The status that a permission prompt results in. */
  promptResult: 'granted',
  /** While null, the GPS has no fix and `getCurrentPosition` stays pending. */
  position: null,
}));

function getPosition() {
  const { position } = state.getState();
  return position && { heading: null, isMocked: false, ...position };
}

export const fakeLocation = {
  state,
  async getForegroundPermission() {
    return state.getState().foregroundPermission;
  },
  async requestForegroundPermission() {
    const { foregroundPermission, promptResult } = state.getState();
    if (foregroundPermission === 'denied') state.setState({ foregroundPermission: promptResult });
    return state.getState().foregroundPermission;
  },
  async getLastKnownPosition() {
    return getPosition();
  },
  async getCurrentPosition() {
    if (getPosition()) return getPosition();
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(({ position }) => {
        if (!position) return;
        unsubscribe();
        resolve(getPosition());
      });
    });
  },
};
