import { convertToRadians } from '../geometry.js';

const MAX_ADDRESS_LENGTH = 120;
// Two parts with the longest prefixes still fit MAX_ADDRESS_LENGTH.
const MAX_NAME_LENGTH = 40;
const PART_SEPARATOR = '، ';
const COMPASS_DIRECTIONS = [
  'شمال',
  'شمال شرق',
  'شرق',
  'جنوب شرق',
  'جنوب',
  'جنوب غرب',
  'غرب',
  'شمال غرب',
];

export const UNNAMED_LOCATION = 'مكان محدد على الخريطة';

/** Returns the name of `feature` as one address part, cut at a word boundary when it is long. */
export function formatName(feature) {
  const name = feature.name.replace(/[\s,،]+/g, ' ').trim();
  if (name.length <= MAX_NAME_LENGTH) return name;
  const spaceIndex = name.lastIndexOf(' ', MAX_NAME_LENGTH);
  return name.slice(0, spaceIndex > 0 ? spaceIndex : MAX_NAME_LENGTH);
}

export function formatBeside(feature) {
  return `بجوار ${formatName(feature)}`;
}

export function formatNear(feature) {
  return `بالقرب من ${formatName(feature)}`;
}

export function formatVicinity(feature) {
  return `ناحية ${formatName(feature)}`;
}

/** Describes `point` by its distance and direction from `origin`, a result of `findNearest`. */
export function formatOffset(origin, point) {
  const eastOffset = (point.lng - origin.lng) * Math.cos(convertToRadians(point.lat));
  const turns = Math.atan2(eastOffset, point.lat - origin.lat) / (2 * Math.PI);
  const direction = COMPASS_DIRECTIONS.at(Math.round(turns * COMPASS_DIRECTIONS.length));
  const distanceKm = Math.round(origin.distanceMeters / 1000);
  return `على بعد ${distanceKm} كم ${direction} ${formatName(origin.feature)}`;
}

/** Joins the parts that are present, without the middle one when the address would be too long. */
export function joinAddressParts(optionalParts) {
  const parts = optionalParts.filter(Boolean);
  const address = parts.join(PART_SEPARATOR);
  return address.length <= MAX_ADDRESS_LENGTH ? address : parts[0] + PART_SEPARATOR + parts.at(-1);
}
