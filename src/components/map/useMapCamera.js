import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { calculateBounds } from '../../utils/mapBounds';

/**
 * Keeps `points` in view between the insets: it centers on one and fits several. A pan by the user
 * suspends this until `polyline` changes to another route or `centerOn` is called.
 */
export function useMapCamera({ points, polyline, topInset, bottomInset }) {
  const viewRef = useRef(null);
  const hasUserPannedRef = useRef(false);
  // The argument of `centerOn` takes precedence over `points` until their bounds change.
  const requestedCenterRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const boundsKey = points.length > 0 ? JSON.stringify(calculateBounds(points)) : null;

  const updateCamera = useEffectEvent(() => {
    if (hasUserPannedRef.current) return;
    if (requestedCenterRef.current) viewRef.current.centerOn(requestedCenterRef.current);
    else if (points.length === 1) viewRef.current.centerOn(points[0]);
    else if (points.length > 1) viewRef.current.fitPoints(points);
  });

  useEffect(() => {
    if (polyline) hasUserPannedRef.current = false;
  }, [polyline]);

  useEffect(() => {
    requestedCenterRef.current = null;
  }, [boundsKey, polyline]);

  useEffect(() => {
    if (isReady) updateCamera();
  }, [isReady, boundsKey, polyline, topInset, bottomInset]);

  return {
    viewRef,
    handleReady: () => setIsReady(true),
    handleUserPan() {
      hasUserPannedRef.current = true;
    },
    centerOn(point) {
      hasUserPannedRef.current = false;
      requestedCenterRef.current = point;
      if (isReady) viewRef.current.centerOn(point);
    },
  };
}
