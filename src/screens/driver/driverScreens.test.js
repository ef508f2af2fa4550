import { act, screen } from '@testing-library/react-native';
import {
  buildAvailableDriver,
  buildPosition,
  buildTripOffer,
  deliverPosition,
  REPORT_LOCATION,
  SET_AVAILABILITY,
  setUpDriverShift,
} from '../../../test/driverShift';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { buildAcceptedTrip, buildDriver, DROPOFF, PICKUP } from '../../../test/fixtures';
import { advanceTime, emitServerEvent, pressButton, renderApp } from '../../../test/renderApp';
import { getOpenedUrls, testDevice } from '../../../test/testDevice';
import { Text } from '../../components/ui/Text';

jest.mock('../../components/ui/Text', () => {
  const textModule = jest.requireActual('../../components/ui/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

const getSwitch = () => screen.getByRole('switch', { name: 'متاح' });

/** Returns the strings that were rendered while `action` ran. */
async function listRenderedTexts(action) {
  Text.mockClear();
  await action();
  return Text.mock.calls
    .map(([{ children }]) => children)
    .filter((text) => typeof text === 'string');
}

setUpDriverShift();

beforeEach(() => {
  fakeApi.setResponse('GET /drivers/me/stats', {
    today: { earningsEgp: 186, tripCount: 6 },
    adherence: { ratePercent: 82 },
  });
});

describe('home', () => {
  it("refuses a pending driver's switch", async () => {
    await renderApp(buildDriver({ verification: 'pending' }));

    await pressButton('متاح', 'switch');

    expect(screen.getByText('حسابك في انتظار موافقة الإدارة')).toBeOnTheScreen();
    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([]);
  });

  it('disables the switch offline', async () => {
    await renderApp(buildDriver());

    act(() => testDevice.network.state.setState({ isOnline: false }));

    expect(getSwitch()).toBeDisabled();
  });

  it('says Available only within two minutes of an accepted report', async () => {
    await renderApp(buildAvailableDriver());
    fakeApi.setError(REPORT_LOCATION, 'network_error');
    jest.setSystemTime(Date.now() + 118_000);
    await advanceTime(1_000);
    expect(getSwitch()).toBeChecked();

    await advanceTime(2_000);

    expect(getSwitch()).not.toBeChecked();
  });

  it('sends nothing but four position reports in an idle minute', async () => {
    await renderApp(buildAvailableDriver());
    const earlierRequestCount = fakeApi.getRequests().length;

    await advanceTime(60_000);

    const requests = fakeApi.getRequests().slice(earlierRequestCount);
    expect(requests.map(({ operation }) => operation)).toEqual(Array(4).fill(REPORT_LOCATION));
  });

  it('lists each thing that would silence alerts, with its fix', async () => {
    testDevice.notifications.state.setState({ hasPermission: false, isBatteryOptimized: true });
    await renderApp(buildAvailableDriver());

    await pressButton('الكل (2)');
    await pressButton(/توفير البطارية/);
    await pressButton('افتح إعدادات البطارية');

    expect(getOpenedUrls()).toEqual(['battery-settings:']);
  });
});

describe('incoming order', () => {
  beforeEach(async () => {
    await renderApp(buildAvailableDriver());
    await emitServerEvent('trip:offer', buildTripOffer());
  });

  it('re-renders only the ring on a tick', async () => {
    expect(await listRenderedTexts(() => advanceTime(1_000))).toEqual([' ج.م', 'باقي 29 ثانية']);
  });

  it('accepts the selected offer, with a success haptic', async () => {
    fakeApi.setResponse('POST /trips/trip-2/accept', buildAcceptedTrip({ id: 'trip-2' }));
    await emitServerEvent('trip:offer', buildTripOffer({ tripId: 'trip-2', fareEgp: 41 }));

    await pressButton(/41/, 'tab');
    await pressButton('قبول');

    expect(screen.getByText('ابدأ المشوار')).toBeOnTheScreen();
    expect(testDevice.haptics.state.getState().playedKinds.at(-1)).toBe('success');
  });

  it('returns to home on Reject', async () => {
    await pressButton('رفض');

    expect(fakeApi.getRequests('POST /trips/trip-1/reject')).toHaveLength(1);
    expect(getSwitch()).toBeChecked();
  });
});

describe('trip', () => {
  beforeEach(async () => {
    fakeApi.setResponse('GET /trips/active', { trip: buildAcceptedTrip() });
    await renderApp(buildAvailableDriver());
  });

  it('re-renders only the next stop for a new position', async () => {
    const moveDriver = () => act(() => deliverPosition({ position: buildPosition(200) }));

    const texts = await listRenderedTexts(moveDriver);

    expect(texts).toEqual(['روح للعميل · 200 متر', 'زهران مول', 'الاتجاهات']);
  });

  it('navigates to the pick-up, and to the drop-off after the start', async () => {
    const startedTrip = buildAcceptedTrip({ status: 'started', version: 3 });
    fakeApi.setResponse('POST /trips/trip-1/start', startedTrip);
    await advanceTime(1_000);

    await pressButton('الاتجاهات');
    await pressButton('ابدأ المشوار');
    await pressButton('الاتجاهات');

    expect(getOpenedUrls()).toEqual(
      [PICKUP, DROPOFF].map(({ lat, lng }) => `google.navigation:q=${lat},${lng}`),
    );
  });

  it('does not start on the second tap of a double tap on Accept', async () => {
    await pressButton('ابدأ المشوار');

    expect(fakeApi.getRequests('POST /trips/trip-1/start')).toEqual([]);
  });

  it('calls the customer', async () => {
    await pressButton('اتصل بـمنى السيد');

    expect(getOpenedUrls()).toEqual(['tel:+201012345678']);
  });

  it('does not complete when the driver declines the confirmation', async () => {
    await emitServerEvent('trip:status', buildAcceptedTrip({ status: 'started', version: 3 }));

    await pressButton('إنهاء المشوار');
    await pressButton('لسه');

    expect(fakeApi.getRequests('POST /trips/trip-1/complete')).toEqual([]);
  });

  it("opens support with the trip's reference number", async () => {
    await pressButton('فيه مشكلة في المشوار؟');
    await pressButton(/كلّم الدعم الفني/);

    expect(getOpenedUrls()).toEqual([expect.stringMatching(/^https:\/\/wa\.me\/.*100001$/)]);
  });

  it('cancels with the chosen reason before the start', async () => {
    await pressButton('فيه مشكلة في المشوار؟');
    await pressButton(/إلغاء المشوار/);
    await pressButton('عطل في التروسيكل', 'radio');
    await pressButton('تأكيد الإلغاء');

    expect(getRequestBodies('POST /trips/trip-1/cancel')).toEqual([{ reason: 'breakdown' }]);
  });

  it.each([
    ['cancelled_by_admin', 'شكوى', 'الإدارة لغت المشوار'],
    ['cancelled_by_driver', 'driver_unreachable', 'المشوار اتلغى تلقائي'],
  ])('says who ended a trip that is %s for %s', async (status, cancelReason, expectedTitle) => {
    await emitServerEvent(
      'trip:cancelled',
      buildAcceptedTrip({ status, cancelReason, version: 3 }),
    );

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
