import { createStore } from 'zustand';

const TRACKING_INTERVAL_MS = 5_000;

const state = createStore(() => ({
  foregroundPermission: 'granted',
  backgroundPermission: 'granted',
  /** The status that a permission prompt results in. */
  promptResult: 'granted',
  /** While null, the GPS has no fix and `getCurrentPosition` stays pending. */
  position: null,
  isPrecise: true,
  isEnabled: true,
  isTracking: false,
}));

let trackingHandler;
let trackingTimer;

function getPosition() {
  const { position } = state.getState();
  return position && { heading: null, isMocked: false, ...position };
}

async function requestPermission(permissionName) {
  const { [permissionName]: status, promptResult } = state.getState();
  if (status === 'denied') state.setState({ [permissionName]: promptResult });
  return state.getState()[permissionName];
}

function deliverTrackedPosition() {
  const { isTracking, isEnabled, position } = state.getState();
  if (isTracking && isEnabled && position) trackingHandler?.(getPosition());
}

state.subscribe(({ isTracking, position }, previousState) => {
  const hasTrackingChanged = isTracking !== previousState.isTracking;
  if (hasTrackingChanged) {
    clearInterval(trackingTimer);
    if (isTracking) trackingTimer = setInterval(deliverTrackedPosition, TRACKING_INTERVAL_MS);
  }
  if (hasTrackingChanged || position !== previousState.position) deliverTrackedPosition();
});

/** While tracking, it delivers `position` every 5 s and whenever it is set. */
export const fakeLocation = {
  state,
  async getForegroundPermission() {
    return state.getState().foregroundPermission;
  },
  requestForegroundPermission: () => requestPermission('foregroundPermission'),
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
  getBackgroundPermission: async () => state.getState().backgroundPermission,
  requestBackgroundPermission: () => requestPermission('backgroundPermission'),
  isPrecise: async () => state.getState().isPrecise,
  isEnabled: async () => state.getState().isEnabled,
  setTrackingHandler(handlePosition) {
    trackingHandler = handlePosition;
  },
  startTracking: async () => state.setState({ isTracking: true }),
  stopTracking: async () => state.setState({ isTracking: false }),
};
