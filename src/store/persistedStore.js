import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { logError } from '../utils/logError';

const persistedStores = [];
let storageAdapters;

/**
 * Creates a store that survives a restart. A release that changes the shape of `initialState`
 * raises `version` and passes zustand's `migrate`.
 *
 * @param {object} initialState
 * @param {{ name: string, adapterName?: 'storage' | 'secureStorage' }} options Also takes the
 *   options of zustand's `persist`.
 */
export function createPersistedStore(initialState, { adapterName = 'storage', ...persistOptions }) {
  const store = create(
    persist(() => initialState, {
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storageAdapters[adapterName].getItem(key),
        setItem: (key, value) =>
          storageAdapters[adapterName]
            .setItem(key, value)
            .catch((error) => logError(`Saving ${key}`, error)),
      })),
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(`Loading ${persistOptions.name}`, error);
      },
      ...persistOptions,
    }),
  );
  persistedStores.push(store);
  return store;
}

/** Loads every persisted store from the device's storage adapters. */
export async function hydrateStores({ storage, secureStorage }) {
  storageAdapters = { storage, secureStorage };
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
