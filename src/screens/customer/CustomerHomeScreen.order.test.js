import { fireEvent, screen } from '@testing-library/react-native';
import {
  DROPOFF_POINT,
  fireMapEvent,
  getMap,
  OTHER_POINT,
  PICKUP_POINT,
  renderHome,
  setUpOrdering,
} from '../../../test/customerOrdering';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { buildRoute, PIN_ADDRESS } from '../../../test/fakeMapApi';
import { buildAcceptedTrip, buildTrip } from '../../../test/fixtures';
import {
  advanceTime,
  applyChange,
  pressAndroidBack,
  pressButton,
  setIsOnline,
} from '../../../test/renderApp';
import { testDevice } from '../../../test/testDevice';
import { holdResponse } from '../../../test/testServices';
import { refreshAutomaticPickup } from '../../services/customer/pickupLocationService';
import { getOrderDraft } from '../../store/orderDraftStore';

const ORDER_NOW = 'اطلب الآن';

const getOrderButton = () => screen.getByRole('button', { name: ORDER_NOW });
const getLoadNoteField = () => screen.getByLabelText('وصف الحمولة (اختياري)');
const getSentOrders = () => getRequestBodies('POST /trips');

setUpOrdering();

beforeEach(async () => {
  await renderHome();
  await fireMapEvent('press', DROPOFF_POINT);
});

describe('Order now', () => {
  it('sends the pins, the load note and the fare on screen', async () => {
    fireEvent.changeText(getLoadNoteField(), 'ثلاجة');

    await pressButton(ORDER_NOW);

    expect(getSentOrders()).toEqual([
      {
        pickup: { ...PICKUP_POINT, address: PIN_ADDRESS },
        dropoff: { ...DROPOFF_POINT, address: PIN_ADDRESS },
        loadNote: 'ثلاجة',
        expectedFareEgp: 26,
      },
    ]);
  });

  it('plays a medium haptic', async () => {
    await pressButton(ORDER_NOW);

    expect(testDevice.haptics.state.getState().playedKinds).toEqual(['medium']);
  });

  it('ignores a second press', async () => {
    holdResponse('POST /trips');

    await pressButton(ORDER_NOW);
    await pressButton(ORDER_NOW);

    expect(getSentOrders()).toHaveLength(1);
  });

  it('clears the draft', async () => {
    await pressButton(ORDER_NOW);

    expect(getOrderDraft()).toMatchObject({ pickup: null, dropoff: null });
  });

  it('opens the trip that active_trip_exists names', async () => {
    const trip = buildAcceptedTrip();
    fakeApi.setError('POST /trips', 'active_trip_exists', { tripId: trip.id });
    fakeApi.setResponse(`GET /trips/${trip.id}`, trip);

    await pressButton(ORDER_NOW);

    expect(await screen.findByText('الكابتن في الطريق')).toBeOnTheScreen();
  });

  it('opens the created trip, with no error, when the reply is lost', async () => {
    fakeApi.setError('POST /trips', 'network_error');
    fakeApi.setResponse('GET /trips/active', { trip: buildTrip() });

    await pressButton(ORDER_NOW);

    expect(await screen.findByText('بندوّر لك على كابتن')).toBeOnTheScreen();
    expect(screen.queryByText(/الاتصال ضعيف أو مقطوع/)).toBeNull();
  });
});

