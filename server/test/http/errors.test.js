import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import YAML from 'yaml';
import { ERROR_CATALOG } from '../../src/http/apiError.js';
import { OPENAPI_PATH } from '../../src/http/openApiValidator.js';
import { createApiClient, describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

it('documents every error code of the catalog in openapi.yaml', async () => {
  const { components } = YAML.parse(await readFile(OPENAPI_PATH, 'utf8'));

  expect(components.schemas.ErrorCode.enum).toEqual(Object.keys(ERROR_CATALOG));
});

it('names the refused field of an invalid request', async () => {
  const response = await createApiClient(server).post('/auth/otp').send({ phone: '0123' });

  expect(describeError(response)).toBe('400 invalid_request');
  expect(response.body.error.details).toEqual({ fields: ['phone'] });
});

it('returns 404 not_found for an unknown path', async () => {
  const customer = await createCustomer(server);

  expect(describeError(await customer.api.get('/unknown'))).toBe('404 not_found');
});
