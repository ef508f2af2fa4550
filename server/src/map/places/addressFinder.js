import {
  UNNAMED_LOCATION,
  formatBeside,
  formatName,
  formatNear,
  joinAddressParts,
} from './addressText.js';
import { createAreaFinder } from './areaFinder.js';
import { createSpatialIndex } from './spatialIndex.js';
import { hasArabicLetter } from './tokenizer.js';

const ON_STREET_METERS = 30;
const NEAR_STREET_METERS = 150;
const FRONTAGE_METERS = 80;
const BESIDE_LANDMARK_METERS = 100;
const NEAR_FEATURE_METERS = 500;

function hasArabicName(feature) {
  return hasArabicLetter(feature.name);
}

/** Creates the reverse geocoder from the result of `collectFeatures`. */
export function createAddressFinder({ streets, areas, landmarks }) {
  const streetIndex = createSpatialIndex(streets.filter(hasArabicName));
  const landmarkIndex = createSpatialIndex(landmarks.filter(hasArabicName));
  const { describeArea, distinguishArea } = createAreaFinder(
    areas.filter(hasArabicName),
    landmarks,
  );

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
    const surroundings = describeSurroundings(point);
    const area = describeArea(point, { isOnlyPart: !surroundings.some(Boolean) });
    return joinAddressParts([...surroundings, area]) || UNNAMED_LOCATION;
  }

  /** Returns the line that tells `feature`, at `point`, from its namesakes. */
  function describeFeature(feature, point) {
    if (feature.category === 'street') return describeArea(point);
    if (feature.category === 'area') return distinguishArea(feature);

    const hasOtherName = (other) => other.nameKey !== feature.nameKey;
    const street = streetIndex.findNearest(point, FRONTAGE_METERS, hasOtherName);
    return joinAddressParts([street && formatName(street.feature), describeArea(point)]);
  }

  return { findAddress, describeFeature };
}
