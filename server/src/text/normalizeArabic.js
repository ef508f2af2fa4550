// Combining marks, format characters such as direction marks, and the tatweel.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640]/gu;

const LETTER_VARIANTS = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  // Persian keyboards, and the Egyptian spelling of foreign sounds.
  ی: 'ي',
  ک: 'ك',
  ھ: 'ه',
  پ: 'ب',
  چ: 'ج',
  گ: 'ج',
  ڤ: 'ف',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

// The Arabic-Indic and the Persian zero are both at a code point that is a multiple of 16.
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Folds the spellings of one text into one form, for comparison and never for display:
 * `' مَحَطّة  الإبراهيمية ٤٥ '` becomes `'محطه الابراهيميه 45'`. Punctuation is kept.
 */
export function normalizeArabic(text) {
  // NFKD expands presentation forms and splits the hamza off its carrier, as a combining mark.
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
