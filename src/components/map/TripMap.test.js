import { encode } from '@googlemaps/polyline-codec';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';
import '../../i18n';
import { setDevice } from '../../services/deviceService';
import { TripMap } from './TripMap';

const PICKUP = { lat: 31.21, lng: 29.95 };
const DROPOFF = { lat: 31.22, lng: 29.92 };
const BETWEEN_PINS = { lat: 31.215, lng: 29.93 };
const OUTSIDE_PINS = { lat: 31.19, lng: 29.96 };
const TRIP = { pickup: PICKUP, dropoff: DROPOFF, polyline: encode([PICKUP, DROPOFF]) };

const camera = { fitPoints: jest.fn(), centerOn: jest.fn() };
const mapRef = createRef();

function MockMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View testID="map" {...props} />;
}

function fireMapEvent(eventName, ...args) {
  fireEvent(screen.getByTestId('map'), eventName, ...args);
}

/** Renders the map and returns a function that renders it again with changed props. */
function renderMap(props) {
  render(<TripMap ref={mapRef} {...props} />);
  return (changes) => screen.rerender(<TripMap ref={mapRef} {...props} {...changes} />);
}

function renderReadyMap(props) {
  const updateProps = renderMap(props);
  fireMapEvent('ready');
  jest.clearAllMocks();
  return updateProps;
}

beforeEach(() => {
  jest.clearAllMocks();
  setDevice({ MapView: MockMapView });
});

describe('the camera', () => {
  it('does not move before the view is ready', () => {
    renderMap(TRIP);

    expect(camera.fitPoints).not.toHaveBeenCalled();
  });

  it('fits the pins, the driver and the whole route', () => {
    renderMap({ ...TRIP, driver: BETWEEN_PINS, polyline: encode([PICKUP, OUTSIDE_PINS]) });

    fireMapEvent('ready');

    expect(camera.fitPoints).toHaveBeenCalledWith(
      expect.arrayContaining([PICKUP, DROPOFF, BETWEEN_PINS, OUTSIDE_PINS]),
    );
  });

  it('follows a lone point', () => {
    const updateProps = renderReadyMap({ driver: PICKUP });

    updateProps({ driver: DROPOFF });

    expect(camera.centerOn.mock.calls).toEqual([[DROPOFF]]);
  });

  it.each([{ topInset: 90 }, { bottomInset: 400 }, { driver: OUTSIDE_PINS }])(
    'fits again after a change to %j',
    (changes) => {
      const updateProps = renderReadyMap(TRIP);

      updateProps(changes);

      expect(camera.fitPoints).toHaveBeenCalledTimes(1);
    },
  );

  it('does not move while the driver is inside the fitted area', () => {
    const updateProps = renderReadyMap({ ...TRIP, driver: PICKUP });

    updateProps({ driver: BETWEEN_PINS });

    expect(camera.fitPoints).not.toHaveBeenCalled();
  });
});

describe('the camera after a pan', () => {
  it.each([{ bottomInset: 400 }, { driver: OUTSIDE_PINS }, { polyline: null }])(
    'ignores a change to %j',
    (changes) => {
      const updateProps = renderReadyMap(TRIP);
      fireMapEvent('userPan');

      updateProps(changes);

      expect(camera.fitPoints).not.toHaveBeenCalled();
    },
  );

  it('fits a new route', () => {
    const updateProps = renderReadyMap(TRIP);
    fireMapEvent('userPan');

    updateProps({ polyline: encode([PICKUP, BETWEEN_PINS, DROPOFF]) });

    expect(camera.fitPoints).toHaveBeenCalledTimes(1);
  });

  it('follows a lone point again after centerOn', () => {
    const updateProps = renderReadyMap({ driver: PICKUP });
    fireMapEvent('userPan');

    act(() => mapRef.current.centerOn(PICKUP));
    updateProps({ driver: DROPOFF });

    expect(camera.centerOn.mock.calls).toEqual([[PICKUP], [DROPOFF]]);
  });
});

describe('centerOn', () => {
  it('is deferred until the view is ready', () => {
    renderMap({ initialCenter: PICKUP });

    act(() => mapRef.current.centerOn(DROPOFF));
    expect(camera.centerOn).not.toHaveBeenCalled();
    fireMapEvent('ready');

    expect(camera.centerOn).toHaveBeenCalledWith(DROPOFF);
  });

  it('keeps its point centered when an inset changes', () => {
    const updateProps = renderReadyMap({ pickup: PICKUP });
    act(() => mapRef.current.centerOn(DROPOFF));

    updateProps({ bottomInset: 400 });

    expect(camera.centerOn.mock.calls).toEqual([[DROPOFF], [DROPOFF]]);
  });
});

describe('onCenterChange', () => {
  it('skips a center that differs from the last one by rounding error', () => {
    const onCenterChange = jest.fn();
    renderReadyMap({ initialCenter: PICKUP, onCenterChange });

    fireMapEvent('centerChange', PICKUP);
    fireMapEvent('centerChange', { ...PICKUP, lat: PICKUP.lat + 0.000001 });
    fireMapEvent('centerChange', DROPOFF);

    expect(onCenterChange.mock.calls).toEqual([[PICKUP], [DROPOFF]]);
  });
});

describe('polyline', () => {
  it('reaches the view as a decoded route', () => {
    renderMap({ ...TRIP, isApproximate: true });

    expect(screen.getByTestId('map')).toHaveProp('route', {
      coordinates: [PICKUP, DROPOFF],
      isApproximate: true,
    });
  });
});
