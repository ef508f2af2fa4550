import { fakeApi } from '../../test/fakeApi';
import { buildAcceptedTrip, buildConfig } from '../../test/fixtures';
import { testDevice } from '../../test/testDevice';
import { getCurrentTrip } from '../store/currentTripStore';
import { startServices } from './startupService';

it('discards a stored trip at a launch with no session', async () => {
  const storedTrip = JSON.stringify({ state: { trip: buildAcceptedTrip() }, version: 1 });
  await testDevice.storage.setItem('currentTrip', storedTrip);
  fakeApi.setResponse('GET /config', buildConfig());

  await startServices(testDevice);

  expect(getCurrentTrip()).toBeNull();
});
