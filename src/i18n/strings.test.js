import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EGYPTIAN_ARABIC, i18n, STANDARD_ARABIC } from '.';

const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];
const PLURAL_SUFFIX_PATTERN = new RegExp(`_(${PLURAL_FORMS.join('|')})$`);

function flattenKeys(strings, prefix) {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : flattenKeys(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return Object.entries(i18n.store.data[language]).flatMap(([namespace, strings]) =>
    flattenKeys(strings, `${namespace}:`),
  );
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

const source = readdirSync('src', { recursive: true })
  .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
  .map((path) => readFileSync(join('src', path), 'utf8'))
  .join('\n');
const namespacePattern = Object.keys(i18n.store.data[EGYPTIAN_ARABIC]).join('|');
const findMatches = (pattern) =>
  [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);

const literalKeys = findMatches(`'((?:${namespacePattern}):[\\w.]+)'`);
const templatePrefixes = findMatches(`\`((?:${namespacePattern}):[\\w.]*)\\$\\{`);
const socketEventNames = findMatches(String.raw`socket\.on\('([\w:]+)'`);
const definedKeys = listKeys(EGYPTIAN_ARABIC);
const baseKeys = definedKeys.map(removePluralSuffix);

it('defines every string that the source uses', () => {
  const missingKeys = literalKeys.filter(
    (key) => !baseKeys.includes(key) && !socketEventNames.includes(key),
  );

  expect(missingKeys).toEqual([]);
});

it('has no unused string', () => {
  const unusedKeys = baseKeys.filter(
    (key) =>
      !literalKeys.includes(key) && !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

it('has all six plural forms of every count', () => {
  const missingKeys = definedKeys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap((key) => PLURAL_FORMS.map((form) => `${removePluralSuffix(key)}_${form}`))
    .filter((key) => !definedKeys.includes(key));

  expect(missingKeys).toEqual([]);
});

it('overrides only defined strings in Standard Arabic', () => {
  expect(listKeys(STANDARD_ARABIC).filter((key) => !definedKeys.includes(key))).toEqual([]);
});

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [3, '3 دقايق'],
  [11, '11 دقيقة'],
])('selects the plural form for %i', (count, expected) => {
  expect(i18n.t('common:minutes', { count })).toBe(expected);
});
