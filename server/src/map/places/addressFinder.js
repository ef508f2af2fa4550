import {
  UNNAMED_LOCATION,
  formatBeside,
  formatName,
  formatNear,
  formatOffset,
  joinAddressParts,
} from './addressText.js';
import { groupBy } from './collections.js';
import { createSpatialIndex } from './spatialIndex.js';

const ON_STREET_METERS = 30;
const NEAR_STREET_METERS = 150;
const FRONTAGE_METERS = 80;
const BESIDE_LANDMARK_METERS = 100;
const NEAR_FEATURE_METERS = 500;
const IN_ESTATE_METERS = 200;
const IN_QUARTER_METERS = 1500;

const ARABIC_LETTER = /[ء-ي]/;
// A map gives an area no extent, so only its name shows that it is a few buildings.
const ESTATE_NAME_KEY = /^(ال)?(مساكن|عمارات|ابراج|اسكان|بلوك)/;

function indexArabicFeatures(features) {
  return createSpatialIndex(features.filter((feature) => ARABIC_LETTER.test(feature.name)));
}

function isEstate(area) {
  return ESTATE_NAME_KEY.test(area.nameKey);
}

/** Creates the reverse geocoder from the result of `collectFeatures`. */
export function createAddressFinder({ streets, areas, landmarks }) {
  const streetIndex = indexArabicFeatures(streets);
  const landmarkIndex = indexArabicFeatures(landmarks);
  const estateIndex = indexArabicFeatures(areas.filter(isEstate));
  const quarterIndex = indexArabicFeatures(areas.filter((area) => !isEstate(area)));
  const areasByNameKey = groupBy(areas, (area) => area.nameKey);

  function describeArea(point) {
    const area =
      estateIndex.findNearest(point, IN_ESTATE_METERS) ?? quarterIndex.findNearest(point);
    if (!area) return '';
    return area.distanceMeters <= IN_QUARTER_METERS
      ? formatName(area.feature)
      : formatOffset(area, point);
  }

  /** Returns up to two address parts, the more specific one first. */
  function describeSurroundings(point) {
    const street = streetIndex.findNearest(point, NEAR_FEATURE_METERS);
    const landmark = landmarkIndex.findNearest(point, NEAR_FEATURE_METERS);
    const isOnStreet = street && street.distanceMeters <= ON_STREET_METERS;
    const isNearStreet = street && street.distanceMeters <= NEAR_STREET_METERS;
    const isBesideLandmark = landmark && landmark.distanceMeters <= BESIDE_LANDMARK_METERS;

    if (isOnStreet) {
      // A square or a bridge is often both a road and a place.
      const addsDetail = isBesideLandmark && landmark.feature.nameKey !== street.feature.nameKey;
      return [formatName(street.feature), addsDetail && formatBeside(landmark.feature)];
    }
    if (isBesideLandmark) {
      const addsDetail = isNearStreet && landmark.feature.nameKey !== street.feature.nameKey;
      return [formatBeside(landmark.feature), addsDetail && formatNear(street.feature)];
    }
    const reference = isNearStreet ? street : (landmark ?? street);
    return [reference && formatNear(reference.feature)];
  }

  function findAddress(point) {
    return (
      joinAddressParts([...describeSurroundings(point), describeArea(point)]) || UNNAMED_LOCATION
    );
  }

  /** Returns the line that tells `feature`, at `point`, from its namesakes. */
  function describeFeature(feature, point) {
    if (feature.category === 'street') return describeArea(point);

    const hasOtherName = (other) => other.nameKey !== feature.nameKey;
    if (feature.category === 'area') {
      const isAmbiguous = isEstate(feature) || areasByNameKey.get(feature.nameKey).length > 1;
      const quarter = isAmbiguous && quarterIndex.findNearest(point, Infinity, hasOtherName);
      return quarter ? formatNear(quarter.feature) : '';
    }
    const street = streetIndex.findNearest(point, FRONTAGE_METERS, hasOtherName);
    return joinAddressParts([street && formatName(street.feature), describeArea(point)]);
  }

  return { findAddress, describeFeature };
}