describe('the estimate', () => {
  it('cannot be ordered after a pin moves, until the new fare is shown', async () => {
    holdResponse('GET /route');

    await fireMapEvent('pinMove', 'dropoff', OTHER_POINT);

    expect(screen.queryByText('26 ج.م')).toBeNull();
    expect(getOrderButton()).toBeDisabled();
  });

  it('ignores a late reply for earlier pins', async () => {
    const sendLateRoute = holdResponse('GET /route');
    await fireMapEvent('pinMove', 'dropoff', { lat: 31.3, lng: 30 });
    fakeApi.setResponse('GET /route', buildRoute({ fareEgp: 40 }));
    await fireMapEvent('pinMove', 'dropoff', OTHER_POINT);

    await applyChange(() => sendLateRoute(buildRoute({ fareEgp: 90 })));
    await pressButton(ORDER_NOW);

    expect(getSentOrders()).toMatchObject([{ dropoff: OTHER_POINT, expectedFareEgp: 40 }]);
  });

  describe('of a straight-line route', () => {
    beforeEach(() => {
      fakeApi.setResponse('GET /route', buildRoute({ distanceSource: 'straight_line' }));
      return fireMapEvent('pinMove', 'dropoff', OTHER_POINT);
    });

    it('is labelled as approximate', () => {
      expect(screen.getByText(/المسافة تقريبية/)).toBeOnTheScreen();
    });

    it('is drawn dashed', () => {
      expect(getMap().props.route.isApproximate).toBe(true);
    });
  });

  describe.each([
    ['same_location', /في نفس المكان/],
    ['outside_service_area', /برّه منطقة الخدمة/],
  ])('refused with %s', (code, expectedMessage) => {
    beforeEach(() => {
      fakeApi.setError('GET /route', code);
      return fireMapEvent('pinMove', 'dropoff', OTHER_POINT);
    });

    it('shows the cause', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('cannot be ordered', () => {
      expect(getOrderButton()).toBeDisabled();
    });
  });

  it('makes no request while idle', async () => {
    const requestCount = fakeApi.getRequests().length;

    await advanceTime(60_000);

    expect(fakeApi.getRequests()).toHaveLength(requestCount);
  });
});

describe('when the fare changed after the estimate', () => {
  beforeEach(async () => {
    fakeApi.setError('POST /trips', 'fare_changed', { fareEgp: 31 });
    await pressButton(ORDER_NOW);
    fakeApi.setResponse('POST /trips', buildTrip({ fareEgp: 31 }));
  });

  it('orders at the new fare once the customer confirms it', async () => {
    await pressButton('اطلب بـ31 ج.م');

    expect(getSentOrders()).toMatchObject([{ expectedFareEgp: 26 }, { expectedFareEgp: 31 }]);
  });

  it('keeps the pins of that fare when a new position arrives', async () => {
    testDevice.location.state.setState({ position: OTHER_POINT });

    await applyChange(refreshAutomaticPickup);

    expect(getOrderDraft().pickup).toEqual(PICKUP_POINT);
  });

  it('shows the new fare and orders nothing when the customer declines', async () => {
    await pressAndroidBack();

    expect(screen.getByText('31 ج.م')).toBeOnTheScreen();
    expect(getSentOrders()).toHaveLength(1);
  });
});

describe('offline', () => {
  it('disables ordering', async () => {
    await setIsOnline(false);

    expect(getOrderButton()).toBeDisabled();
  });

  it('keeps the pins and the load note through reconnection', async () => {
    fireEvent.changeText(getLoadNoteField(), 'ثلاجة');

    await setIsOnline(false);
    await setIsOnline(true);

    expect(getMap().props).toMatchObject({ pickup: PICKUP_POINT, dropoff: DROPOFF_POINT });
    expect(getLoadNoteField()).toHaveDisplayValue('ثلاجة');
  });

  it('prices a pin that was moved offline on reconnection', async () => {
    await setIsOnline(false);
    fakeApi.setError('GET /route', 'network_error');
    await fireMapEvent('pinMove', 'dropoff', OTHER_POINT);

    fakeApi.setResponse('GET /route', buildRoute({ fareEgp: 40 }));
    await setIsOnline(true);

    expect(screen.getByText('40 ج.م')).toBeOnTheScreen();
  });
});

it("closes the fare sheet on Android's back button", async () => {
  await pressAndroidBack();

  expect(screen.getByText('على فين؟')).toBeOnTheScreen();
});
