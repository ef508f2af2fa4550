import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from './fakeApi';
import { setMapResponses } from './fakeMapApi';
import { buildCustomer, buildTrip, DROPOFF, PICKUP } from './fixtures';
import { applyChange, renderApp } from './renderApp';
import { testDevice } from './testDevice';
import { setUpServices } from './testServices';

export const PICKUP_POINT = { lat: PICKUP.lat, lng: PICKUP.lng };
export const DROPOFF_POINT = { lat: DROPOFF.lat, lng: DROPOFF.lng };
export const OTHER_POINT = { lat: 31.19, lng: 29.91 };

/** `setUpServices`, with successful replies for places, routes and orders. */
export function setUpOrdering() {
  setUpServices();
  beforeEach(() => {
    setMapResponses();
    fakeApi.setResponse('POST /trips', buildTrip());
  });
}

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
