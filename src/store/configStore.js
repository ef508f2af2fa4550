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

/** Null until the configuration has loaded and an administrator has set the number. */
export const useSupportNumber = () =>
  useConfigStore((state) => state.config?.supportNumber ?? null);
