const ROUTABLE_HIGHWAYS = new Set([
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
  'road',
]);
const CLOSED_ACCESS_VALUES = new Set(['private', 'no']);
const ROUNDABOUT_JUNCTIONS = new Set(['roundabout', 'circular']);

const DIRECTION_BY_ONEWAY_VALUE = new Map([
  ['yes', 'forward'],
  ['true', 'forward'],
  ['1', 'forward'],
  ['-1', 'backward'],
  ['reverse', 'backward'],
  ['no', 'both'],
]);

/** Tells whether a tricycle may drive on an OpenStreetMap way with these tags. */
export function isRoutable(tags) {
  return (
    ROUTABLE_HIGHWAYS.has(tags.highway) &&
    !CLOSED_ACCESS_VALUES.has(tags.access) &&
    tags.area !== 'yes'
  );
}

/** @returns {'forward' | 'backward' | 'both'} Relative to the order of the way's nodes. */
export function getTravelDirection(tags) {
  const impliedDirection = ROUNDABOUT_JUNCTIONS.has(tags.junction) ? 'forward' : 'both';
  return DIRECTION_BY_ONEWAY_VALUE.get(tags.oneway) ?? impliedDirection;
}
