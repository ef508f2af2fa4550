import { appendToGroup } from './collections.js';
import { COSTS } from './rankingCosts.js';
import { createNameKey, createSynonymKey, listTokens } from './tokenizer.js';
import { getSynonyms } from './vocabulary.js';

/**
 * @typedef {object} Query
 * @property {string} key
 * @property {string} synonymKey
 * @property {import('./tokenizer.js').Word[]} words
 * @property {Map<string, { wordMask: number, cost: number }[]>} readingsByTerm For each term of
 *   the index, the query words that can stand for it.
 * @property {{ wordMask: number, names: object[] }[]} postings The names under those terms.
 */

const MIN_TYPO_TERM_LENGTH = 3;
const MIN_TYPO_PAIR_LENGTH = 5;

/** Levenshtein distance counts a swap of adjacent letters as two edits; a typist makes it as one. */
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function allowsTypo({ term, isPair }, wordCount) {
  if (/^\d/.test(term)) return false;
  if (isPair) return term.length >= MIN_TYPO_PAIR_LENGTH;
  // Other words confirm what a short word was meant to be.
  return term.length >= (wordCount > 1 ? MIN_TYPO_TERM_LENGTH - 1 : MIN_TYPO_TERM_LENGTH);
}

/** Returns `{ cost, names }` for each term of `nameIndex` that `token` can stand for. */
function expandToken(nameIndex, token, wordCount) {
  const expansions = new Map();
  const addTerm = (term, cost, names = nameIndex.get(term)) => {
    if (names && !expansions.has(term)) expansions.set(term, { cost, names });
  };

  addTerm(token.term, 0);
  for (const synonym of getSynonyms(token.term)) addTerm(synonym, COSTS.synonym);
  const coversLastWord = token.wordMask >> (wordCount - 1) === 1;
  if (coversLastWord) {
    for (const [term, names] of nameIndex.atPrefix(token.term)) addTerm(term, COSTS.prefix, names);
  }
  if (allowsTypo(token, wordCount)) {
    for (const [term, [names]] of nameIndex.fuzzyGet(token.term, 1))
      addTerm(term, COSTS.typo, names);
    for (const term of listTranspositions(token.term)) addTerm(term, COSTS.typo);
  }
  return expansions;
}

/** @returns {Query} */
export function expandQuery(nameIndex, words) {
  const readingsByTerm = new Map();
  const postings = [];
  for (const token of listTokens(words)) {
    for (const [term, { cost, names }] of expandToken(nameIndex, token, words.length)) {
      appendToGroup(readingsByTerm, term, { wordMask: token.wordMask, cost });
      postings.push({ wordMask: token.wordMask, names });
    }
  }
  return {
    key: createNameKey(words),
    synonymKey: createSynonymKey(words),
    words,
    readingsByTerm,
    postings,
  };
}
