import AsyncStorage from '@react-native-async-storage/async-storage';
import { camera } from './camera';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';

/** One adapter per native capability. `dev/device/` has a fake with the same interface for each. */
export const phoneDevice = {
  camera,
  haptics,
  links,
  location,
  MapView,
  network,
  notifications,
  secureStorage,
  storage: AsyncStorage,
};
