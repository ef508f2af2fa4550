import { normalizeDigits } from './digits';

// The Latin comma, the Arabic comma and the Arabic decimal separator.
const DECIMAL_MARK_PATTERN = /[,\u060C\u066B]/g;
// Pasted text carries these invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Parses an unsigned number as people type it, or returns null. `decimalCount` counts the typed
 * decimals, zeros included, so that a caller can refuse `1,000` rather than read it as 1.
 *
 * @returns {{ value: number, decimalCount: number } | null}
 */
export function parseDecimal(text) {
  const normalizedText = normalizeDigits(text)
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(DECIMAL_MARK_PATTERN, '.')
    .trim();
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;

  const [, decimals = ''] = normalizedText.split('.');
  return { value: Number(normalizedText), decimalCount: decimals.length };
}
