import { fetchConfig, fetchCurrentUser } from '../api/accountApi';
import { configureHttpSession } from '../api/httpClient';
import { socket } from '../api/socketClient';
import { EGYPTIAN_ARABIC, i18n, STANDARD_ARABIC } from '../i18n';
import { useConfigStore } from '../store/configStore';
import {
  endSession,
  getCurrentUser,
  onSessionReset,
  resetSessionScopedStores,
  setCurrentUser,
  useSessionStore,
} from '../store/sessionStore';
import { clearSavedPhone } from '../store/signInStore';
import { showToast } from '../store/toastStore';
import { queryClient } from './queryClient';
import { registerRefresh } from './synchronizationService';

/** @param {'unauthorized' | 'blocked' | 'deletion_requested'} code */
export function handleSessionError(code) {
  // This user can no longer open Settings to clear the number.
  if (code === 'deletion_requested' && getCurrentUser()) clearSavedPhone();

  if (code !== 'unauthorized') {
    endSession(code);
  } else if (getCurrentUser()) {
    endSession();
    showToast(i18n.t('errors:unauthorized'), 'error');
  }
}

export async function refreshConfig() {
  const config = await fetchConfig();
  useConfigStore.setState({ config });
  return config;
}

export async function refreshCurrentUser() {
  const userAtRequest = getCurrentUser();
  if (!userAtRequest) return;
  const user = await fetchCurrentUser();
  // A command's reply or an event that arrived meanwhile is newer than this reply.
  if (getCurrentUser() === userAtRequest) setCurrentUser(user);
}

function refreshQueries() {
  return queryClient.invalidateQueries({}, { cancelRefetch: false });
}

function applyLanguageOfRole() {
  const language = getCurrentUser()?.role === 'admin' ? STANDARD_ARABIC : EGYPTIAN_ARABIC;
  if (i18n.language !== language) i18n.changeLanguage(language);
}

export function startSessionService() {
  // The session is in secure storage, which can become unreadable while the other stores remain.
  if (!getCurrentUser()) resetSessionScopedStores();

  configureHttpSession({
    getToken: () => useSessionStore.getState().token,
    onSessionError: handleSessionError,
  });
  socket.on('user:updated', setCurrentUser);
  onSessionReset(() => queryClient.clear());
  registerRefresh(refreshConfig);
  registerRefresh(refreshCurrentUser);
  registerRefresh(refreshQueries);
  useSessionStore.subscribe(applyLanguageOfRole);
  applyLanguageOfRole();
}
