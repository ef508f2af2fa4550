import { logOut, requestDeletion, updateCurrentUser } from '../api/accountApi';
import { useConfigStore } from '../store/configStore';
import { useConsentStore } from '../store/consentStore';
import { endSession, getCurrentUser, setCurrentUser, useSessionStore } from '../store/sessionStore';
import { logError } from '../utils/logError';
import { handleSessionError, refreshConfig } from './sessionService';

/** @param {import('../api/schema').ProfileUpdate} changes */
export async function updateProfile(changes) {
  setCurrentUser(await updateCurrentUser(changes));
}

/** Records consent to the current policy version on the phone, and on the account if signed in. */
export async function acceptPolicy() {
  const { policyVersion } = useConfigStore.getState().config ?? (await refreshConfig());
  if (getCurrentUser()) await updateProfile({ consentVersion: policyVersion });
  useConsentStore.setState({ consentVersion: policyVersion });
}

/** Does not wait for the server, so it works offline. The next sign-in also revokes the token. */
export function signOut() {
  const { token } = useSessionStore.getState();
  endSession();
  logOut(token).catch((error) => logError('logOut', error));
}

export async function requestAccountDeletion() {
  await requestDeletion();
  handleSessionError('deletion_requested');
}
