import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { buildCustomer, buildDriver } from '../../test/fixtures';
import { flushPromises, setUpServices, signInAs } from '../../test/testServices';
import { fetchTrips } from '../api/tripApi';
import { endSession, getCurrentUser, useSessionStore } from '../store/sessionStore';
import { useToastStore } from '../store/toastStore';

setUpServices();

beforeEach(async () => {
  signInAs(buildCustomer());
  await flushPromises();
});

it('signs out with one notice when five requests get 401 at once', async () => {
  const toastListener = jest.fn();
  useToastStore.subscribe(toastListener);
  fakeApi.setError('GET /trips', 'unauthorized');

  await Promise.allSettled(Array.from({ length: 5 }, () => fetchTrips()));

  expect(getCurrentUser()).toBeNull();
  expect(toastListener).toHaveBeenCalledTimes(1);
});

it('stays signed in with no notice after a network error', async () => {
  fakeApi.setError('GET /trips', 'network_error');

  await expect(fetchTrips()).rejects.toMatchObject({ code: 'network_error' });

  expect(getCurrentUser()).not.toBeNull();
  expect(useToastStore.getState().toast).toBeNull();
});

it('records the restriction when the socket handshake is refused as blocked', () => {
  fakeSocket.emit('connect_error', new Error('blocked'));

  expect(useSessionStore.getState()).toEqual({ token: null, user: null, restriction: 'blocked' });
});

it("discards a reply that arrives after the next user's sign-in", async () => {
  fakeApi.setResponse('GET /trips', () => {
    endSession();
    signInAs(buildDriver());
    return { items: [], nextCursor: null };
  });

  await expect(fetchTrips()).rejects.toMatchObject({ code: 'request_cancelled' });
});
