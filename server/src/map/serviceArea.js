import {
  calculateBounds,
  calculateDistanceMeters,
  calculateMeanPoint,
  convertToRadians,
  METERS_PER_DEGREE,
} from './geometry.js';
import { groupBy } from './collections.js';

const SERVICE_MARGIN_METERS = 10_000;
const DENSITY_CELL_DEGREES = 0.02;

/** Returns the bounding box of the road features, extended by the service margin on every side. */
export function calculateServiceBounds(roads) {
  const { west, south, east, north } = calculateBounds(roads);
  const latitudeMargin = SERVICE_MARGIN_METERS / METERS_PER_DEGREE;
  const longitudeMargin = latitudeMargin / Math.cos(convertToRadians((south + north) / 2));
  return {
    west: west - longitudeMargin,
    south: south - latitudeMargin,
    east: east + longitudeMargin,
    north: north + latitudeMargin,
  };
}

/**
 * Returns the most central junction of the grid cell (about 2 km wide) with the most junctions.
 * The middle of the bounding box would be offshore or in farmland for many cities.
 */
export function findCityCenter(junctions) {
  const junctionsByCell = groupBy(
    junctions,
    ({ lat, lng }) =>
      `${Math.floor(lat / DENSITY_CELL_DEGREES)},${Math.floor(lng / DENSITY_CELL_DEGREES)}`,
  );

  const densestCell = [...junctionsByCell.values()].reduce((densest, cell) =>
    cell.length > densest.length ? cell : densest,
  );
  const meanPoint = calculateMeanPoint(densestCell);
  return densestCell.reduce((nearest, junction) =>
    calculateDistanceMeters(junction, meanPoint) < calculateDistanceMeters(nearest, meanPoint)
      ? junction
      : nearest,
  );
}
