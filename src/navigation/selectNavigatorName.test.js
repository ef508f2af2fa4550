import { buildAdmin, buildCustomer, buildDriver } from '../../test/fixtures';
import { selectNavigatorName } from './selectNavigatorName';

const DEFAULT_STATE = {
  user: null,
  restriction: null,
  deviceConsentVersion: 1,
  policyVersion: 1,
  hasTrip: false,
};

it.each([
  ['consent', 'a fresh offline install', { deviceConsentVersion: 0, policyVersion: undefined }],
  ['signIn', 'an accepted policy', {}],
  ['consent', 'a new policy', { policyVersion: 2 }],
  ['consent', 'a new policy while signed in', { user: buildCustomer(), policyVersion: 2 }],
  ['driver', 'a new policy on a trip', { user: buildDriver(), policyVersion: 2, hasTrip: true }],
  ['restriction', 'a blocked account', { restriction: 'blocked', policyVersion: 2 }],
  ['profileSetup', 'a user with no name', { user: buildCustomer({ name: null }) }],
  ['profileSetup', 'a driver with no plate', { user: buildDriver({ plate: null }) }],
  ['admin', 'an administrator', { user: buildAdmin() }],
])('selects %s for %s', (expectedName, _description, state) => {
  expect(selectNavigatorName({ ...DEFAULT_STATE, ...state })).toBe(expectedName);
});
