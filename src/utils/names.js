// A first name such as "Abd Allah" or "Abu Bakr" is written as two words.
const FIRST_NAME_PATTERN = /^(?:(?:عبد|[أا]بو|[أا]م)\s+)?\S+(?:\s+(?:الله|الدين)(?=\s|$))?/;

const HEH = String.fromCodePoint(0x0647);
const TATWEEL = String.fromCodePoint(0x0640);

/** The server refuses a name or plate that does not match. */
export const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

export function getFirstName(fullName) {
  return FIRST_NAME_PATTERN.exec(fullName.trim())[0];
}

/** An isolated heh looks like the Arabic-Indic digit five, so it gets a tatweel. */
export function getInitial(name) {
  const [initial] = LETTER_OR_DIGIT_PATTERN.exec(name);
  return initial === HEH ? HEH + TATWEEL : initial.toUpperCase();
}
