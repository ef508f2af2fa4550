import { createPersistedStore } from './persistedStore';

/** The policy version accepted on this phone. Signing in records it on the account. */
export const useConsentStore = createPersistedStore({ consentVersion: 0 }, { name: 'consent' });
