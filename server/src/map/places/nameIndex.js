import Flatbush from 'flatbush';
import SearchableMap from 'minisearch/SearchableMap';
import { appendToGroup } from '../collections.js';
import { createNameKey, createSynonymKey, listNameTokens } from './tokenizer.js';
import { CATEGORY_WORDS } from './vocabulary.js';

/**
 * One searchable text, shared by all the features that have it.
 *
 * @typedef {object} IndexedName
 * @property {string} text
 * @property {boolean} isAlias
 * @property {string} key
 * @property {string} synonymKey
 * @property {import('./tokenizer.js').Word[]} words
 * @property {import('./tokenizer.js').Token[]} tokens
 * @property {import('./collectFeatures.js').Feature[]} features
 */

function createIndexedName({ text, words, isAlias, features }) {
  const key = createNameKey(words);
  const synonymKey = createSynonymKey(words);
  return { text, isAlias, key, synonymKey, words, tokens: listNameTokens(words), features };
}

function collectNames(features, getWords) {
  const featuresByName = new Map();
  const featuresByAlias = new Map();
  for (const feature of features) {
    appendToGroup(featuresByName, feature.name, feature);
    for (const alias of feature.aliases) appendToGroup(featuresByAlias, alias, feature);
    const categoryWord = CATEGORY_WORDS[feature.category];
    if (categoryWord && getWords(feature.name)[0]?.kind !== 'type') {
      appendToGroup(featuresByName, `${categoryWord} ${feature.name}`, feature);
    }
  }
  const createNames = (featuresByText, isAlias) =>
    Array.from(featuresByText, ([text, namesakes]) =>
      createIndexedName({ text, words: getWords(text), isAlias, features: namesakes }),
    );
  return [...createNames(featuresByName, false), ...createNames(featuresByAlias, true)];
}

function indexTerms(names) {
  const namesByTerm = new Map();
  for (const name of names) {
    for (const { term } of name.tokens) appendToGroup(namesByTerm, term, name);
  }
  return SearchableMap.from(namesByTerm);
}

function createNearbyNameFinder(names) {
  const namesByBoxIndex = names.flatMap((name) => name.features.map(() => name));
  // Flatbush rejects an empty index.
  if (namesByBoxIndex.length === 0) return () => [];

  const tree = new Flatbush(namesByBoxIndex.length);
  for (const name of names) {
    for (const { bounds } of name.features)
      tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  tree.finish();
  return ({ lat, lng }, count) =>
    tree.neighbors(lng, lat, count).map((index) => namesByBoxIndex[index]);
}

/**
 * @returns {{
 *   namesByTerm: SearchableMap<IndexedName[]>,
 *   findNearbyNames: (point: { lat: number, lng: number }, count: number) => IndexedName[],
 * }} `namesByTerm` is the inverted index: a radix tree with exact, prefix and fuzzy lookup.
 */
export function createNameIndex(features, getWords) {
  const names = collectNames(features, getWords);
  const primaryNames = names.filter((name) => !name.isAlias);
  return { namesByTerm: indexTerms(names), findNearbyNames: createNearbyNameFinder(primaryNames) };
}
