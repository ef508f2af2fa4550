import { formatName, formatNear, formatOffset, formatVicinity } from './addressText.js';
import { groupBy } from '../collections.js';
import { getBoundsCenter } from './featureGeometry.js';
import { createSpatialIndex } from './spatialIndex.js';

const IN_ESTATE_METERS = 150;
const IN_QUARTER_METERS = 1500;
const IN_VICINITY_METERS = 4000;
const IN_KNOWN_QUARTER_METERS = 1000;
/** How many times farther than the nearest quarter a well-known one may be and still be used. */
const KNOWN_QUARTER_DISTANCE_RATIO = 3;
const MIN_KNOWN_QUARTER_MENTIONS = 3;

// A map gives an area no extent, so only its name shows that it is a few buildings.
const ESTATE_NAME_KEY = /^(ال)?(مساكن|عمارات|ابراج|اسكان|بلوك|مشروع|شركه)/;

function isEstate(area) {
  return ESTATE_NAME_KEY.test(area.nameKey);
}

/** People name stations and shops after the quarters that they use, and not after census units. */
function selectKnownQuarters(quarters, places) {
  const placeIndex = createSpatialIndex(places);
  return quarters.filter((quarter) => {
    const mentions = placeIndex
      .findAround(getBoundsCenter(quarter.bounds), IN_QUARTER_METERS)
      .filter((place) => place !== quarter && place.nameKey.includes(quarter.nameKey));
    return mentions.length >= MIN_KNOWN_QUARTER_MENTIONS;
  });
}

export function createAreaFinder(areas, landmarks) {
  const quarters = areas.filter((area) => !isEstate(area));
  const estateIndex = createSpatialIndex(areas.filter(isEstate));
  const quarterIndex = createSpatialIndex(quarters);
  const knownQuarterIndex = createSpatialIndex(
    selectKnownQuarters(quarters, [...areas, ...landmarks]),
  );
  const areasByNameKey = groupBy(areas, (area) => area.nameKey);

  /** Returns the last part of the address of `point`, or '' on a map without areas. */
  function describeArea(point, { isOnlyPart = false } = {}) {
    const estate = estateIndex.findNearest(point, IN_ESTATE_METERS);
    if (estate) return formatName(estate.feature);

    const quarter = quarterIndex.findNearest(point);
    if (!quarter) return '';
    if (quarter.distanceMeters > IN_QUARTER_METERS) {
      const needsOffset = isOnlyPart || quarter.distanceMeters > IN_VICINITY_METERS;
      return needsOffset ? formatOffset(quarter, point) : formatVicinity(quarter.feature);
    }

    const knownQuarter = knownQuarterIndex.findNearest(
      point,
      Math.min(quarter.distanceMeters * KNOWN_QUARTER_DISTANCE_RATIO, IN_KNOWN_QUARTER_METERS),
    );
    return formatName((knownQuarter ?? quarter).feature);
  }

  /** Returns where `area` is, or '' when its name alone identifies it. */
  function distinguishArea(area) {
    const hasNamesake = areasByNameKey.get(area.nameKey)?.length > 1;
    if (!hasNamesake && !isEstate(area)) return '';
    const hasOtherName = (other) => other.nameKey !== area.nameKey;
    const quarter = quarterIndex.findNearest(getBoundsCenter(area.bounds), Infinity, hasOtherName);
    return quarter ? formatNear(quarter.feature) : '';
  }

  return { describeArea, distinguishArea };
}
