import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { buildAcceptedTrip, buildDriver } from '../../../test/fixtures';
import { openMenuItem, pressButton, renderApp } from '../../../test/renderApp';
import { setUpServices } from '../../../test/testServices';

const LAST_SEVEN_DAYS = [172, 214, 128, 246, 293, 64, 186].map((earningsEgp, index) => ({
  date: `2027-01-0${index + 3}`,
  earningsEgp,
  tripCount: 6,
}));

setUpServices();

async function openPerformance(adherenceOverrides) {
  fakeApi.setResponse('GET /drivers/me/stats', {
    totalEarnings: 6420,
    completedTripCount: 214,
    today: LAST_SEVEN_DAYS.at(-1),
    lastSevenDays: LAST_SEVEN_DAYS,
    adherence: {
      ratePercent: null,
      offersReceived: 0,
      offersAccepted: 0,
      offersRejected: 0,
      offersMissed: 0,
      offersTakenByOthers: 0,
      ...adherenceOverrides,
    },
  });
  await renderApp(buildDriver());
  await openMenuItem('أدائي وأرباحي');
}

it('sums the earnings of the last seven days', async () => {
  await openPerformance();

  expect(screen.getByText('1,303 ج.م')).toBeOnTheScreen();
});

it('labels each bar with its weekday and amount', async () => {
  await openPerformance();

  expect(screen.getByLabelText('السبت 186 ج.م')).toBeOnTheScreen();
});

it('shows a dash as the adherence rate of a driver with no offers', async () => {
  await openPerformance();

  expect(screen.getByText('—')).toBeOnTheScreen();
});

it('says how many missed offers another driver won', async () => {
  await openPerformance({
    ratePercent: 0,
    offersReceived: 5,
    offersMissed: 5,
    offersTakenByOthers: 3,
  });

  expect(screen.getByText(/كابتن تاني سبقك في 3 طلبات/)).toBeOnTheScreen();
});

it('lists the trip of an erased customer with its fare', async () => {
  const customer = { id: 'customer-1', name: null, phone: null };
  const trip = buildAcceptedTrip({ status: 'completed', pickup: null, dropoff: null, customer });
  fakeApi.setResponse('GET /trips', { items: [trip], nextCursor: null });
  await openPerformance();

  await pressButton('المشاوير', 'tab');

  expect(await screen.findByRole('button', { name: /عنوان محذوف/ })).toHaveTextContent(/26 ج\.م/);
});
