import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fakeApi } from '../../../test/fakeApi';
import {
  buildAcceptedTrip,
  buildCustomer,
  DROPOFF,
  getTimeFromNow,
  PICKUP,
} from '../../../test/fixtures';
import { openMenuItem, pressButton, renderApp } from '../../../test/renderApp';
import { getOpenedUrls } from '../../../test/testDevice';
import { EMPTY_LIST, flushPromises, setUpServices } from '../../../test/testServices';

const TRIP = buildAcceptedTrip({ status: 'completed', completedAt: getTimeFromNow(0) });
const TRIP_PAGE = { items: [TRIP], nextCursor: null };

setUpServices();

async function openHistory() {
  await renderApp(buildCustomer());
  await openMenuItem('مشاويري');
}

describe('trip list', () => {
  it('shows the empty state to a customer with no trips', async () => {
    fakeApi.setResponse('GET /trips', EMPTY_LIST);

    await openHistory();

    expect(screen.getByText('لسه مفيش مشاوير')).toBeOnTheScreen();
  });

  it('lists the trips after Retry on a failed load', async () => {
    fakeApi.setError('GET /trips', 'network_error');
    await openHistory();

    fakeApi.setResponse('GET /trips', TRIP_PAGE);
    await pressButton('جرّب تاني');

    expect(await screen.findByText(DROPOFF.address)).toBeOnTheScreen();
  });

  it('loads the next page with the cursor of the previous one', async () => {
    const olderTrip = { ...TRIP, id: 'trip-0', dropoff: { ...DROPOFF, address: 'محطة مصر' } };
    fakeApi.setResponse('GET /trips', ({ params }) =>
      params.cursor === 'page-2'
        ? { items: [olderTrip], nextCursor: null }
        : { items: [TRIP], nextCursor: 'page-2' },
    );

    await openHistory();

    expect(await screen.findByText('محطة مصر')).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    fakeApi.setResponse('GET /trips', EMPTY_LIST);
    await openHistory();

    fakeApi.setResponse('GET /trips', TRIP_PAGE);
    await act(async () => {
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
      await flushPromises();
    });

    expect(await screen.findByText(DROPOFF.address)).toBeOnTheScreen();
  });
});

it('shows the dates of a promotion', async () => {
  jest.setSystemTime(new Date(2027, 0, 9));
  const promotion = {
    id: 'promotion-1',
    audience: 'customer',
    title: 'عرض الشتا',
    body: 'تفاصيل العرض',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
  };
  fakeApi.setResponse('GET /promotions', { items: [promotion], nextCursor: null });
  await renderApp(buildCustomer());

  await openMenuItem('العروض');

  expect(await screen.findByText('من 1 يناير إلى 31 يناير')).toBeOnTheScreen();
});

describe('trip detail', () => {
  async function openTripDetail(trip) {
    fakeApi.setResponse('GET /trips', TRIP_PAGE);
    fakeApi.setResponse('GET /trips/trip-1', trip);
    await openHistory();
    await pressButton(/اكتمل/);
  }

  it('shows the rounding that makes the breakdown add up to the fare', async () => {
    await openTripDetail({ ...TRIP, distanceKm: 3.3, fareEgp: 27 });

    expect(screen.getByText('0.5 ج.م')).toBeOnTheScreen();
  });

  it('opens support with the reference number', async () => {
    await openTripDetail(TRIP);

    await pressButton('فيه مشكلة في المشوار؟');

    expect(getOpenedUrls()).toEqual([
      expect.stringMatching(/^https:\/\/wa\.me\/201000000100\?text=.*100001$/),
    ]);
  });

  it('prices the same stops on "order again"', async () => {
    await openTripDetail(TRIP);

    await pressButton('اطلب نفس المشوار');

    expect(fakeApi.getRequests('GET /route').at(-1).params).toEqual({
      from: expect.stringContaining(String(PICKUP.lng)),
      to: expect.stringContaining(String(DROPOFF.lng)),
    });
  });
});
