import { isProfileComplete } from '../utils/profile';

const FIRST_POLICY_VERSION = 1;

/**
 * @param {object} state
 * @param {import('../api/schema').User | null} state.user
 * @param {string | null} state.restriction
 * @param {number} state.deviceConsentVersion Applies until a user signs in.
 * @param {number} [state.policyVersion] Undefined until the first launch has reached the server.
 * @param {boolean} state.hasTrip A new policy version waits until the trip is off the screen.
 */
export function selectNavigatorName({
  user,
  restriction,
  deviceConsentVersion,
  policyVersion = FIRST_POLICY_VERSION,
  hasTrip,
}) {
  if (restriction) return 'restriction';
  const consentVersion = user ? user.consentVersion : deviceConsentVersion;
  if (consentVersion < policyVersion && !hasTrip) return 'consent';
  if (!user) return 'signIn';
  return isProfileComplete(user) ? user.role : 'profileSetup';
}
