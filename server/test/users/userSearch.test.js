import { beforeEach, expect, it } from 'vitest';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const CUSTOMER_NAME = 'فاطمة إبراهيم مصطفى';
const DRIVER_NAME = 'أحمد عبد الله';
const ADMIN_NAME = 'Hala Samir';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server, { name: ADMIN_NAME, localPhone: '01599999999' });
  await createCustomer(server, { name: CUSTOMER_NAME, localPhone: '01012345678' });
  await createDriver(server, { name: DRIVER_NAME, localPhone: '01177772001' });
});

async function searchNames(query) {
  const users = await readAllPages(admin.api, '/admin/users', { q: query });
  return users.map((user) => user.name);
}

it.each([
  ['فاطمه', CUSTOMER_NAME],
  ['ابراه', CUSTOMER_NAME],
  ['مصطفي  فاطمة', CUSTOMER_NAME],
  ['اَحْمـد', DRIVER_NAME],
  ['عبدالله', DRIVER_NAME],
  ['hALA', ADMIN_NAME],
  ['01012345678', CUSTOMER_NAME],
  ['٠١٠١٢٣', CUSTOMER_NAME],
  ['+20 10 1234', CUSTOMER_NAME],
  ['2001', DRIVER_NAME],
])('finds one user for %s', async (query, expectedName) => {
  expect(await searchNames(query)).toEqual([expectedName]);
});

it.each(['%', '_', '\\', "' OR 1=1 --"])('treats %s as literal text', async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

it('lists every user for a blank query', async () => {
  expect(await searchNames(' ')).toHaveLength(3);
});

it('pages newest first, without gaps among users created at the same instant', async () => {
  await server.context.database.queryRows(
    `INSERT INTO users (phone, role, created_at)
     SELECT '+2012000000' || suffix, 'customer', '2020-01-01' FROM generate_series(10, 54) AS suffix`,
  );

  const users = await readAllPages(admin.api, '/admin/users');

  const creationTimes = users.map((user) => user.createdAt);
  expect(creationTimes).toEqual(creationTimes.toSorted().reverse());
  expect(new Set(users.map((user) => user.id)).size).toBe(48);
});
