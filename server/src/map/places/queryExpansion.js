import { appendToGroup } from '../collections.js';
import { COSTS } from './rankingCosts.js';
import { createNameKey, createSynonymKey, listQueryTokens } from './tokenizer.js';
import { getSynonyms } from './vocabulary.js';

/**
 * @typedef {object} Query
 * @property {string} key
 * @property {string} synonymKey
 * @property {import('./tokenizer.js').Word[]} words
 * @property {Map<string, { wordMask: number, cost: number, isPrefix: boolean }[]>} wordMatchesByTerm
 *   For each term of the index, the query words that match it.
 * @property {{ wordMask: number, isPrefix: boolean, names: object[] }[]} postings The names under
 *   each of those terms.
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

function allowsTypo({ term, wordMask, form }, words) {
  const coveredWords = words.filter((_, index) => wordMask & (1 << index));
  if (coveredWords.some((word) => word.isNumber || word.text.length === 1)) return false;
  if (form === 'pair') return term.length >= MIN_TYPO_PAIR_LENGTH;
  // Other words confirm what a short word was meant to be.
  return term.length >= MIN_TYPO_TERM_LENGTH || words.length > 1;
}

/** Returns `{ cost, names }` for each term of `namesByTerm` that `token` matches. */
function expandToken(namesByTerm, token, words) {
  const expansions = new Map();
  const addTerm = (term, cost, names = namesByTerm.get(term)) => {
    if (names && !expansions.has(term)) expansions.set(term, { cost, names });
  };

  addTerm(token.term, 0);
  for (const synonym of getSynonyms(token.term)) addTerm(synonym, COSTS.synonym);
  const coversLastWord = token.wordMask >> (words.length - 1) === 1;
  if (coversLastWord) {
    const cost = token.form === 'stem' ? COSTS.prefixWithoutArticle : COSTS.prefix;
    for (const [term, names] of namesByTerm.atPrefix(token.term)) addTerm(term, cost, names);
  }
  if (allowsTypo(token, words)) {
    const similarTerms = [
      ...namesByTerm.fuzzyGet(token.term, 1).keys(),
      ...listTranspositions(token.term),
    ];
    for (const term of similarTerms) addTerm(term, COSTS.typo);
  }
  return expansions;
}

/** @returns {Query} */
export function expandQuery(namesByTerm, words) {
  const wordMatchesByTerm = new Map();
  const postings = [];
  for (const token of listQueryTokens(words)) {
    for (const [term, { cost, names }] of expandToken(namesByTerm, token, words)) {
      const isPrefix = cost === COSTS.prefix || cost === COSTS.prefixWithoutArticle;
      appendToGroup(wordMatchesByTerm, term, { wordMask: token.wordMask, cost, isPrefix });
      postings.push({ wordMask: token.wordMask, isPrefix, names });
    }
  }
  return {
    key: createNameKey(words),
    synonymKey: createSynonymKey(words),
    words,
    wordMatchesByTerm,
    postings,
  };
}
