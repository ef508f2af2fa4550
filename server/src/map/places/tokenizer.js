import { normalizeArabic } from '../../text/normalizeArabic.js';
import { memoize } from '../collections.js';
import { getSynonyms, getWordKind } from './vocabulary.js';

/**
 * @typedef {object} Word
 * @property {string} text The normalized spelling.
 * @property {string} stem `text` without the definite article.
 * @property {string} canonicalStem Equal for synonyms.
 * @property {'type' | 'filler' | 'specific'} kind
 * @property {boolean} isNumber
 */

/** Sets of words are bit masks, so a text is cut to fewer words than an integer has bits. */
const MAX_WORD_COUNT = 16;

// Letters and digits are separate words, so "ش45" equals "ش 45".
const WORD_PATTERN = /\p{L}[\p{L}\p{M}\p{Cf}'’]*|\p{Nd}+/gu;
const APOSTROPHES = /['’]/g;
const ARABIC_ARTICLE = /^ال(?=..)/;
const LATIN_ARTICLE = /^[ae]l$/;

export function hasArabicLetter(text) {
  return /[ء-ي]/.test(text);
}

/** @returns {Word} */
function parseWord(spelling) {
  const text = normalizeArabic(spelling).replace(APOSTROPHES, '');
  const stem = text.replace(ARABIC_ARTICLE, '');
  const [canonicalStem] = getSynonyms(stem);
  return { text, stem, canonicalStem, kind: getWordKind(stem), isNumber: /^\d/.test(text) };
}

function isSearchable(word) {
  return word.text !== '' && !LATIN_ARTICLE.test(word.text);
}

function parseWords(text, parse) {
  const spellings = text.match(WORD_PATTERN) ?? [];
  return spellings.map(parse).filter(isSearchable).slice(0, MAX_WORD_COUNT);
}

/** @returns {Word[]} */
export function splitWords(text) {
  return parseWords(text, parseWord);
}

/** Returns a `splitWords` with an unbounded cache: for the names of a map, never for queries. */
export function createCachedWordSplitter() {
  const parseWordOnce = memoize(parseWord);
  return memoize((text) => parseWords(text, parseWordOnce));
}

/** Returns the UTF-16 range of each word of `splitWords(text)`, at the same index. */
export function findWordRanges(text) {
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([spelling]) => isSearchable(parseWord(spelling)))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** Returns a key that is equal for names that differ only in spelling variants and spaces. */
export function createNameKey(words) {
  // The space after a number keeps "4/5" apart from "45".
  return words.map((word) => (word.isNumber ? `${word.text} ` : word.text)).join('');
}

/** Like `createNameKey`, and also equal for names that differ in articles and synonyms. */
export function createSynonymKey(words) {
  return words.map((word) => word.canonicalStem).join('');
}

/**
 * @typedef {object} Token
 * @property {string} term
 * @property {number} wordMask Bit `i` is set when the term covers word `i`.
 * @property {'word' | 'stem' | 'pair'} form
 */

// Joining adjacent words makes "عبد الناصر" and "عبدالناصر" share a term.
function listTokens(words, isJoinable) {
  const tokens = [];
  words.forEach((word, index) => {
    tokens.push({ term: word.text, wordMask: 1 << index, form: 'word' });
    if (word.stem !== word.text)
      tokens.push({ term: word.stem, wordMask: 1 << index, form: 'stem' });
    const nextWord = words[index + 1];
    if (nextWord && isJoinable(word) && isJoinable(nextWord)) {
      tokens.push({ term: word.stem + nextWord.text, wordMask: 0b11 << index, form: 'pair' });
    }
  });
  return tokens;
}

/** @returns {Token[]} */
export function listQueryTokens(words) {
  return listTokens(words, (word) => !word.isNumber);
}

/**
 * Pairs with a type word would double the index, so `parseQuery` splits those instead.
 *
 * @returns {Token[]}
 */
export function listNameTokens(words) {
  return listTokens(words, (word) => !word.isNumber && word.kind !== 'type');
}
