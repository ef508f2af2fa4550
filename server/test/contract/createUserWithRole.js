import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const FIXTURES_BY_ROLE = { customer: createCustomer, driver: createDriver, admin: createAdmin };

export const ROLES = Object.keys(FIXTURES_BY_ROLE);

export function createUserWithRole(server, role) {
  return FIXTURES_BY_ROLE[role](server);
}
