import { groupBy } from '../collections.js';
import { getBoundsCenter } from './featureGeometry.js';
import { createSynonymKey, splitWords } from './tokenizer.js';
import { CATEGORY_WORDS, findLeadingTypeWord } from './vocabulary.js';

const MIN_SEPARATED_WORD_LENGTH = 3;

/** Restores the space in "مسجدالنور", unless the word is a name or the start of one. */
function separateTypeWord(namesByTerm, { text }) {
  const typeWord = findLeadingTypeWord(text) ?? '';
  const parts = [typeWord, text.slice(typeWord.length)];
  const isJoined =
    parts.every((part) => part.length >= MIN_SEPARATED_WORD_LENGTH) &&
    namesByTerm.atPrefix(text).size === 0;
  return isJoined ? parts.join(' ') : text;
}

/** Splits `text` into words, without the house number of "15 شارع فؤاد": a map has none. */
export function parseQuery(namesByTerm, text) {
  const spellings = splitWords(text).map((word) => separateTypeWord(namesByTerm, word));
  const words = splitWords(spellings.join(' '));
  const hasHouseNumber = words.length > 2 && words[0].isNumber && words[1].kind === 'type';
  return hasHouseNumber ? words.slice(1) : words;
}

/**
 * Creates a function that lists the ways to read a query as a name and an area, in either order:
 * "صيدلية في سموحة" gives the `nameWords` of "صيدلية" and the `areaCenter` of سموحة.
 */
export function createAreaQualifierParser(areas) {
  const areasByKey = groupBy(areas, (area) => createSynonymKey(splitWords(area.name)));

  function matchArea(otherWords, areaWords) {
    const nameWords = otherWords.filter((word) => word.kind !== 'filler');
    // "شارع سموحة" names one street, and does not ask for all the streets of the area.
    if (nameWords.every((word) => word.canonicalStem === CATEGORY_WORDS.street)) return [];
    const matchedAreas = areasByKey.get(createSynonymKey(areaWords)) ?? [];
    return matchedAreas.map((area) => ({ nameWords, areaCenter: getBoundsCenter(area.bounds) }));
  }

  return function parseAreaQualifiers(words) {
    return words.slice(1).flatMap((_, index) => {
      const head = words.slice(0, index + 1);
      const tail = words.slice(index + 1);
      return [...matchArea(head, tail), ...matchArea(tail, head)];
    });
  };
}
