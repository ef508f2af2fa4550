import { hydrateStores } from '../store/persistedStore';
import { startConnectionService } from './connectionService';
import { startCurrentTripService } from './currentTripService';
import { setDevice } from './deviceService';
import { startDriverServices } from './driver/driverServices';
import { startSessionService } from './sessionService';
import { startVerificationService } from './verificationService';

let startup;

async function runStartup(device) {
  setDevice(device);
  await hydrateStores(device);
  startSessionService();
  startVerificationService();
  startCurrentTripService();
  startDriverServices();
  // Last, since connecting runs the refreshes that the other services registered.
  startConnectionService();
}

/**
 * Loads the persisted state and starts the services, once. The App component awaits it, and so
 * does a background handler, which can run with no screen mounted.
 *
 * @param {import('./deviceService').Device} device
 */
export function startServices(device) {
  startup ??= runStartup(device);
  return startup;
}
