import {
  buildTripOffer,
  deliverPosition,
  getLocationState,
  getNotificationState,
  REPORT_LOCATION,
  setUpDriverShift,
  signInAsAvailableDriver,
} from '../../../test/driverShift';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildAcceptedTrip, buildCustomer, buildDriver } from '../../../test/fixtures';
import { testDevice } from '../../../test/testDevice';
import { EMPTY_LIST, flushPromises, holdResponse, setAppState } from '../../../test/testServices';
import { getCurrentTrip } from '../../store/currentTripStore';
import { endSession, setCurrentUser } from '../../store/sessionStore';
import { getTripOffers } from '../../store/tripOfferStore';
import { stopAvailability } from './availabilityService';

const ACCEPT = 'POST /trips/trip-1/accept';
const REJECT = 'POST /trips/trip-1/reject';
const { pressAction } = testDevice.notifications;

const countShownAlerts = () => getNotificationState().shownAlerts.length;
const getAlertingTripIds = () => getNotificationState().alertingTripIds;

async function emitEvent(eventName, payload) {
  fakeSocket.emit(eventName, payload);
  await flushPromises();
}

function replyToNextReport(items) {
  fakeApi.setResponse(REPORT_LOCATION, { items, nextCursor: null });
  return deliverPosition({ afterMs: 15_000 });
}

function refuseNextReport() {
  fakeApi.setError(REPORT_LOCATION, 'not_available');
  return deliverPosition({ afterMs: 15_000 });
}

function reachDeadlineWithoutReplies() {
  holdResponse(REPORT_LOCATION);
  return jest.advanceTimersByTimeAsync(30_000);
}

let tripOffer;

setUpDriverShift();

beforeEach(async () => {
  await signInAsAvailableDriver();
  await setAppState('background');
  tripOffer = buildTripOffer();
  await emitEvent('trip:offer', tripOffer);
});

describe('starting an alert', () => {
  it("shows the fare and lasts until the offer's deadline", () => {
    expect(getNotificationState().shownAlerts).toMatchObject([
      { title: 'طلب جديد · 26 ج.م', timeoutMs: 30_000 },
    ]);
  });

  it('alerts once for an offer that arrives by socket and by HTTP', async () => {
    await replyToNextReport([tripOffer]);

    expect(countShownAlerts()).toBe(1);
  });

  it('alerts for an offer that the socket lost', async () => {
    await replyToNextReport([tripOffer, buildTripOffer({ tripId: 'trip-2' })]);

    expect(getAlertingTripIds()).toEqual(['trip-1', 'trip-2']);
  });

  it('alerts again for an offer that reopens', async () => {
    jest.setSystemTime(Date.now() + 45_000);

    await emitEvent('trip:offer', buildTripOffer());

    expect(countShownAlerts()).toBe(2);
    expect(getAlertingTripIds()).toEqual(['trip-1']);
  });

  it('closes an offer after 40 s in the background, and alerts for the next', async () => {
    jest.setSystemTime(Date.now() + 40_000);

    await emitEvent('trip:offer', buildTripOffer({ tripId: 'trip-2' }));

    expect(getTripOffers()).toMatchObject([{ tripId: 'trip-2' }]);
    expect(getAlertingTripIds()).toEqual(['trip-2']);
  });

  it('alerts after a trip whose end the socket lost', async () => {
    await emitEvent('trip:accepted', buildAcceptedTrip());
    const endedTrip = buildAcceptedTrip({ status: 'cancelled_by_admin', version: 3 });
    fakeApi.setResponse('GET /trips/trip-1', endedTrip);

    await replyToNextReport([buildTripOffer({ tripId: 'trip-2' })]);

    expect(getAlertingTripIds()).toEqual(['trip-2']);
  });
});

