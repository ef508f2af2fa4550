import { isTypeQuery, matchName } from './nameMatching.js';
import { COSTS } from './rankingCosts.js';

const MAX_BROAD_NAME_COUNT = 1000;
const MIN_NEARBY_MATCH_COUNT = 15;

function isSpecific(word) {
  return word.kind === 'specific';
}

function countNames(postings) {
  return postings.reduce((count, { names }) => count + names.length, 0);
}

function isFullMatch({ spellingCost, missingWordCount, isTypeMissing }) {
  // A place of another type is plausible only when the rest of its name is typed exactly.
  return missingWordCount === 0 && spellingCost < (isTypeMissing ? COSTS.prefix : 2 * COSTS.typo);
}

function isPartialMatch({ spellingCost, missingWordCount }, maxMissingWordCount) {
  return (
    missingWordCount === 0 || (missingWordCount <= maxMissingWordCount && spellingCost < COSTS.typo)
  );
}

/** Returns the postings of each word that a name must contain, the rarest word first. */
function listRequiredPostings(query) {
  const hasSpecificWord = query.words.some(isSpecific);
  return query.words
    .map((_, index) => query.postings.filter(({ wordMask }) => wordMask & (1 << index)))
    .filter((_, index) => !hasSpecificWord || isSpecific(query.words[index]))
    .sort((a, b) => countNames(a) - countNames(b));
}

function matchPostings(query, postings) {
  const candidates = new Set();
  for (const { names } of postings) names.forEach((name) => candidates.add(name));
  return Array.from(candidates, (name) => matchName(query, name));
}

/**
 * Returns `{ name, cost }` for each indexed name that has every specific word of `query`.
 *
 * A type word alone or a short prefix matches thousands of names, and only nearby ones are useful.
 * The names from the optional `getNearbyNames` replace those, unless too few of them match.
 */
export function findFullMatches(query, getNearbyNames) {
  const [postings] = listRequiredPostings(query);
  const isBroad = (posting) => posting.isPrefix || isTypeQuery(query);
  if (getNearbyNames && countNames(postings.filter(isBroad)) > MAX_BROAD_NAME_COUNT) {
    const narrowedPostings = [
      ...postings.filter((posting) => !isBroad(posting)),
      { names: getNearbyNames() },
    ];
    const matches = matchPostings(query, narrowedPostings).filter(isFullMatch);
    const matchesWithoutTypo = matches.filter((match) => match.spellingCost < COSTS.typo);
    if (matchesWithoutTypo.length >= MIN_NEARBY_MATCH_COUNT) return matches;
  }
  return matchPostings(query, postings).filter(isFullMatch);
}

/** The fallback for a query without full matches: a name may lack up to half of its words. */
export function findPartialMatches(query) {
  const postingsByWord = listRequiredPostings(query);
  const maxMissingWordCount = Math.floor(postingsByWord.length / 2);
  // A name that lacks at most n words has one of the n + 1 rarest.
  const postings = postingsByWord.slice(0, maxMissingWordCount + 1).flat();
  return matchPostings(query, postings).filter((match) =>
    isPartialMatch(match, maxMissingWordCount),
  );
}
