import { createStore } from 'zustand';

const state = createStore(() => ({ canOpenUrls: true, openedUrls: [] }));

async function openUrl(url) {
  if (!state.getState().canOpenUrls) throw new Error(`No app opens ${url}`);
  state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
}

/** Records each URL and opens none. */
export const fakeLinks = {
  state,
  openUrl,
  openAppSettings: () => openUrl('app-settings:'),
  openLocationSettings: () => openUrl('location-settings:'),
  openFullScreenAlertSettings: () => openUrl('full-screen-alert-settings:'),
  openNavigation: ({ lat, lng }) => openUrl(`google.navigation:q=${lat},${lng}`),
};
