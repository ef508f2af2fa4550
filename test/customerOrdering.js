import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fakeApi } from './fakeApi';
import { buildCustomer, buildTrip, DROPOFF, PICKUP } from './fixtures';
import { renderApp } from './renderApp';
import { testDevice } from './testDevice';
import { flushPromises, setUpServices } from './testServices';

export const PICKUP_POINT = { lat: PICKUP.lat, lng: PICKUP.lng };
export const DROPOFF_POINT = { lat: DROPOFF.lat, lng: DROPOFF.lng };
export const OTHER_POINT = { lat: 31.19, lng: 29.91 };
export const PIN_ADDRESS = 'شارع النصر، سموحة';

/** @returns {import('../src/api/schema').Route} */
export function buildRoute(overrides) {
  const { distanceKm, durationMinutes, fareEgp, polyline, distanceSource } = buildTrip();
  return {
    distanceMeters: 3200,
    distanceKm,
    durationMinutes,
    fareEgp,
    polyline,
    distanceSource,
    ...overrides,
  };
}

/** `setUpServices`, with successful replies for addresses, routes and orders. */
export function setUpOrdering() {
  setUpServices();
  beforeEach(() => {
    fakeApi.setResponse('GET /places/reverse', { address: PIN_ADDRESS });
    fakeApi.setResponse('GET /route', buildRoute());
    fakeApi.setResponse('POST /trips', buildTrip());
  });
}

/** Runs `change` and renders its results, replies of the fake API included. */
export async function applyChange(change) {
  await act(async () => change());
  await act(flushPromises);
}

export const advanceTime = (durationMs) => applyChange(() => jest.advanceTimersByTime(durationMs));

export const setIsOnline = (isOnline) =>
  applyChange(() => testDevice.network.state.setState({ isOnline }));

export const pressAndroidBack = () =>
  applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const getMap = () => screen.getByTestId('map');

export const fireMapEvent = (eventName, ...args) =>
  applyChange(() => fireEvent(getMap(), eventName, ...args));

export function renderHome(locationState = { position: PICKUP_POINT }) {
  testDevice.location.state.setState(locationState);
  return renderApp(buildCustomer());
}

export function renderActiveTrip(trip) {
  fakeApi.setResponse('GET /trips/active', { trip });
  return renderHome();
}
