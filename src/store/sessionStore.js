import { createPersistedStore } from './persistedStore';

export const useSessionStore = createPersistedStore(
  {
    token: null,
    /** @type {import('../api/schema').User | null} */
    user: null,
    /** @type {'blocked' | 'deletion_requested' | null} Why the server disabled the account. */
    restriction: null,
  },
  {
    name: 'session',
    adapterName: 'secureStorage',
    partialize: ({ token, user }) => ({ token, user }),
  },
);

export const useCurrentUser = () => useSessionStore((state) => state.user);

export const getCurrentUser = () => useSessionStore.getState().user;

export function setCurrentUser(user) {
  useSessionStore.setState({ user });
}

export function startSession({ token, user }) {
  useSessionStore.setState({ token, user, restriction: null });
}

export function endSession(restriction = null) {
  useSessionStore.setState({ token: null, user: null, restriction });
}

/** Calls `listener` when the user signs out or switches account type. */
export function onSessionReset(listener) {
  useSessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && (user?.id !== previousUser.id || user.role !== previousUser.role))
      listener();
  });
}

const sessionScopedStores = [];

/** Returns `store` to its initial state on every session reset, so it keeps nothing of that user. */
export function resetWithSession(store) {
  sessionScopedStores.push(store);
}

export function resetSessionScopedStores() {
  for (const store of sessionScopedStores) store.setState(store.getInitialState(), true);
}

onSessionReset(resetSessionScopedStores);
