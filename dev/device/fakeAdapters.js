import { fakeCamera } from './fakeCamera';
import { fakeHaptics } from './fakeHaptics';
import { fakeLinks } from './fakeLinks';
import { fakeLocation } from './fakeLocation';
import { fakeNetwork } from './fakeNetwork';
import { fakeNotifications } from './fakeNotifications';

/** The fakes that need no browser, shared by the preview and Jest. Each is driven by its `state`. */
export const fakeAdapters = {
  camera: fakeCamera,
  haptics: fakeHaptics,
  links: fakeLinks,
  location: fakeLocation,
  network: fakeNetwork,
  notifications: fakeNotifications,
};
