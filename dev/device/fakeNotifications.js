import { createStore } from 'zustand';
import { fakeLinks } from './fakeLinks';

const state = createStore(() => ({
  hasPermission: true,
  /** Whether a permission prompt results in a grant. */
  isPromptAccepted: true,
  isAlertMuted: false,
  isBatteryOptimized: false,
  needsFullScreenGrant: false,
  /** Every alert so far. */
  shownAlerts: [],
  /** The trips whose alerts are sounding now. */
  alertingTripIds: [],
  messages: [],
}));

let actionHandler;

/** Records alerts and messages, and plays no sound. */
export const fakeNotifications = {
  state,
  async showAlert(alert) {
    state.setState(({ shownAlerts, alertingTripIds }) => ({
      shownAlerts: [...shownAlerts, alert],
      alertingTripIds: [...new Set([...alertingTripIds, alert.tripId])],
    }));
  },
  async cancelAlert(tripId) {
    state.setState(({ alertingTripIds }) => ({
      alertingTripIds: alertingTripIds.filter((alertingTripId) => alertingTripId !== tripId),
    }));
  },
  getAlertingTripIds: async () => state.getState().alertingTripIds,
  showMessage: async (message) =>
    state.setState(({ messages }) => ({ messages: [...messages, message] })),
  cancelMessages: async () => state.setState({ messages: [] }),
  setActionHandler(handleAction) {
    actionHandler = handleAction;
  },
  /** Only in the fake: acts as a press on an alert's `accept` or `reject` button. */
  pressAction: (action, { tripId, sentAt }) => actionHandler(action, { tripId, sentAt }),
  hasPermission: async () => state.getState().hasPermission,
  async requestPermission() {
    if (state.getState().isPromptAccepted) state.setState({ hasPermission: true });
    return state.getState().hasPermission;
  },
  isAlertMuted: async () => state.getState().isAlertMuted,
  openAlertSettings: () => fakeLinks.openUrl('alert-settings:'),
  isBatteryOptimized: async () => state.getState().isBatteryOptimized,
  openBatterySettings: () => fakeLinks.openUrl('battery-settings:'),
  needsFullScreenGrant: () => state.getState().needsFullScreenGrant,
};