describe('a position reply that is older than a socket event', () => {
  let sendResponse;

  beforeEach(async () => {
    sendResponse = holdResponse(REPORT_LOCATION);
    await deliverPosition({ afterMs: 15_000 });
  });

  it('does not close the offer that the event opened', async () => {
    await emitEvent('trip:offer', buildTripOffer({ tripId: 'trip-2' }));

    await sendResponse(EMPTY_LIST);

    expect(getAlertingTripIds()).toEqual(['trip-2']);
  });

  it('does not reopen the offer that the event closed', async () => {
    await emitEvent('offer:closed', { tripId: 'trip-1', reason: 'taken' });

    await sendResponse({ items: [tripOffer] });

    expect(getAlertingTripIds()).toEqual([]);
  });
});

describe('stopping an alert', () => {
  it("stops an earlier launch's alert whose offer has closed", async () => {
    await testDevice.notifications.showAlert({ tripId: 'closed-trip' });

    await replyToNextReport([tripOffer]);

    expect(getAlertingTripIds()).toEqual(['trip-1']);
  });

  it.each([
    ['cancellation', () => emitEvent('offer:closed', { tripId: 'trip-1', reason: 'cancelled' })],
    ["another driver's win while the socket is down", () => replyToNextReport([])],
    ['the deadline', reachDeadlineWithoutReplies],
  ])('stops on %s', async (_name, closeOffer) => {
    await closeOffer();

    expect(getAlertingTripIds()).toEqual([]);
    expect(getTripOffers()).toEqual([]);
  });

  it.each([
    ['switching off', stopAvailability],
    ['sign-out', () => endSession()],
    ['a block', () => emitEvent('connect_error', new Error('blocked'))],
    ['a role switch', () => setCurrentUser(buildCustomer({ id: 'driver-1' }))],
    [
      'withdrawn approval',
      () => emitEvent('user:updated', buildDriver({ verification: 'pending' })),
    ],
    ['a not_available reply', refuseNextReport],
  ])('stops alerts and tracking on %s', async (_name, leaveDuty) => {
    await leaveDuty();
    await emitEvent('trip:offer', buildTripOffer({ tripId: 'trip-2' }));

    expect(getAlertingTripIds()).toEqual([]);
    expect(getLocationState().isTracking).toBe(false);
  });
});

describe("the alert's actions", () => {
  it('stops the alert on Accept, before the server replies', async () => {
    const sendResponse = holdResponse(ACCEPT);

    pressAction('accept', tripOffer);
    await flushPromises();

    expect(getAlertingTripIds()).toEqual([]);
    await sendResponse(buildAcceptedTrip());
  });

  it('closes the other offers once one is accepted', async () => {
    await emitEvent('trip:offer', buildTripOffer({ tripId: 'trip-2' }));
    fakeApi.setResponse(ACCEPT, buildAcceptedTrip());

    await pressAction('accept', tripOffer);

    expect(getTripOffers()).toEqual([]);
  });

  it('says "already taken" in a notification', async () => {
    fakeApi.setError(ACCEPT, 'already_taken');

    await pressAction('accept', tripOffer);

    expect(getNotificationState().messages).toEqual(['كابتن تاني سبقك وخد الطلب']);
  });

  it('keeps the offer for another try after a network error', async () => {
    fakeApi.setError(ACCEPT, 'network_error');

    await pressAction('accept', tripOffer);

    expect(getTripOffers()).toEqual([tripOffer]);
  });

  it('opens the trip when only the reply to Accept was lost', async () => {
    fakeApi.setError(ACCEPT, 'network_error');
    fakeApi.setResponse('GET /trips/active', { trip: buildAcceptedTrip() });

    await pressAction('accept', tripOffer);
    await flushPromises();

    expect(getCurrentTrip().status).toBe('accepted');
  });

  it('stays silent after a Reject that did not reach the server', async () => {
    fakeApi.setError(REJECT, 'network_error');
    await pressAction('reject', tripOffer);

    await replyToNextReport([tripOffer]);

    expect(getAlertingTripIds()).toEqual([]);
  });
});
