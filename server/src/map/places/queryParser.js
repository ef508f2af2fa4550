import { groupBy } from './collections.js';
import { getBoundsCenter } from './featureGeometry.js';
import { createSynonymKey, splitWords } from './tokenizer.js';

/** Splits `text` into words, without the house number of "15 شارع فؤاد": a map has none. */
export function parseQuery(text) {
  const words = splitWords(text);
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
    if (nameWords.length === 0) return [];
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
