import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { buildAcceptedTrip, buildCustomer, buildTrip } from '../../test/fixtures';
import { testDevice } from '../../test/testDevice';
import { flushPromises, setUpServices, signInAs } from '../../test/testServices';
import { startTrip } from '../api/tripApi';
import { dismissEndedTrip, getCurrentTrip } from '../store/currentTripStore';
import { endSession } from '../store/sessionStore';
import { runTripCommand } from './currentTripService';

const COMPLETED_TRIP = buildAcceptedTrip({ status: 'completed', version: 4 });

setUpServices();

beforeEach(async () => {
  signInAs(buildCustomer());
  await flushPromises();
  fakeSocket.emit('trip:accepted', buildAcceptedTrip());
});

it('keeps the higher version when events arrive out of order', () => {
  fakeSocket.emit('trip:status', buildTrip({ version: 1 }));

  expect(getCurrentTrip().status).toBe('accepted');
});

it('reads on reconnection a trip that completed while the socket was down', async () => {
  fakeApi.setResponse('GET /trips/trip-1', COMPLETED_TRIP);

  fakeSocket.emit('connect');
  await flushPromises();

  expect(getCurrentTrip().status).toBe('completed');
});

it('follows the trip over HTTP while the socket cannot connect', async () => {
  fakeApi.setResponse('GET /trips/trip-1', COMPLETED_TRIP);

  fakeSocket.emit('connect_error', new Error('websocket error'));
  await flushPromises();

  expect(getCurrentTrip().status).toBe('completed');
});

it('removes on reconnection a trip that the server does not have', async () => {
  fakeApi.setError('GET /trips/trip-1', 'not_found');

  fakeSocket.emit('connect');
  await flushPromises();

  expect(getCurrentTrip()).toBeNull();
});

it('does not reopen a dismissed trip for a late event', () => {
  fakeSocket.emit('trip:status', COMPLETED_TRIP);
  dismissEndedTrip();

  fakeSocket.emit('trip:status', buildAcceptedTrip({ status: 'started', version: 3 }));

  expect(getCurrentTrip()).toBeNull();
});

it('removes the stored trip on sign-out', () => {
  endSession();

  expect(JSON.parse(testDevice.storage.state.getState().currentTrip).state).toEqual({ trip: null });
});

describe('a command whose reply is lost', () => {
  const sendStart = () => runTripCommand(() => startTrip('trip-1'));

  it('succeeds when the socket has delivered its result', async () => {
    fakeApi.setResponse('POST /trips/trip-1/start', () => {
      fakeSocket.emit('trip:status', buildAcceptedTrip({ status: 'started', version: 3 }));
      throw new Error('Network Error');
    });

    await expect(sendStart()).resolves.toBeUndefined();
  });

  it('fails while the status is unchanged', async () => {
    fakeApi.setResponse('GET /trips/active', { trip: buildAcceptedTrip() });
    fakeApi.setError('POST /trips/trip-1/start', 'network_error');

    await expect(sendStart()).rejects.toMatchObject({ code: 'network_error' });
  });
});
