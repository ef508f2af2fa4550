// A first name such as "Abd Allah" or "Abu Bakr" is written as two words.
const FIRST_NAME_PATTERN = /^(?:(?:عبد|[أا]بو|[أا]م)\s+)?\S+(?:\s+(?:الله|الدين)(?=\s|$))?/;

export function getFirstName(fullName) {
  return FIRST_NAME_PATTERN.exec(fullName.trim())[0];
}
