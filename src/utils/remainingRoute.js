/** Returns the point of the segment that is nearest to `position`, and its distance in degrees. */
function projectOntoSegment(position, start, end) {
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  const segment = { x: (end.lng - start.lng) * lngScale, y: end.lat - start.lat };
  const offset = { x: (position.lng - start.lng) * lngScale, y: position.lat - start.lat };
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const dotProduct = offset.x * segment.x + offset.y * segment.y;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return {
    point: {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction,
    },
    distance: Math.hypot(offset.x - segment.x * fraction, offset.y - segment.y * fraction),
  };
}

/** Returns the `{ lat, lng }` coordinates of a route from its point nearest to `position` onward. */
export function findRemainingRoute(coordinates, position) {
  let nearest = { distance: Infinity, point: coordinates[0], endIndex: 1 };
  for (let endIndex = 1; endIndex < coordinates.length; endIndex += 1) {
    const projection = projectOntoSegment(
      position,
      coordinates[endIndex - 1],
      coordinates[endIndex],
    );
    if (projection.distance < nearest.distance) nearest = { ...projection, endIndex };
  }
  return [nearest.point, ...coordinates.slice(nearest.endIndex)];
}
