import { findWordRanges, listTokens, splitWords } from './tokenizer.js';

// Costs are on the scale of TERM_COSTS; the lowest total ranks first.
const UNMATCHED_QUERY_WORD_COSTS = { generic: 2, specific: 8 };
const UNMATCHED_NAME_WORD_COSTS = { generic: 0.1, specific: 0.3 };
const MAX_UNMATCHED_NAME_COST = 1;
const PARTIAL_NAME_COST = 1;
const DIFFERENT_TEXT_COST = 2;

/** Pairs query words with name words, cheapest pair first, using each word at most once. */
function alignWords(query, nameTokens) {
  const pairs = [];
  for (const token of nameTokens) {
    for (const { wordMask, cost } of query.readingsByTerm.get(token.term) ?? []) {
      pairs.push({ queryMask: wordMask, nameMask: token.wordMask, cost });
    }
  }
  pairs.sort((a, b) => a.cost - b.cost);

  const alignment = { queryMask: 0, nameMask: 0, cost: 0 };
  for (const { queryMask, nameMask, cost } of pairs) {
    if (queryMask & alignment.queryMask || nameMask & alignment.nameMask) continue;
    alignment.queryMask |= queryMask;
    alignment.nameMask |= nameMask;
    alignment.cost += cost;
  }
  return alignment;
}

function measureUnmatchedWords(words, matchedMask, costs) {
  let specificCount = 0;
  let cost = 0;
  words.forEach((word, index) => {
    if (matchedMask & (1 << index)) return;
    if (!word.isGeneric) specificCount += 1;
    cost += word.isGeneric ? costs.generic : costs.specific;
  });
  return { specificCount, cost };
}

/** A query such as "صيدلية" asks for the nearest of a type, whatever the rest of its name. */
export function isTypeQuery(query) {
  return query.words.length === 1 && query.words[0].isGeneric;
}

function matchName(query, name) {
  const alignment = alignWords(query, name.tokens);
  const queryRest = measureUnmatchedWords(
    query.words,
    alignment.queryMask,
    UNMATCHED_QUERY_WORD_COSTS,
  );
  let cost = alignment.cost + queryRest.cost;
  if (!isTypeQuery(query) && name.key !== query.key) {
    const nameRest = measureUnmatchedWords(
      name.words,
      alignment.nameMask,
      UNMATCHED_NAME_WORD_COSTS,
    );
    cost += DIFFERENT_TEXT_COST + Math.min(nameRest.cost, MAX_UNMATCHED_NAME_COST);
    if (nameRest.specificCount > 0) cost += PARTIAL_NAME_COST;
  }
  return { name, cost, missingWordCount: queryRest.specificCount };
}

/** Returns the postings of each word that a name must contain, the rarest word first. */
function listRequiredPostings(query) {
  const hasSpecificWord = query.words.some((word) => !word.isGeneric);
  const countNames = (postings) => postings.reduce((count, { names }) => count + names.length, 0);
  return query.words
    .map((_, index) => query.postings.filter(({ wordMask }) => wordMask & (1 << index)))
    .filter((_, index) => !hasSpecificWord || !query.words[index].isGeneric)
    .sort((a, b) => countNames(a) - countNames(b));
}

function matchPostings(query, postings, maxMissingWordCount) {
  const candidates = new Set();
  for (const { names } of postings) names.forEach((name) => candidates.add(name));
  return [...candidates]
    .map((name) => matchName(query, name))
    .filter((match) => match.missingWordCount <= maxMissingWordCount);
}

/** Returns `{ name, cost }` for each indexed name that has every specific word of `query`. */
export function findFullMatches(query) {
  return matchPostings(query, listRequiredPostings(query)[0], 0);
}

/** Returns `{ name, cost }` for each indexed name that has at least half of the specific words. */
export function findPartialMatches(query) {
  const postingsByWord = listRequiredPostings(query);
  const maxMissingWordCount = Math.floor(postingsByWord.length / 2);
  // A name that lacks at most n words has one of the n + 1 rarest.
  const postings = postingsByWord.slice(0, maxMissingWordCount + 1).flat();
  return matchPostings(query, postings, maxMissingWordCount);
}

/**
 * Returns the UTF-16 ranges of `text` that match `query`. They cover whole words, since a change
 * of style inside an Arabic word can break the joins between its letters.
 */
export function findMatchRanges(query, text) {
  const words = splitWords(text);
  const wordRanges = findWordRanges(text);
  const { nameMask } = alignWords(query, listTokens(words));
  const isMatched = words.map((_, index) => Boolean(nameMask & (1 << index)));
  const ranges = [];
  wordRanges.forEach((range, index) => {
    if (!isMatched[index]) return;
    if (isMatched[index - 1]) ranges.at(-1).end = range.end;
    else ranges.push(range);
  });
  return ranges;
}
