import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { buildCustomer, buildTrip, DROPOFF } from '../../../test/fixtures';
import { openMenuItem, pressButton, renderApp } from '../../../test/renderApp';
import { setUpServices } from '../../../test/testServices';

setUpServices();

it('lists the trips after Retry on a failed load', async () => {
  fakeApi.setError('GET /trips', 'network_error');
  await renderApp(buildCustomer());
  await openMenuItem('مشاويري');
  await screen.findByText('مش قادرين نحمّل مشاويرك');

  fakeApi.setResponse('GET /trips', { items: [buildTrip()], nextCursor: null });
  await pressButton('جرّب تاني');

  expect(await screen.findByText(DROPOFF.address)).toBeOnTheScreen();
});
