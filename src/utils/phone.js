import { extractDigits } from './digits';

// An optional country code (20 or 0020) and trunk zero, ahead of a mobile number's leading 1.
const PREFIX_PATTERN = /^(?:(?:00)?20)?0?(?=1)/;

/** Converts E.164, or a number as people type or paste it, to `01XXXXXXXXX`. Does not validate. */
export function convertToLocalPhone(text) {
  return extractDigits(text).replace(PREFIX_PATTERN, '0');
}
