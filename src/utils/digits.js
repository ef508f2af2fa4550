const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts Arabic-Indic and Persian digits to 0-9. Both ranges start at a multiple of 16. */
export function normalizeDigits(text) {
  return text.replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns only the digits of typed or pasted `text`, as 0-9. */
export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}
