// fast-check arbitraries that replace one part of a route's valid input.
import * as fc from 'fast-check';
import { z } from 'zod';

const QUERY_OPERATORS = [{ $ne: null }, { $gt: '' }, { $regex: '.*' }, { $where: 'true' }];
const OVERSIZE_TEXT = 'a'.repeat(5000);
const MALFORMED_IDS = ['0', 'g'.repeat(24), 'f'.repeat(25), '{"$ne":null}', '\0', OVERSIZE_TEXT];
const UNUSUAL_TEXTS = ['', '\0', '$name', '(.*', '\\', '\ud800', '__proto__', '-1', '1e300'];
const MALFORMED_BODIES = ['{"text":', '{"__proto__":{"a":1}}', `"${'a'.repeat(70_000)}"`];

const VALUES_BY_TYPE = {
  string: fc.string(),
  number: fc.double({ noNaN: true, noDefaultInfinity: true }),
  boolean: fc.boolean(),
  null: fc.constant(null),
  array: fc.array(fc.constantFrom(...QUERY_OPERATORS), { minLength: 1 }),
  object: fc.constantFrom(...QUERY_OPERATORS),
};

const OVERSIZE_VALUES = {
  string: [OVERSIZE_TEXT],
  number: [1e300, -1e300],
  array: [Array(1000).fill('dresses')],
};

const unusualText = fc.oneof(fc.constantFrom(...UNUSUAL_TEXTS), fc.string({ unit: 'binary' }));

const malformedCursor = fc
  .record({
    value: fc.oneof(fc.jsonValue(), VALUES_BY_TYPE.object, unusualText, fc.constant(1e300)),
    id: fc.constantFrom('f'.repeat(24), ...QUERY_OPERATORS),
  })
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** The path and JSON types of `jsonSchema` and of everything in it. */
function listFields(jsonSchema, path) {
  const types = (jsonSchema.anyOf ?? [jsonSchema])
    .flatMap(({ type }) => type)
    .map((type) => (type === 'integer' ? 'number' : type));
  const { properties, items, propertyNames, additionalProperties } = jsonSchema;
  const children = [
    ...Object.entries(properties ?? {}),
    ...(items ? [[0, items]] : []),
    ...(propertyNames ? [[propertyNames.enum[0], additionalProperties]] : []),
  ];
  return [
    { path, types, isId: jsonSchema.pattern === '^[0-9a-f]{24}$' },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

function listInputFields(route, inputKey) {
  if (!route[inputKey]) return [];
  return listFields(z.toJSONSchema(route[inputKey], { io: 'input' }), [inputKey]);
}

function createMutation(path, ...values) {
  return fc.record({ path: fc.constant(path), value: fc.oneof(...values) });
}

function createInvalidBodyMutation({ path, types, isId }) {
  const wrongTypeValues = Object.entries(VALUES_BY_TYPE)
    .filter(([type]) => !types.includes(type))
    .map(([, value]) => value);
  const invalidValues = [
    ...types.flatMap((type) => OVERSIZE_VALUES[type] ?? []),
    ...(isId ? MALFORMED_IDS : []),
  ];
  return createMutation(path, ...wrongTypeValues, ...invalidValues.map(fc.constant));
}

function createQueryMutations({ path: [, name] }) {
  const operatorText = VALUES_BY_TYPE.object.map((operator) => JSON.stringify(operator));
  return [
    createMutation(['query', name], operatorText, fc.constantFrom(...MALFORMED_IDS), unusualText),
    ...(name === 'cursor' ? [createMutation(['query', name], malformedCursor)] : []),
  ];
}

/** Mutations after which `route` must write nothing. Every route has at least one. */
export function listHostileMutations(route) {
  const malformedId = fc.constantFrom(...MALFORMED_IDS);
  const paramNames = route.path.match(/(?<=:)\w+|\*/g) ?? [];
  return [
    createMutation(['rawBody'], fc.constantFrom(...MALFORMED_BODIES)),
    ...paramNames.map((name) => createMutation(['params', name], malformedId)),
    ...listInputFields(route, 'query').slice(1).flatMap(createQueryMutations),
    ...listInputFields(route, 'body').map(createInvalidBodyMutation),
    ...(route.idempotencyKey ? [createMutation(['headers', 'idempotency-key'], malformedId)] : []),
  ];
}

/** Mutations that put arbitrary text in a string field of the body, which may be valid. */
export function listTextMutations(route) {
  return listInputFields(route, 'body')
    .filter(({ types }) => types.includes('string'))
    .map(({ path }) => createMutation(path, unusualText));
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

export function applyMutation(input, { path, value }) {
  const { rawBody, ...mutatedInput } = replaceValue(input, path, value);
  if (rawBody === undefined && path[0] !== 'body') return mutatedInput;
  return {
    ...mutatedInput,
    headers: { ...mutatedInput.headers, 'content-type': 'application/json' },
    body: rawBody ?? JSON.stringify(mutatedInput.body),
  };
}
