import { calculateDistanceMeters } from '../geometry.js';
import { createPathFinder } from './createPathFinder.js';

const STRAIGHT_LINE_FACTOR = 1.3;
const TRICYCLE_METERS_PER_MINUTE = 20_000 / 60;

// Two pins in an unmapped quarter can snap to the same road end. A road path below this share of
// the straight line does not describe the trip, and would price it at almost nothing.
const MIN_ROAD_TO_STRAIGHT_LINE_RATIO = 0.5;

/**
 * @typedef {object} Route
 * @property {number} distanceMeters An integer.
 * @property {number} durationMinutes An integer, at least 1.
 * @property {'road' | 'straight_line'} distanceSource
 * @property {{ lat: number, lng: number }[]} coordinates At least two points.
 */

/**
 * @param {import('./roadGraph.js').RoadGraph} graph
 * @param {{ logger?: { error: Function } }} [options]
 */
export function createRouter(graph, { logger = console } = {}) {
  const { findRoadPath } = createPathFinder(graph);

  function findRoadRoute(from, to, straightLineMeters) {
    try {
      const coordinates = findRoadPath(from, to);
      if (!coordinates || coordinates.length < 2) return undefined;
      const roadMeters = calculatePathMeters(coordinates);
      if (roadMeters < straightLineMeters * MIN_ROAD_TO_STRAIGHT_LINE_RATIO) return undefined;
      return createRoute(roadMeters, 'road', coordinates);
    } catch (error) {
      // `from` and `to` are a customer's positions, which the log must not hold.
      logger.error({ err: error }, 'Routing failed; using the straight-line estimate');
      return undefined;
    }
  }

  /**
   * Returns the shortest route by road, or the straight-line estimate when there is none.
   *
   * @returns {Route}
   */
  function findRoute(from, to) {
    const straightLineMeters = calculateDistanceMeters(from, to);
    return (
      findRoadRoute(from, to, straightLineMeters) ??
      createRoute(straightLineMeters * STRAIGHT_LINE_FACTOR, 'straight_line', [
        { lat: from.lat, lng: from.lng },
        { lat: to.lat, lng: to.lng },
      ])
    );
  }

  return { findRoute };
}

function createRoute(meters, distanceSource, coordinates) {
  const distanceMeters = Math.round(meters);
  const durationMinutes = Math.max(1, Math.round(distanceMeters / TRICYCLE_METERS_PER_MINUTE));
  return { distanceMeters, durationMinutes, distanceSource, coordinates };
}

function calculatePathMeters(coordinates) {
  let meters = 0;
  for (let index = 1; index < coordinates.length; index++) {
    meters += calculateDistanceMeters(coordinates[index - 1], coordinates[index]);
  }
  return meters;
}
