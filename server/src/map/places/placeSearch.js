import { calculateDistanceMeters } from '../geometry.js';
import { selectBestCandidates } from './candidateRanking.js';
import { calculateBoundsDistanceMeters } from './featureGeometry.js';
import { findFullMatches, findPartialMatches } from './nameLookup.js';
import { findMatchRanges, isTypeQuery } from './nameMatching.js';
import { expandQuery } from './queryExpansion.js';
import { createAreaQualifierParser, parseQuery } from './queryParser.js';
import { COSTS } from './rankingCosts.js';
import { hasArabicLetter } from './tokenizer.js';

const MAX_RESULT_COUNT = 10;
const NEARBY_NAME_COUNT = 300;
const AREA_RADIUS_METERS = 1500;

function getImportance(query, feature, origin) {
  if (!origin) return feature.importance;
  // Namesakes share one importance, so that distance alone orders them.
  return isTypeQuery(query) ? 0 : feature.nameImportance;
}

function listCandidates(query, matches, origin) {
  const candidates = [];
  for (const { name, cost, isPrefix } of matches) {
    const nameCost = name.isAlias ? cost + COSTS.alias : cost;
    for (const feature of name.features) {
      candidates.push({
        feature,
        name,
        origin,
        isPrefix,
        cost: nameCost - getImportance(query, feature, origin),
      });
    }
  }
  return candidates;
}

/** The best exact match is first, so that nearer variants of its name cannot displace it. */
function selectResults(query, candidates) {
  const isExact = ({ name }) => name.key === query.key && !name.isAlias && !isTypeQuery(query);
  const exactResults = selectBestCandidates(candidates.filter(isExact), 1);
  const others = candidates.filter(({ feature }) => feature !== exactResults[0]?.candidate.feature);
  return [...exactResults, ...selectBestCandidates(others, MAX_RESULT_COUNT - exactResults.length)];
}

/** Shows a matched Arabic alias, since people often know a street only by its former name. */
function formatResultName({ feature, name }) {
  return name.isAlias && hasArabicLetter(name.text)
    ? `${feature.name} (${name.text})`
    : feature.name;
}

/**
 * @param {object} dependencies
 * @param {ReturnType<import('./nameIndex.js').createNameIndex>} dependencies.nameIndex
 * @param {import('./collectFeatures.js').Feature[]} dependencies.areas
 * @param {(feature: object, point: object) => string} dependencies.describeFeature
 */
export function createPlaceSearch({ nameIndex, areas, describeFeature }) {
  const { namesByTerm, findNearbyNames } = nameIndex;
  const parseAreaQualifiers = createAreaQualifierParser(areas);

  function findCandidatesInArea({ nameWords, areaCenter }) {
    const query = expandQuery(namesByTerm, nameWords);
    // An area can be far from the center of the city or district that qualifies it.
    const isInArea = (feature) =>
      (feature.category === 'area' && feature.nameKey === query.key) ||
      calculateBoundsDistanceMeters(feature.bounds, areaCenter) <= AREA_RADIUS_METERS;
    return listCandidates(query, findFullMatches(query), areaCenter)
      .filter((candidate) => isInArea(candidate.feature))
      .map((candidate) => ({ ...candidate, cost: candidate.cost + COSTS.areaQualifier }));
  }

  function findCandidates(query, near) {
    const getNearbyNames = near && (() => findNearbyNames(near, NEARBY_NAME_COUNT));
    const candidates = [
      ...listCandidates(query, findFullMatches(query, getNearbyNames), near),
      ...parseAreaQualifiers(query.words).flatMap(findCandidatesInArea),
    ];
    return candidates.length > 0
      ? candidates
      : listCandidates(query, findPartialMatches(query), near);
  }

  return function searchPlaces(text, near) {
    const words = parseQuery(namesByTerm, text);
    if (words.length === 0) return [];

    const query = expandQuery(namesByTerm, words);
    const selections = selectResults(query, findCandidates(query, near));
    return selections.map(({ candidate, point }) => {
      const name = formatResultName(candidate);
      return {
        name,
        address: describeFeature(candidate.feature, point),
        category: candidate.feature.category,
        lat: point.lat,
        lng: point.lng,
        ...(near && { distanceMeters: Math.round(calculateDistanceMeters(near, point)) }),
        matchRanges: findMatchRanges(query, name),
      };
    });
  };
}
