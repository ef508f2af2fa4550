import { createGeocoder } from '../../../src/map/places/createGeocoder.js';
import { createRoadFeature } from '../mapFixtures.js';

export function createStreet(name, from, to, properties) {
  return createRoadFeature([from, to], { name, ...properties });
}

export function createTestGeocoder(features) {
  return createGeocoder({
    roads: features.filter((feature) => feature.geometry.type === 'LineString'),
    places: features.filter((feature) => feature.geometry.type === 'Point'),
  });
}

export function getNames(results) {
  return results.map((result) => result.name);
}
