import { extractDigits, normalizeDigits } from './digits';

export const OTP_LENGTH = 6;

const OTP_PATTERN = new RegExp(`\\b\\d{${OTP_LENGTH}}\\b`);
// Unlike a plain space, it keeps digit groups in left-to-right order inside right-to-left text.
const NO_BREAK_SPACE = '\u00A0';

/** Formats a partial or complete local number as `010 1234 5678`. */
export function formatPhoneInput(phone) {
  return [phone.slice(0, 3), phone.slice(3, 7), phone.slice(7)]
    .filter(Boolean)
    .join(NO_BREAK_SPACE);
}

/**
 * Returns the code after the input changed from `previousCode` to `text`. A pasted code replaces
 * the typed digits, also when the rest of its message is pasted with it.
 */
export function parseOtpInput(text, previousCode) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = OTP_PATTERN.exec(normalizeDigits(insertedText))?.[0];
  return pastedCode ?? extractDigits(text).slice(0, OTP_LENGTH);
}
