import { normalizeArabic } from '../../text/normalizeArabic.js';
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
export function parseWord(spelling) {
  const text = normalizeArabic(spelling).replace(APOSTROPHES, '');
  const stem = text.replace(ARABIC_ARTICLE, '');
  const [canonicalStem] = getSynonyms(stem);
  return { text, stem, canonicalStem, kind: getWordKind(stem), isNumber: /^\d/.test(text) };
}

function isSearchable(word) {
  return word.text !== '' && !LATIN_ARTICLE.test(word.text);
}

/**
 * @param {string} text
 * @param {typeof parseWord} [parse] A memoized `parseWord`, for callers that split many texts.
 * @returns {Word[]}
 */
export function splitWords(text, parse = parseWord) {
  const spellings = text.match(WORD_PATTERN) ?? [];
  return spellings.map(parse).filter(isSearchable).slice(0, MAX_WORD_COUNT);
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
 * Lists the terms under which `words` are indexed or looked up: each word with and without its
 * article, and each adjacent pair joined, which makes "عبد الناصر" and "عبدالناصر" share a term.
 *
 * @returns {{ term: string, wordMask: number, isPair: boolean }[]} Bit `i` of `wordMask` is set
 *   when the term covers `words[i]`.
 */
export function listTokens(words) {
  const tokens = [];
  words.forEach((word, index) => {
    tokens.push({ term: word.stem, wordMask: 1 << index, isPair: false });
    if (word.text !== word.stem) {
      tokens.push({ term: word.text, wordMask: 1 << index, isPair: false });
    }
    const nextWord = words[index + 1];
    if (nextWord && !word.isNumber && !nextWord.isNumber) {
      tokens.push({ term: word.stem + nextWord.text, wordMask: 0b11 << index, isPair: true });
    }
  });
  return tokens;
}
