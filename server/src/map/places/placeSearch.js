import { calculateDistanceMeters } from '../geometry.js';
import { selectBestCandidates } from './candidateRanking.js';
import { calculateBoundsDistanceMeters } from './featureGeometry.js';
import { createNameIndex } from './nameIndex.js';
import {
  findFullMatches,
  findMatchRanges,
  findPartialMatches,
  isTypeQuery,
} from './nameMatching.js';
import { expandQuery } from './queryExpansion.js';
import { createAreaQualifierParser, parseQuery } from './queryParser.js';
import { COSTS } from './rankingCosts.js';
import { hasArabicLetter } from './tokenizer.js';

const MAX_RESULT_COUNT = 10;
const AREA_RADIUS_METERS = 1500;

function listCandidates(query, matches, origin) {
  const candidates = [];
  for (const { name, cost } of matches) {
    for (const feature of name.features) {
      const alias = feature.aliases.includes(name.text) ? name.text : undefined;
      // With an origin, namesakes share one importance, so that distance alone orders them.
      const importance = origin ? feature.nameImportance : feature.importance;
      const featureCost =
        (alias ? COSTS.alias : 0) - (isTypeQuery(query) && origin ? 0 : importance);
      candidates.push({ feature, alias, origin, cost: cost + featureCost });
    }
  }
  return candidates;
}

/** Shows a matched Arabic alias, since people often know a street only by its former name. */
function formatResultName({ feature, alias }) {
  return alias && hasArabicLetter(alias) ? `${feature.name} (${alias})` : feature.name;
}

/**
 * @param {import('./collectFeatures.js').Feature[]} features
 * @param {(feature: object, point: object) => string} describeFeature Gives a result's address.
 */
export function createPlaceSearch(features, describeFeature) {
  const nameIndex = createNameIndex(features);
  const parseAreaQualifiers = createAreaQualifierParser(
    features.filter((feature) => feature.category === 'area'),
  );

  function findCandidatesInArea({ nameWords, areaCenter }) {
    const query = expandQuery(nameIndex, nameWords);
    return listCandidates(query, findFullMatches(query), areaCenter)
      .filter(
        ({ feature }) =>
          calculateBoundsDistanceMeters(feature.bounds, areaCenter) <= AREA_RADIUS_METERS,
      )
      .map((candidate) => ({ ...candidate, cost: candidate.cost + COSTS.areaQualifier }));
  }

  function findCandidates(query, near) {
    const candidates = [
      ...listCandidates(query, findFullMatches(query), near),
      ...parseAreaQualifiers(query.words).flatMap(findCandidatesInArea),
    ];
    return candidates.length > 0
      ? candidates
      : listCandidates(query, findPartialMatches(query), near);
  }

  return function searchPlaces(text, near) {
    const words = parseQuery(text);
    if (words.length === 0) return [];

    const query = expandQuery(nameIndex, words);
    const selections = selectBestCandidates(findCandidates(query, near), MAX_RESULT_COUNT);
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
