import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import {
  CAMERA_DURATION_MS,
  DRIVER_HALO_COLOR,
  DRIVER_HALO_RADII_METERS,
  MARKERS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  STREET_ZOOM,
} from '../constants/map';
import { colors } from '../constants/tokens';
import { useAnimatedPosition } from '../hooks/useAnimatedPosition';
import { calculateFitCamera } from '../utils/mapBounds';
import { MAP_STYLE } from './mapStyle';

// Physical pixels on Android and meters on iOS.
const DASH_PATTERN = [30, 24];

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function convertToPoint({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

function createCamera(center, zoom) {
  return { center: convertToCoordinate(center), zoom, heading: 0, pitch: 0 };
}

function RouteLine({ coordinates, isApproximate }) {
  const path = useMemo(() => coordinates.map(convertToCoordinate), [coordinates]);
  return (
    <>
      <Polyline
        coordinates={path}
        strokeColor={colors.white}
        strokeWidth={ROUTE_CASING_WIDTH}
        zIndex={1}
      />
      <Polyline
        // The native polyline ignores the removal of `lineDashPattern`, so it is remounted.
        key={isApproximate ? 'dashed' : 'solid'}
        testID="route-line"
        coordinates={path}
        strokeColor={colors.route}
        strokeWidth={ROUTE_WIDTH}
        lineCap={isApproximate ? 'butt' : 'round'}
        lineDashPattern={isApproximate ? DASH_PATTERN : undefined}
        zIndex={2}
      />
    </>
  );
}

function ImageMarker({ kind, point, ...markerProps }) {
  const { image, anchor } = MARKERS[kind];
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      image={image}
      anchor={anchor}
      {...markerProps}
    />
  );
}

function PinMarker({ kind, point, onMove }) {
  return (
    <ImageMarker
      testID={`${kind}-pin`}
      kind={kind}
      point={point}
      draggable={Boolean(onMove)}
      onDragEnd={({ nativeEvent }) => onMove?.(kind, convertToPoint(nativeEvent.coordinate))}
      zIndex={2}
    />
  );
}

function DriverMarker({ driver, hasHalo }) {
  const position = useAnimatedPosition(driver);
  return (
    <>
      {hasHalo &&
        DRIVER_HALO_RADII_METERS.map((radius) => (
          <Circle
            key={radius}
            testID="driver-halo"
            center={convertToCoordinate(position)}
            radius={radius}
            fillColor={DRIVER_HALO_COLOR}
            strokeColor="transparent"
          />
        ))}
      <ImageMarker
        testID="driver-marker"
        kind="driver"
        point={position}
        rotation={position.heading}
        flat
        zIndex={1}
      />
    </>
  );
}

/** @param {import('../components/map/TripMap').MapViewProps} props */
export function MapView({
  ref,
  initialCenter,
  padding,
  pickup,
  dropoff,
  driver,
  hasDriverHalo,
  route,
  isInteractive,
  onPress,
  onPinMove,
  onUserPan,
  onCenterChange,
  onReady,
  accessibilityLabel,
}) {
  const nativeMapRef = useRef(null);
  const sizeRef = useRef({ width: 0, height: 0 });

  function moveCamera(center, zoom) {
    // Android runs a frame's commands before its prop updates, and a `mapPadding` update cancels
    // the camera's animation. The command therefore waits for the next frame.
    requestAnimationFrame(() =>
      nativeMapRef.current?.animateCamera(createCamera(center, zoom), {
        duration: CAMERA_DURATION_MS,
      }),
    );
  }

  useImperativeHandle(ref, () => ({
    // `fitToCoordinates` has no maximum zoom, so adjacent points would hide every street.
    fitPoints(points) {
      const { center, zoom } = calculateFitCamera(points, { ...sizeRef.current, padding });
      moveCamera(center, zoom);
    },
    centerOn: (point) => moveCamera(point, STREET_ZOOM),
  }));

  function handleLayout({ nativeEvent }) {
    sizeRef.current = nativeEvent.layout;
  }

  function handlePress({ nativeEvent }) {
    // A marker's press event bubbles to the map.
    if (!isInteractive || nativeEvent.action === 'marker-press') return;
    onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  function handleRegionChangeStart(_region, { isGesture }) {
    if (isGesture) onUserPan?.();
  }

  return (
    <NativeMapView
      ref={nativeMapRef}
      testID="map"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      initialCamera={createCamera(initialCenter, STREET_ZOOM)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onLayout={handleLayout}
      onMapReady={onReady}
      onPress={handlePress}
      onPoiClick={handlePress}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={(region) => onCenterChange?.(convertToPoint(region))}
    >
      {route && <RouteLine {...route} />}
      {driver && <DriverMarker driver={driver} hasHalo={hasDriverHalo} />}
      {pickup && <PinMarker kind="pickup" point={pickup} onMove={onPinMove} />}
      {dropoff && <PinMarker kind="dropoff" point={dropoff} onMove={onPinMove} />}
    </NativeMapView>
  );
}
