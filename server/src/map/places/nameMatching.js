import { COSTS } from './rankingCosts.js';
import { findWordRanges, listNameTokens, splitWords } from './tokenizer.js';

/** Pairs query words with name words, cheapest pair first, using each word at most once. */
function alignWords(query, nameTokens) {
  const pairs = [];
  for (const token of nameTokens) {
    for (const { wordMask, cost, isPrefix } of query.wordMatchesByTerm.get(token.term) ?? []) {
      pairs.push({ queryMask: wordMask, nameMask: token.wordMask, cost, isPrefix });
    }
  }
  pairs.sort((a, b) => a.cost - b.cost);

  const alignment = { queryMask: 0, nameMask: 0, cost: 0, isPrefix: false };
  for (const { queryMask, nameMask, cost, isPrefix } of pairs) {
    if (queryMask & alignment.queryMask || nameMask & alignment.nameMask) continue;
    alignment.queryMask |= queryMask;
    alignment.nameMask |= nameMask;
    alignment.cost += cost;
    alignment.isPrefix ||= isPrefix;
  }
  return alignment;
}

function measureUnmatchedWords(words, matchedMask, costs) {
  let specificCount = 0;
  let typeCount = 0;
  let cost = 0;
  words.forEach((word, index) => {
    if (matchedMask & (1 << index)) return;
    if (word.kind === 'specific') specificCount += 1;
    if (word.kind === 'type') typeCount += 1;
    cost += costs[word.kind];
  });
  return { specificCount, typeCount, cost };
}

/** A query such as "صيدلية" asks for the nearest of a type, whatever the rest of its name. */
export function isTypeQuery(query) {
  return query.words.length === 1 && query.words[0].kind === 'type';
}

function calculateNameCost(query, name, matchedMask) {
  const isFirstWordMatched = (matchedMask & 1) === 1;
  if (isTypeQuery(query) && isFirstWordMatched) return 0;
  const { cost, specificCount } = measureUnmatchedWords(
    name.words,
    matchedMask,
    COSTS.unmatchedNameWord,
  );
  const baseCost = specificCount > 0 ? COSTS.longerName : COSTS.rewordedName;
  return baseCost + Math.min(cost, COSTS.maxUnmatchedNameWords);
}

/** Ranks the names that only complete the last word of `query` by the letters that they add. */
function calculateAlignmentCost(query, name, alignment) {
  const isCompletion = name.words.length === query.words.length && name.key.startsWith(query.key);
  if (!isCompletion) return alignment.cost;
  return Math.min(alignment.cost, (name.key.length - query.key.length) * COSTS.untypedLetter);
}

/** Compares `query` with one indexed name. `cost` ranks it; the other fields say what differs. */
export function matchName(query, name) {
  if (name.key === query.key || name.synonymKey === query.synonymKey) {
    const cost = name.key === query.key ? 0 : COSTS.synonym;
    return {
      name,
      cost,
      spellingCost: cost,
      missingWordCount: 0,
      isTypeMissing: false,
      isPrefix: false,
    };
  }
  const alignment = alignWords(query, name.tokens);
  const unmatched = measureUnmatchedWords(
    query.words,
    alignment.queryMask,
    COSTS.unmatchedQueryWord,
  );
  return {
    name,
    cost:
      calculateAlignmentCost(query, name, alignment) +
      unmatched.cost +
      calculateNameCost(query, name, alignment.nameMask),
    spellingCost: alignment.cost,
    missingWordCount: unmatched.specificCount,
    isTypeMissing: unmatched.typeCount > 0,
    isPrefix: alignment.isPrefix,
  };
}

/**
 * Returns the UTF-16 ranges of `text` that match `query`. They cover whole words, since a change
 * of style inside an Arabic word can break the joins between its letters.
 */
export function findMatchRanges(query, text) {
  const words = splitWords(text);
  const wordRanges = findWordRanges(text);
  const { nameMask } = alignWords(query, listNameTokens(words));
  const isMatched = words.map((_, index) => Boolean(nameMask & (1 << index)));
  const ranges = [];
  wordRanges.forEach((range, index) => {
    if (!isMatched[index]) return;
    if (isMatched[index - 1]) ranges.at(-1).end = range.end;
    else ranges.push(range);
  });
  return ranges;
}
