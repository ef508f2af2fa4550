import fc from 'fast-check';
import { createValidInput } from './validRequests.js';

const INVALID_VALUES_BY_FORMAT = {
  date: ['2027-02-29', '2027-13-01', '01/01/2027'],
  'date-time': ['2027-01-01', '2027-01-01T25:00:00Z'],
};

/** Lists the inputs of an operation as `{ location, keys, schema }`, nested ones included. */
function listFields({ parameters, bodySchema }) {
  const listProperties = (parentSchema, parentKeys) =>
    Object.entries(parentSchema?.properties ?? {}).flatMap(([key, schema]) => {
      const keys = [...parentKeys, key];
      return [{ location: 'body', keys, schema }, ...listProperties(schema, keys)];
    });
  return [
    ...parameters.map(({ name, schema, in: location }) => ({ location, keys: [name], schema })),
    ...listProperties(bodySchema, []),
  ];
}

function setNestedValue(object, [key, ...remainingKeys], value) {
  const child =
    remainingKeys.length > 0 ? setNestedValue(object[key], remainingKeys, value) : value;
  return { ...object, [key]: child };
}

function listOutOfRangeValues({ type, minimum, maximum, maxLength, format, enum: choices }) {
  return [
    minimum !== undefined && [minimum - 1, -1e308],
    maximum !== undefined && [maximum + 1, 1e308],
    maxLength !== undefined && ['ع'.repeat(maxLength + 1)],
    type === 'integer' && [minimum + 0.5],
    choices && ['admin'],
    INVALID_VALUES_BY_FORMAT[format],
  ]
    .filter(Boolean)
    .flat();
}

function createWrongTypeArbitrary({ type, nullable }) {
  const expectedType = type === 'integer' ? 'number' : type;
  return fc
    .jsonValue({ maxDepth: 1 })
    .filter((value) => (value === null ? !nullable : typeof value !== expectedType));
}

const textWithNulByte = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('\0'));

function listInvalidValues({ location, schema }, seed) {
  // A path or query value is text whatever its schema, so it cannot have a wrong type.
  const wrongTypeCount = location === 'body' ? 5 : 0;
  return [
    ...listOutOfRangeValues(schema),
    ...fc.sample(textWithNulByte, { seed, numRuns: 2 }),
    ...fc.sample(createWrongTypeArbitrary(schema), { seed, numRuns: wrongTypeCount }),
  ];
}

/** Returns `{ description, input }` for requests in which exactly one field violates its schema. */
export function generateInvalidInputs(operation, seed) {
  return listFields(operation).flatMap((field, fieldIndex) => {
    const keys = [field.location, ...field.keys];
    return listInvalidValues(field, seed + fieldIndex).map((value) => ({
      description: `${keys.join('.')} = ${JSON.stringify(value)}`,
      input: setNestedValue(createValidInput(operation), keys, value),
    }));
  });
}
