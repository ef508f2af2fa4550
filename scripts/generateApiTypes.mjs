// Generates the app's API types and input constraints from the server's OpenAPI file.
// With --check, writes nothing and fails when a generated file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { parse } from 'yaml';

const FORM_SCHEMA_NAMES = [
  'LocalPhone',
  'ProfileUpdate',
  'PromotionRequest',
  'ReasonRequest',
  'SearchQuery',
  'SettingsUpdate',
  'TripRequest',
  'TripStop',
];

function extractConstraints({ properties, minimum, maximum, maxLength, pattern }) {
  if (!properties) return { minimum, maximum, maxLength, pattern };
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [name, extractConstraints(schema)]),
  );
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const source = await readFile('server/openapi.yaml', 'utf8');
const { schemas } = parse(source).components;
const types = await openapiTS(source, { rootTypes: true, rootTypesNoSchemaPrefix: true });
const constraints = Object.fromEntries(
  FORM_SCHEMA_NAMES.map((name) => [name, extractConstraints(schemas[name])]),
);
const contentByPath = {
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  'src/api/constraints.json': `${JSON.stringify(constraints, null, 2)}\n`,
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!options.check) {
    await writeFile(path, content);
  } else if ((await readFile(path, 'utf8')) !== content) {
    console.error(`${path} is stale; run npm run api:generate.`);
    process.exitCode = 1;
  }
}
