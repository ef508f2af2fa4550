import { useEffect, useRef, useState } from 'react';

export const POSITION_ANIMATION_MS = 1000;

// The turn ends in the first third of the move, so the marker does not slide sideways.
const TURN_SPEED_FACTOR = 3;

function interpolatePosition(from, to, progress) {
  const shortestTurn = ((to.heading - from.heading + 540) % 360) - 180;
  const turnProgress = Math.min(1, progress * TURN_SPEED_FACTOR);
  return {
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: from.lng + (to.lng - from.lng) * progress,
    heading: (from.heading + shortestTurn * turnProgress + 360) % 360,
  };
}

/**
 * Returns a position that moves and turns to each new value, one render per frame. A missing
 * `heading` keeps the previous one.
 *
 * react-native-maps' `animateMarkerToCoordinate` cannot replace this: it has no implementation
 * for Google Maps on iOS, and animates neither a rotation nor a circle.
 */
export function useAnimatedPosition({ lat, lng, heading }) {
  const [position, setPosition] = useState({ lat, lng, heading: heading ?? 0 });
  const positionRef = useRef(position);

  useEffect(() => {
    const from = positionRef.current;
    const to = { lat, lng, heading: heading ?? from.heading };
    if (from.lat === to.lat && from.lng === to.lng && from.heading === to.heading) return undefined;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(1, (performance.now() - startTime) / POSITION_ANIMATION_MS);
      positionRef.current = interpolatePosition(from, to, progress);
      setPosition(positionRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, heading]);

  return position;
}
