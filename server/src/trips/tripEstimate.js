import polylineCodec from '@googlemaps/polyline-codec';
import { ApiError } from '../http/apiError.js';
import { calculateDistanceMeters } from '../map/geometry.js';
import { calculateFare, convertToDistanceKm } from './fare.js';

const MIN_STOP_SEPARATION_METERS = 30;

export function assertInServiceArea(cityMap, ...points) {
  if (!points.every((point) => cityMap.isInServiceArea(point))) {
    throw new ApiError('outside_service_area');
  }
}

/** Routes and prices a trip. Returns the API's `Route`. */
export function estimateTrip({ cityMap, settings, pickup, dropoff }) {
  assertInServiceArea(cityMap, pickup, dropoff);
  if (calculateDistanceMeters(pickup, dropoff) < MIN_STOP_SEPARATION_METERS) {
    throw new ApiError('same_location');
  }
  const route = cityMap.findRoute(pickup, dropoff);
  const distanceKm = convertToDistanceKm(route.distanceMeters);
  return {
    distanceMeters: route.distanceMeters,
    distanceKm,
    durationMinutes: route.durationMinutes,
    fareEgp: calculateFare(settings, distanceKm),
    polyline: polylineCodec.encode(route.coordinates),
    distanceSource: route.distanceSource,
  };
}
