import { createRouter } from '../../../src/map/routing/createRouter.js';
import { buildRoadGraph } from '../../../src/map/routing/roadGraph.js';
import { convertToOffset, createPoint, createRoadFeature } from '../mapFixtures.js';

export function createRoad(...offsets) {
  return createRoadFeature(offsets);
}

export function createOneWayRoad(...offsets) {
  return createRoadFeature(offsets, { oneway: true });
}

/** Routes between two offsets. The result also has its coordinates as rounded `offsets`. */
export function findTestRoute(roads, from, to) {
  const route = createRouter(buildRoadGraph(roads)).findRoute(createPoint(from), createPoint(to));
  return { ...route, offsets: route.coordinates.map(convertToOffset) };
}
