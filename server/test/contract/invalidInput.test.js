import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../src/http/openApiValidator.js';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createDriver } from '../support/userFixtures.js';
import { uploadDocuments } from '../verification/documentFixtures.js';
import { createUserWithRole } from './createUserWithRole.js';
import { generateInvalidInputs } from './inputGenerators.js';
import { OPERATIONS } from './operations.js';
import { createValidInput, sendOperation } from './validRequests.js';

const SEED = 20270109;
const CLIENT_ERROR_PATTERN = /^4\d\d (?!undefined)/;

const server = setUpTestServer();

async function createCallerApi({ roles = ['customer'] }) {
  return (await createUserWithRole(server, roles[0])).api;
}

it.each(OPERATIONS.filter(({ parameters, bodySchema }) => parameters.length > 0 || bodySchema))(
  '$operationId returns 400 for a wrong type, a NUL byte or an out-of-range value in any field',
  async (operation) => {
    const api = await createCallerApi(operation);

    expect.hasAssertions();
    for (const { description, input } of generateInvalidInputs(operation, SEED)) {
      const response = await sendOperation(api, operation, input);
      expect(describeError(response), description).toMatch(/^400 invalid_(request|cursor)$/);
    }
  },
);

it.each(OPERATIONS)('$operationId returns a 4xx for a malformed path', async (operation) => {
  const api = await createCallerApi(operation);
  const { path } = operation;
  const paths = ['%', '%00', '%ED%A0%80'].flatMap((text) => [
    `${path}${text}`,
    path.replace(/\{\w+\}|$/, text),
  ]);

  for (const malformedPath of new Set(paths)) {
    const response = await sendOperation(api, { ...operation, path: malformedPath });
    expect(describeError(response), malformedPath).toMatch(CLIENT_ERROR_PATTERN);
  }
});

it.each(OPERATIONS.filter(({ parameters }) => parameters.some(({ name }) => name === 'cursor')))(
  '$operationId returns 400 for a cursor that it did not issue',
  async (operation) => {
    const api = await createCallerApi(operation);
    const cursors = fc.oneof(
      fc.string(),
      fc.uuid().map((id) => `${'9'.repeat(20)}_${id}`),
      fc.string().map((id) => `1800000000000_${id}`),
    );

    for (const cursor of fc.sample(cursors, { seed: SEED, numRuns: 9 })) {
      const response = await sendOperation(api, operation, { query: { cursor } });
      expect(describeError(response), cursor).toMatch(/^400 invalid_(request|cursor)$/);
    }
  },
);

it.each(OPERATIONS.filter(({ parameters }) => parameters.some((item) => item.in === 'query')))(
  '$operationId returns 400 for a repeated query parameter',
  async (operation) => {
    const api = await createCallerApi(operation);

    for (const { name } of operation.parameters) {
      const query = { ...createValidInput(operation).query, [name]: ['a', 'b'] };
      expect((await sendOperation(api, operation, { query })).status, name).toBe(400);
    }
  },
);

it.each(OPERATIONS.filter((operation) => operation.isBodyRequired))(
  '$operationId returns a 4xx without a body',
  async (operation) => {
    const api = await createCallerApi(operation);

    const response = await sendOperation(api, operation, { body: undefined, files: {} });

    expect(describeError(response)).toMatch(/^(400 invalid_request|415 unsupported_media_type)$/);
  },
);

describe.each(OPERATIONS.filter((operation) => operation.bodySchema))(
  '$operationId',
  (operation) => {
    const bodyWithUnknownField = { ...createValidInput(operation).body, isAdmin: true };

    it.each([
      ['a 1 MB body', { text: 'a'.repeat(1_000_000) }, '413 payload_too_large'],
      ['truncated JSON', '{"reason": "', '400 invalid_request'],
      ['a JSON null', 'null', '400 invalid_request'],
      ['deeply nested arrays', `${'['.repeat(7_000)}${']'.repeat(7_000)}`, '400 invalid_request'],
      ['an unknown field', bodyWithUnknownField, '400 invalid_request'],
    ])('refuses %s', async (_description, body, expectedError) => {
      const response = await sendOperation(await createCallerApi(operation), operation, { body });

      expect(describeError(response)).toBe(expectedError);
    });

    it('refuses another content type', async () => {
      const request = sendOperation(await createCallerApi(operation), operation, { body: 'a=1' });

      expect(describeError(await request.type('form'))).toBe('415 unsupported_media_type');
    });

    it('does not skip validation for another spelling of the path', async () => {
      const api = await createCallerApi(operation);
      const upperCasePath = operation.path.replace(/\/\w+/g, (segment) => segment.toUpperCase());

      for (const path of [`${operation.path}/`, upperCasePath]) {
        const response = await sendOperation(
          api,
          { ...operation, path },
          { body: bodyWithUnknownField },
        );
        expect(describeError(response), path).toMatch(/^(400 invalid_request|404 not_found)$/);
      }
    });
  },
);

describe('uploadDocuments', () => {
  it('returns 400 invalid_image for random bytes after an image signature', async () => {
    const driver = await createDriver(server);
    const signatures = fc.constantFrom('ffd8ffe0', '89504e470d0a1a0a', '524946460001000057454250');
    const fakeImages = fc
      .tuple(signatures, fc.uint8Array({ maxLength: 500, size: 'max' }))
      .map(([signature, content]) => Buffer.concat([Buffer.from(signature, 'hex'), content]));

    for (const selfie of fc.sample(fakeImages, { seed: SEED, numRuns: 15 })) {
      expect(describeError(await uploadDocuments(driver, { selfie }))).toBe('400 invalid_image');
    }
  });

  it('returns 413 payload_too_large for a file of three times the limit', async () => {
    const idImage = Buffer.alloc(3 * MAX_IMAGE_BYTES);

    const response = await uploadDocuments(await createDriver(server), { idImage });

    expect(describeError(response)).toBe('413 payload_too_large');
  });

  const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="selfie"';

  it.each([
    ['no boundary', '', 'text'],
    ['a truncated file', '; boundary=b', `${PART_HEADER}; filename="a.jpg"\r\n\r\nabc`],
    ['a malformed part header', '; boundary=b', '--b\r\n bad header\r\n\r\nabc\r\n--b--'],
    ['text in place of a file', '; boundary=b', `${PART_HEADER}\r\n\r\nabc\r\n--b--`],
  ])('returns 400 invalid_request for a form with %s', async (_description, parameter, body) => {
    const { api } = await createDriver(server);

    const response = await api
      .post('/drivers/me/documents')
      .type(`multipart/form-data${parameter}`)
      .send(body);

    expect(describeError(response)).toBe('400 invalid_request');
  });
});
