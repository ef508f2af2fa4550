import { extractDigits } from './digits';

const REFERENCE_NUMBER_PATTERN = /^\d{1,12}$/;

/** Returns the trip reference number in typed or pasted `text`, or null when it holds none. */
export function parseReferenceNumber(text) {
  const digits = extractDigits(text);
  return REFERENCE_NUMBER_PATTERN.test(digits) ? digits : null;
}
