import SearchableMap from 'minisearch/SearchableMap';
import { appendToGroup, memoize } from './collections.js';
import { createNameKey, createSynonymKey, listTokens, parseWord, splitWords } from './tokenizer.js';
import { CATEGORY_WORDS } from './vocabulary.js';

/**
 * One searchable text, shared by all the features that have it as a name or an alias.
 *
 * @typedef {object} IndexedName
 * @property {string} text
 * @property {string} key
 * @property {string} synonymKey
 * @property {import('./tokenizer.js').Word[]} words
 * @property {ReturnType<typeof listTokens>} tokens
 * @property {import('./collectFeatures.js').Feature[]} features
 */

function collectNames(features) {
  const parseWordOnce = memoize(parseWord);
  const getWords = memoize((text) => splitWords(text, parseWordOnce));
  const featuresByText = new Map();
  for (const feature of features) {
    const texts = new Set([feature.name, ...feature.aliases]);
    const categoryWord = CATEGORY_WORDS[feature.category];
    if (categoryWord && getWords(feature.name)[0]?.kind !== 'type') {
      texts.add(`${categoryWord} ${feature.name}`);
    }
    for (const text of texts) appendToGroup(featuresByText, text, feature);
  }
  return Array.from(featuresByText, ([text, namesakes]) => {
    const words = getWords(text);
    return {
      text,
      key: createNameKey(words),
      synonymKey: createSynonymKey(words),
      words,
      tokens: listTokens(words),
      features: namesakes,
    };
  });
}

/**
 * Builds the inverted index: a radix tree with exact, prefix and fuzzy lookup.
 *
 * @returns {SearchableMap<IndexedName[]>} The names that contain each term.
 */
export function createNameIndex(features) {
  const namesByTerm = new Map();
  for (const name of collectNames(features)) {
    for (const { term } of name.tokens) appendToGroup(namesByTerm, term, name);
  }
  return SearchableMap.from(namesByTerm);
}
