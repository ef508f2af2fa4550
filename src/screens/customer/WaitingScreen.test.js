import { screen } from '@testing-library/react-native';
import { renderActiveTrip, setUpOrdering } from '../../../test/customerOrdering';
import { fakeApi } from '../../../test/fakeApi';
import { buildAcceptedTrip, buildTrip, DROPOFF } from '../../../test/fixtures';
import {
  advanceTime,
  emitServerEvent,
  pressAndroidBack,
  pressButton,
} from '../../../test/renderApp';
import { getOpenedUrls } from '../../../test/testDevice';
import { DOUBLE_TAP_GUARD_MS } from '../../hooks/useDoubleTapGuard';

const CANCEL_TRIP = 'POST /trips/trip-1/cancel';

function notifyDrivers(driverCount) {
  const notifiedDrivers = Array.from({ length: driverCount }, (_value, index) => ({
    id: `driver-${index}`,
    name: `كابتن ${index}`,
    phone: `+2011000000${10 + index}`,
    verified: true,
    distanceMeters: 400,
  }));
  return emitServerEvent('trip:status', buildTrip({ version: 2, notifiedDrivers }));
}

function endTrip(overrides) {
  return emitServerEvent(
    'trip:cancelled',
    buildTrip({ version: 3, status: 'expired', ...overrides }),
  );
}

setUpOrdering();

beforeEach(() => renderActiveTrip(buildTrip()));

describe('while searching', () => {
  it('says that no driver is nearby yet', () => {
    expect(screen.getByText('لسه مفيش كابتن متاح قريب منك')).toBeOnTheScreen();
  });

  it('lists every notified driver with a badge', async () => {
    await notifyDrivers(12);

    expect(screen.getAllByLabelText('موثّق')).toHaveLength(12);
  });

  it('phones a notified driver', async () => {
    await notifyDrivers(2);

    await pressButton('اتصل بـكابتن 1');

    expect(getOpenedUrls()).toEqual(['tel:+201100000011']);
  });

  it('counts down without requests', async () => {
    const requestCount = fakeApi.getRequests().length;

    await advanceTime(24_000);

    expect(screen.getByText('1:36')).toBeOnTheScreen();
    expect(fakeApi.getRequests()).toHaveLength(requestCount);
  });

  it("keeps the order on Android's back button", async () => {
    await pressAndroidBack();

    expect(screen.getByText('بندوّر لك على كابتن')).toBeOnTheScreen();
    expect(fakeApi.getRequests(CANCEL_TRIP)).toEqual([]);
  });
});

it('does not cancel on the second tap of a double tap on Order now', async () => {
  await pressButton('إلغاء الطلب');

  expect(fakeApi.getRequests(CANCEL_TRIP)).toEqual([]);
});

describe('Cancel', () => {
  beforeEach(() => advanceTime(DOUBLE_TAP_GUARD_MS));

  it('returns to Home with a notice', async () => {
    fakeApi.setResponse(CANCEL_TRIP, buildTrip({ version: 2, status: 'cancelled_by_customer' }));

    await pressButton('إلغاء الطلب');

    expect(await screen.findByText('على فين؟')).toBeOnTheScreen();
    expect(screen.getByText('طلبك اتلغى')).toBeOnTheScreen();
  });

  describe('after a driver accepted first', () => {
    beforeEach(async () => {
      fakeApi.setError(CANCEL_TRIP, 'invalid_status');
      fakeApi.setResponse('GET /trips/active', { trip: buildAcceptedTrip() });
      fakeApi.setResponse('GET /trips/trip-1', buildAcceptedTrip());
      await pressButton('إلغاء الطلب');
    });

    it('shows the trip', async () => {
      expect(await screen.findByText('الكابتن في الطريق')).toBeOnTheScreen();
    });

    it('says why the order was not cancelled', () => {
      expect(screen.getByText(/وافق على طلبك قبل الإلغاء/)).toBeOnTheScreen();
    });
  });
});

describe('after the order ends', () => {
  it.each([
    ['cancelled_by_driver', 'breakdown', 'السبب: عطل في التروسيكل'],
    ['cancelled_by_admin', 'طلب مكرر', 'السبب: طلب مكرر'],
  ])('shows the reason of %s, and Retry', async (status, cancelReason, expectedNotice) => {
    await endTrip({ status, cancelReason });

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'اطلب تاني' })).toBeEnabled();
  });

  it('opens the stops and the load note for editing', async () => {
    await endTrip({ loadNote: 'ثلاجة' });

    await pressButton('تعديل المشوار');

    expect(await screen.findByDisplayValue('ثلاجة')).toBeOnTheScreen();
    expect(screen.getByText(DROPOFF.address)).toBeOnTheScreen();
  });

  it('shows a fare that changed before Retry', async () => {
    await endTrip();
    fakeApi.setError('POST /trips', 'fare_changed', { fareEgp: 31 });

    await pressButton('اطلب تاني');
    await pressAndroidBack();

    expect(screen.getByText('31 ج.م')).toBeOnTheScreen();
  });
});
