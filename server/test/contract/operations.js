import { readFile } from 'node:fs/promises';
import YAML from 'yaml';
import { OPENAPI_PATH } from '../../src/http/openApiValidator.js';

const apiDocument = YAML.parse(await readFile(OPENAPI_PATH, 'utf8'));

function resolveReferences(node) {
  if (Array.isArray(node)) return node.map(resolveReferences);
  if (node === null || typeof node !== 'object') return node;
  if (node.$ref) {
    const [section, name] = node.$ref.split('/').slice(-2);
    return resolveReferences(apiDocument.components[section][name]);
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, resolveReferences(value)]),
  );
}

/** Every operation of openapi.yaml, so that a new one is tested without being listed. */
export const OPERATIONS = Object.entries(resolveReferences(apiDocument.paths)).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      operationId: operation.operationId,
      method,
      path,
      isPublic: operation.security?.length === 0,
      roles: operation['x-roles'],
      parameters: operation.parameters ?? [],
      bodySchema: operation.requestBody?.content['application/json']?.schema,
      isBodyRequired: Boolean(operation.requestBody?.required),
    })),
);
