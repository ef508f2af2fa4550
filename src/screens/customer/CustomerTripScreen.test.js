import { screen } from '@testing-library/react-native';
import { getMap, renderActiveTrip, setUpOrdering } from '../../../test/customerOrdering';
import { fakeApi } from '../../../test/fakeApi';
import { buildAcceptedTrip, DROPOFF, getTimeFromNow, PICKUP } from '../../../test/fixtures';
import {
  advanceTime,
  emitServerEvent,
  pressAndroidBack,
  pressButton,
  setIsOnline,
} from '../../../test/renderApp';
import { getOpenedUrls } from '../../../test/testDevice';

const MIDPOINT = { lat: (PICKUP.lat + DROPOFF.lat) / 2, lng: (PICKUP.lng + DROPOFF.lng) / 2 };

function emitDriverLocation(overrides) {
  return emitServerEvent('driver:location', {
    tripId: 'trip-1',
    lat: 31.22,
    lng: 29.95,
    heading: 90,
    seenAt: getTimeFromNow(0),
    etaMinutes: 7,
    distanceMeters: 2000,
    ...overrides,
  });
}

const listTextProps = () => screen.getAllByText(/./).map((element) => element.props);

setUpOrdering();

beforeEach(async () => {
  await renderActiveTrip(buildAcceptedTrip());
  await emitDriverLocation();
});

describe("a driver's new position", () => {
  it('moves the marker and updates the minutes', async () => {
    await emitDriverLocation({ ...MIDPOINT, etaMinutes: 4 });

    expect(getMap().props.driver).toMatchObject(MIDPOINT);
    expect(screen.getByLabelText('الوصول خلال 4 دقايق')).toBeOnTheScreen();
  });

  it('re-renders no text other than the minutes', async () => {
    // An element has a new props object after each render.
    const previousProps = new Set(listTextProps());

    await emitDriverLocation({ ...MIDPOINT, etaMinutes: 4 });

    const renderedProps = listTextProps().filter((props) => !previousProps.has(props));
    expect(renderedProps.map((props) => props.children)).toEqual([4, 'دقايق']);
  });

  it('causes no request over a minute of driving', async () => {
    const requestCount = fakeApi.getRequests().length;

    for (const lng of [29.949, 29.948, 29.947, 29.946]) {
      await advanceTime(15_000);
      await emitDriverLocation({ lng });
    }

    expect(fakeApi.getRequests()).toHaveLength(requestCount);
  });

  it('shortens the route of a started trip', async () => {
    await emitServerEvent('trip:status', buildAcceptedTrip({ version: 3, status: 'started' }));

    await emitDriverLocation(MIDPOINT);

    expect(getMap().props.route.coordinates).toEqual([
      { lat: expect.closeTo(MIDPOINT.lat, 5), lng: expect.closeTo(MIDPOINT.lng, 5) },
      { lat: DROPOFF.lat, lng: DROPOFF.lng },
    ]);
  });
});

it('replaces the minutes with the time of a position that is two minutes old', async () => {
  await advanceTime(121_000);

  expect(screen.getByText('آخر تحديث')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/الوصول خلال/)).toBeNull();
});

it('has no cancel button', () => {
  expect(screen.queryByRole('button', { name: /إلغاء/ })).toBeNull();
});

it("stays on the trip on Android's back button", async () => {
  await pressAndroidBack();

  expect(screen.getByText('الكابتن في الطريق')).toBeOnTheScreen();
});

it('phones the driver while offline', async () => {
  await setIsOnline(false);

  await pressButton('اتصل بالكابتن');

  expect(getOpenedUrls()).toEqual(['tel:+201112345678']);
});

it('opens support with the reference number', async () => {
  await pressButton('فيه مشكلة في المشوار؟');
  await pressButton('كلّم الدعم على واتساب');

  expect(getOpenedUrls()).toEqual([
    expect.stringMatching(/^https:\/\/wa\.me\/201000000100\?.*100001$/),
  ]);
});

it('shows the summary on reconnection when the start and the completion were missed', async () => {
  const completedTrip = buildAcceptedTrip({
    version: 4,
    status: 'completed',
    completedAt: getTimeFromNow(0),
  });
  fakeApi.setResponse('GET /trips/active', { trip: null });
  fakeApi.setResponse('GET /trips/trip-1', completedTrip);

  await emitServerEvent('connect');

  expect(await screen.findByText('حمد الله على السلامة')).toBeOnTheScreen();
});
