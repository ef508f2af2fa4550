import { createPersistedStore } from './persistedStore';

/** Persisted, so that the support numbers and the service area are known offline. */
export const useConfigStore = createPersistedStore(
  {
    /** @type {import('../api/schema').Config | null} */
    config: null,
  },
  { name: 'config' },
);

/** Null only until the first launch has reached the server. */
export const useConfig = () => useConfigStore((state) => state.config);
