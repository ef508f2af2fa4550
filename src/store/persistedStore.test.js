import storageVersion1 from '../../test/storageVersion1.json';
import { useConfigStore } from './configStore';
import { useConsentStore } from './consentStore';
import { useCurrentTripStore } from './currentTripStore';
import { useDeviceSetupStore } from './deviceProblemStore';
import { useAvailabilityStore } from './dutyStore';
import { useOrderDraftStore } from './orderDraftStore';
import { hydrateStores } from './persistedStore';
import { useSessionStore } from './sessionStore';
import { useSignInStore } from './signInStore';

const STORE_BY_NAME = {
  availability: useAvailabilityStore,
  config: useConfigStore,
  consent: useConsentStore,
  currentTrip: useCurrentTripStore,
  deviceSetup: useDeviceSetupStore,
  orderDraft: useOrderDraftStore,
  session: useSessionStore,
  signIn: useSignInStore,
};

// Phones hold this data, so a store that changes shape gets a migration and the file stays as it is.
const ITEM_BY_NAME = { ...storageVersion1.storage, ...storageVersion1.secureStorage };

function createStorage(items) {
  return { getItem: async (name) => JSON.stringify(items[name] ?? null), setItem: async () => {} };
}

beforeAll(() =>
  hydrateStores({
    storage: createStorage(storageVersion1.storage),
    secureStorage: createStorage(storageVersion1.secureStorage),
  }),
);

describe.each(Object.entries(STORE_BY_NAME))('version 1 of the %s store', (name, store) => {
  const { state: storedState } = ITEM_BY_NAME[name];

  it('loads', () => {
    expect(store.getState()).toMatchObject(storedState);
  });

  it('leaves no field that the store does not define', () => {
    expect(Object.keys(store.getState())).toEqual(Object.keys(store.getInitialState()));
  });
});
