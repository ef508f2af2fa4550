import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeMapView from 'react-native-maps';
import { STREET_ZOOM } from '../constants/map';
import { calculateFitCamera } from '../utils/mapBounds';
import { MapView } from './MapView';

// The library's own components run; only its native module is absent.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const POINT = { lat: 31.21, lng: 29.92 };
const COORDINATE = { latitude: 31.21, longitude: 29.92 };
const PADDING = { top: 80, bottom: 300 };
const NORTHEAST_POINT = { lat: 31.25, lng: 29.97 };

const mapRef = createRef();

function fireNativeEvent(testId, eventName, nativeEvent = {}) {
  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent });
}

function renderMap(props) {
  render(<MapView ref={mapRef} initialCenter={POINT} padding={PADDING} isInteractive {...props} />);
}

function renderReadyMap(props) {
  renderMap(props);
  fireNativeEvent('map', 'mapReady');
}

afterEach(() => jest.restoreAllMocks());

it('passes its padding to the native map', () => {
  renderMap();

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', { ...PADDING, left: 0, right: 0 });
});

it('calls onReady', () => {
  const onReady = jest.fn();

  renderReadyMap({ onReady });

  expect(onReady).toHaveBeenCalledTimes(1);
});

describe('onPress', () => {
  it.each(['press', 'poiClick'])('receives the point of a %s event', (eventName) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireNativeEvent('map', eventName, { coordinate: COORDINATE });

    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('is not called for a press on a marker', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireNativeEvent('map', 'press', { coordinate: COORDINATE, action: 'marker-press' });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('is not called when isInteractive is false', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress, isInteractive: false });

    fireNativeEvent('map', 'press', { coordinate: COORDINATE });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  it.each([
    [1, true],
    [0, false],
  ])('calls onUserPan %i times when isGesture is %s', (expectedCount, isGesture) => {
    const onUserPan = jest.fn();
    renderReadyMap({ onUserPan });

    fireNativeEvent('map', 'regionChangeStart', { region: COORDINATE, isGesture });

    expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports its center after a move', () => {
    const onCenterChange = jest.fn();
    renderReadyMap({ onCenterChange });

    fireNativeEvent('map', 'regionChangeComplete', { region: COORDINATE });

    expect(onCenterChange).toHaveBeenCalledWith(POINT);
  });

  it('centers on a point at street zoom', () => {
    const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');
    renderReadyMap();

    mapRef.current.centerOn(POINT);
    jest.runOnlyPendingTimers();

    expect(animateCamera.mock.lastCall[0]).toMatchObject({ center: COORDINATE, zoom: STREET_ZOOM });
  });

  it('does not move in the frame in which a padding update would cancel it', () => {
    const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');
    renderReadyMap();

    mapRef.current.centerOn(POINT);

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('drops a pending move when the map unmounts', () => {
    const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');
    renderReadyMap();
    mapRef.current.centerOn(POINT);

    screen.unmount();
    jest.runOnlyPendingTimers();

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('fits points into its measured size', () => {
    const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');
    const size = { width: 360, height: 640 };
    const points = [POINT, NORTHEAST_POINT];
    renderReadyMap();
    fireNativeEvent('map', 'layout', { layout: size });

    mapRef.current.fitPoints(points);
    jest.runOnlyPendingTimers();

    const { center, zoom } = calculateFitCamera(points, { ...size, padding: PADDING });
    expect(animateCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: center.lat, longitude: center.lng },
      zoom,
    });
  });
});

describe('overlays', () => {
  it('reports the kind and position of a dragged pin', () => {
    const onPinMove = jest.fn();
    renderReadyMap({ dropoff: NORTHEAST_POINT, onPinMove });

    fireNativeEvent('dropoff-pin', 'dragEnd', { coordinate: COORDINATE });

    expect(onPinMove).toHaveBeenCalledWith('dropoff', POINT);
  });

  it.each([
    [true, jest.fn()],
    [false, undefined],
  ])('sets draggable to %s from the presence of onPinMove', (expected, onPinMove) => {
    renderReadyMap({ pickup: POINT, onPinMove });

    expect(screen.getByTestId('pickup-pin')).toHaveProp('draggable', expected);
  });

  it('rotates the driver marker to its heading', () => {
    renderReadyMap({ driver: { ...POINT, heading: 135 } });

    expect(screen.getByTestId('driver-marker')).toHaveProp('rotation', 135);
  });

  it.each([
    [2, true],
    [0, false],
  ])('draws %i circles when hasDriverHalo is %s', (expectedCount, hasDriverHalo) => {
    renderReadyMap({ driver: POINT, hasDriverHalo });

    expect(screen.queryAllByTestId('driver-halo')).toHaveLength(expectedCount);
  });

  it.each([true, false])('dashes the route only when approximate: %s', (isApproximate) => {
    renderReadyMap({ route: { coordinates: [POINT, NORTHEAST_POINT], isApproximate } });

    expect(Array.isArray(screen.getByTestId('route-line').props.lineDashPattern)).toBe(
      isApproximate,
    );
  });
});
