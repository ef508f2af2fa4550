import { point } from 'leaflet';
import { CAMERA_DURATION_MS, STREET_ZOOM } from '../../src/constants/map';
import { calculateFitCamera } from '../../src/utils/mapBounds';

/**
 * Gives a Leaflet map the padding behavior of Google Maps: the camera's center is the center of
 * the padded area, and stays there when the padding or the map's size changes. The map fires
 * `gesturestart` when the user starts a move, and `centerchange` with `center` after any move.
 *
 * @param {import('leaflet').Map} map
 */
export function createCamera(map, initialCenter) {
  let padding = { top: 0, bottom: 0 };
  // Null during a gesture.
  let target = { center: initialCenter, zoom: STREET_ZOOM };
  let isApplyingTarget = false;
  // A map opens on its final view: moves before the first `drawend` are not animated.
  let canAnimate = false;

  function getPaddingOffset() {
    return point(0, (padding.top - padding.bottom) / 2);
  }

  function applyTarget({ isAnimated = canAnimate } = {}) {
    // A screen that the navigator hides has no size.
    if (!target || map.getSize().x === 0) return;
    const { center, zoom } = target;
    const mapCenter = map.unproject(map.project(center, zoom).subtract(getPaddingOffset()), zoom);
    isApplyingTarget = true;
    map.flyTo(mapCenter, zoom, { animate: isAnimated, duration: CAMERA_DURATION_MS / 1000 });
    isApplyingTarget = false;
  }

  function calculateFitTarget(points) {
    const { x: width, y: height } = map.getSize();
    return { ...calculateFitCamera(points, { width, height, padding }), points };
  }

  map.setView(initialCenter, STREET_ZOOM);
  map.on({
    movestart() {
      if (isApplyingTarget) return;
      target = null;
      map.fire('gesturestart');
    },
    moveend() {
      target ??= {
        center: map.containerPointToLatLng(map.getSize().divideBy(2).add(getPaddingOffset())),
        zoom: map.getZoom(),
      };
      map.fire('centerchange', { center: target.center });
    },
    drawend() {
      canAnimate = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
    },
    resize() {
      if (target?.points) target = calculateFitTarget(target.points);
      applyTarget({ isAnimated: false });
    },
  });

  return {
    setPadding(nextPadding) {
      padding = nextPadding;
      applyTarget();
    },
    centerOn(center) {
      target = { center, zoom: STREET_ZOOM };
      applyTarget();
    },
    fitPoints(points) {
      target = calculateFitTarget(points);
      applyTarget();
    },
  };
}
