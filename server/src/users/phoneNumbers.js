import { normalizeArabic } from '../text/normalizeArabic.js';

const PHONE_SEPARATORS = /[\s().\p{Pd}]/gu;
// +20, 0020 or a bare 20, with the trunk zero that people often leave after it.
const COUNTRY_PREFIX_PATTERN = /^(?:\+20|0020(?=0?1)|20(?=0?1[0-9]{9}))0?/;
const MOBILE_NUMBER_PATTERN = /^(?:\+2)?(01[0125][0-9]{8})$/;

/** Converts `01XXXXXXXXX` to `+201XXXXXXXXX`. */
export function convertToE164(localPhone) {
  return `+2${localPhone}`;
}

export function convertToLocalPhone(e164Phone) {
  return e164Phone.slice('+2'.length);
}

/**
 * Converts a whole or partial phone number, as typed, to a substring of its E.164 form. Returns
 * undefined when `text` is not a number.
 */
export function parsePhoneFragment(text) {
  const fragment = normalizeArabic(text).replace(PHONE_SEPARATORS, '');
  return /^\+?[0-9]+$/.test(fragment) ? fragment.replace(COUNTRY_PREFIX_PATTERN, '+20') : undefined;
}

/** Converts a typed number to E.164. Returns undefined unless it is an Egyptian mobile number. */
export function parsePhone(text) {
  const match = parsePhoneFragment(text)?.match(MOBILE_NUMBER_PATTERN);
  return match ? convertToE164(match[1]) : undefined;
}
