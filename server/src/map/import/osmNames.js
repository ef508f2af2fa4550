// In order of preference.
const NAME_KEYS = [
  'name:ar',
  'name',
  'name:arz',
  'name:en',
  ...['official_name', 'loc_name', 'short_name', 'alt_name', 'old_name'].flatMap((key) => [
    `${key}:ar`,
    key,
    `${key}:en`,
  ]),
  'int_name',
];

const ARABIC_LETTER = /\p{Script=Arabic}/u;

/**
 * Returns the preferred name in OpenStreetMap tags, Arabic where one exists, and the other names.
 *
 * @returns {{ name?: string, aliases?: string[] }}
 */
export function extractNames(tags) {
  const values = NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  const names = values.map(collapseWhitespace).filter(Boolean);
  if (names.length === 0) return {};
  return createNameProperties(names.find((name) => ARABIC_LETTER.test(name)) ?? names[0], names);
}

/** Returns `{ name, aliases? }` without blank or repeated aliases. */
export function createNameProperties(preferredName, otherNames) {
  const [name, ...aliases] = new Set(
    [preferredName, ...otherNames].map(collapseWhitespace).filter(Boolean),
  );
  return aliases.length > 0 ? { name, aliases } : { name };
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
