import { COSTS } from './rankingCosts.js';
import { findWordRanges, listTokens, splitWords } from './tokenizer.js';

// A name that needs both a typo and another type word is almost never the one that was meant.
const FULL_MATCH_COST_LIMIT = COSTS.typo + COSTS.unmatchedQueryWord.type;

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

function isSpecific(word) {
  return word.kind === 'specific';
}

function measureUnmatchedWords(words, matchedMask, costs) {
  let specificCount = 0;
  let cost = 0;
  words.forEach((word, index) => {
    if (matchedMask & (1 << index)) return;
    if (isSpecific(word)) specificCount += 1;
    cost += costs[word.kind];
  });
  return { specificCount, cost };
}

/** A query such as "صيدلية" asks for the nearest of a type, whatever the rest of its name. */
export function isTypeQuery(query) {
  return query.words.length === 1 && query.words[0].kind === 'type';
}

function calculateNameCost(query, name, matchedMask) {
  if (isTypeQuery(query)) return 0;
  const { cost, specificCount } = measureUnmatchedWords(
    name.words,
    matchedMask,
    COSTS.unmatchedNameWord,
  );
  const baseCost = specificCount > 0 ? COSTS.longerName : COSTS.rewordedName;
  return baseCost + Math.min(cost, COSTS.maxUnmatchedNameWords);
}

function matchName(query, name) {
  if (name.key === query.key || name.synonymKey === query.synonymKey) {
    const cost = name.key === query.key ? 0 : COSTS.synonym;
    return { name, cost, queryCost: cost, missingWordCount: 0 };
  }
  const alignment = alignWords(query, name.tokens);
  const unmatched = measureUnmatchedWords(
    query.words,
    alignment.queryMask,
    COSTS.unmatchedQueryWord,
  );
  const queryCost = alignment.cost + unmatched.cost;
  const cost = queryCost + calculateNameCost(query, name, alignment.nameMask);
  return { name, cost, queryCost, missingWordCount: unmatched.specificCount };
}

/** Returns the postings of each word that a name must contain, the rarest word first. */
function listRequiredPostings(query) {
  const hasSpecificWord = query.words.some(isSpecific);
  const countNames = (postings) => postings.reduce((count, { names }) => count + names.length, 0);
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

/** Returns `{ name, cost }` for each indexed name that has every specific word of `query`. */
export function findFullMatches(query) {
  const [postings] = listRequiredPostings(query);
  return matchPostings(query, postings).filter((match) => match.queryCost < FULL_MATCH_COST_LIMIT);
}

/** Returns `{ name, cost }` for each indexed name that has at least half of the specific words. */
export function findPartialMatches(query) {
  const postingsByWord = listRequiredPostings(query);
  const maxMissingWordCount = Math.floor(postingsByWord.length / 2);
  // A name that lacks at most n words has one of the n + 1 rarest.
  const postings = postingsByWord.slice(0, maxMissingWordCount + 1).flat();
  return matchPostings(query, postings).filter(
    (match) => match.missingWordCount <= maxMissingWordCount,
  );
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
