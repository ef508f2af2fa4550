/**
 * What each difference between a query and a name costs. The lowest total ranks first.
 *
 * Distance adds less than 1 and importance subtracts at most 1, so they never close a gap of 2.
 */
export const COSTS = {
  synonym: 0.2,
  alias: 0.5,
  prefix: 1,
  prefixWithoutArticle: 2,
  /** Replaces `prefix`, when lower, for a name that only adds letters to the query's last word. */
  untypedLetter: 0.35,
  /** A prefix match after its nearest namesake, so that other completions are listed first. */
  repeatedCompletion: 2,
  /** The same specific words, in another order or without the type word. */
  rewordedName: 2,
  /** The name has specific words that the query lacks. */
  longerName: 3,
  /** Part of the query is the area that the place is in. */
  areaQualifier: 4.5,
  typo: 7,
  unmatchedQueryWord: { filler: 1.5, type: 4, specific: 12 },
  unmatchedNameWord: { filler: 0.1, type: 0.3, specific: 0.3 },
  maxUnmatchedNameWords: 1,
};

const HALF_COST_DISTANCE_METERS = 3000;

export function calculateDistanceCost(distanceMeters) {
  return distanceMeters / (distanceMeters + HALF_COST_DISTANCE_METERS);
}
