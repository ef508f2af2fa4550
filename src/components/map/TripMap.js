import { decode } from '@googlemaps/polyline-codec';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../services/deviceService';
import { findRemainingRoute } from '../../utils/remainingRoute';
import { useMapCamera } from './useMapCamera';

// About 2 m.
const CENTER_TOLERANCE_DEGREES = 0.00002;

/**
 * @typedef {{ lat: number, lng: number }} Point
 *
 * @typedef {object} MapViewProps The interface of the device's `MapView`, which fills its parent.
 * @property {import('react').Ref<{ fitPoints(points: Point[]): void, centerOn(point: Point): void }>} ref Usable after `onReady`.
 * @property {Point} initialCenter
 * @property {{ top: number, bottom: number }} padding The heights that overlays cover.
 * @property {Point} [pickup]
 * @property {Point} [dropoff]
 * @property {Point & { heading?: number | null }} [driver]
 * @property {boolean} [hasDriverHalo]
 * @property {{ coordinates: Point[], isApproximate: boolean }} [route] Dashed when approximate.
 * @property {boolean} isInteractive
 * @property {(point: Point) => void} [onPress]
 * @property {(kind: 'pickup' | 'dropoff', point: Point) => void} [onPinMove] Makes the pins draggable.
 * @property {() => void} [onUserPan] Called when a drag or zoom gesture starts.
 * @property {(point: Point) => void} [onCenterChange] Called with the padded area's center after a move.
 * @property {() => void} [onReady]
 * @property {string} accessibilityLabel
 */

function decodeRoute(polyline, isApproximate, routeStart) {
  const coordinates = decode(polyline).map(([lat, lng]) => ({ lat, lng }));
  return {
    coordinates: routeStart ? findRemainingRoute(coordinates, routeStart) : coordinates,
    isApproximate,
  };
}

function isSameCenter(first, second) {
  return Math.hypot(first.lat - second.lat, first.lng - second.lng) < CENTER_TOLERANCE_DEGREES;
}

/**
 * The map that screens use. It fills its parent and keeps its content in view between `topInset`
 * and `bottomInset`, the measured heights of the screen's overlays. `polyline` is Google-encoded,
 * and is drawn from its point nearest to `routeStart` when that is given. `ref` has
 * `centerOn(point)`. The other props are those of `MapViewProps`.
 */
export function TripMap({
  ref,
  pickup,
  dropoff,
  driver,
  hasDriverHalo = false,
  polyline,
  isApproximate = false,
  routeStart,
  topInset = 0,
  bottomInset = 0,
  initialCenter,
  isInteractive = true,
  onPress,
  onPinMove,
  onCenterChange,
}) {
  const { t } = useTranslation();
  const { MapView } = getDevice();
  const reportedCenterRef = useRef(null);
  const route = useMemo(
    () => (polyline ? decodeRoute(polyline, isApproximate, routeStart) : undefined),
    [polyline, isApproximate, routeStart],
  );
  const points = [pickup, dropoff, driver, ...(route?.coordinates ?? [])].filter(Boolean);
  const { viewRef, handleReady, handleUserPan, centerOn } = useMapCamera({
    points,
    polyline,
    topInset,
    bottomInset,
  });

  useImperativeHandle(ref, () => ({ centerOn }));

  // A view reports its center again, with rounding error, after each padding change. Forwarding
  // that would loop on a screen whose sheet resizes to show the center's address.
  function handleCenterChange(center) {
    if (reportedCenterRef.current && isSameCenter(reportedCenterRef.current, center)) return;
    reportedCenterRef.current = center;
    onCenterChange(center);
  }

  return (
    <MapView
      ref={viewRef}
      accessibilityLabel={t('common:map')}
      initialCenter={initialCenter ?? points[0]}
      padding={{ top: topInset, bottom: bottomInset }}
      pickup={pickup}
      dropoff={dropoff}
      driver={driver}
      hasDriverHalo={hasDriverHalo}
      route={route}
      isInteractive={isInteractive}
      onPress={onPress}
      onPinMove={onPinMove}
      onUserPan={handleUserPan}
      onCenterChange={onCenterChange && handleCenterChange}
      onReady={handleReady}
    />
  );
}
