const PIASTRES_PER_POUND = 100;
const TENTHS_PER_KM = 10;

/** Rounds to the nearest tenth of a kilometre, which is the distance that is shown and priced. */
export function convertToDistanceKm(distanceMeters) {
  return Math.max(1, Math.round(distanceMeters / 100)) / TENTHS_PER_KM;
}

/**
 * Returns `baseFareEgp + perKmEgp × distanceKm`, rounded up to a whole pound. The sum is made in
 * integers, since floating point makes 5 + 12.5 × 4.4 exceed 60.
 */
export function calculateFare({ baseFareEgp, perKmEgp }, distanceKm) {
  const basePiastres = Math.round(baseFareEgp * PIASTRES_PER_POUND);
  const perKmPiastres = Math.round(perKmEgp * PIASTRES_PER_POUND);
  const distanceTenths = Math.round(distanceKm * TENTHS_PER_KM);
  const farePiastreTenths = basePiastres * TENTHS_PER_KM + perKmPiastres * distanceTenths;
  return Math.ceil(farePiastreTenths / (PIASTRES_PER_POUND * TENTHS_PER_KM));
}
