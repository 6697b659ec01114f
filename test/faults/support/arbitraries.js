import * as fc from 'fast-check';

import { buildPdf } from '../../uploads';

/** Boundary values, by a schema's format or type. Some are valid and some are not. */
const EDGE_VALUES = {
  date: [
    '0000-01-01',
    '-9999-01-01',
    '1899-12-31',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '2027-02-30',
  ],
  'date-time': [
    '0000-01-01T00:00:00+23:59',
    '1900-01-01T00:00:00-23:59',
    '1970-01-01T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '9999-12-31T23:59:59.999999999Z',
    '9999-12-31T23:59:59-23:59',
  ],
  integer: [0, -1, 2 ** 31 - 1, -(2 ** 31), 2 ** 32 - 1, 2 ** 63 - 1024, -(2 ** 63) + 1024, 0.5],
  string: [
    ...['', ' ', '\0', 'a\0b', '\r\n', '\ud800', '😀', 'İ', 'e\u0301', '%', '_', '\\', "'", '"'],
    ...['a:* & !(', '<b>', 'self', 'user@example.com', '"a b"@example.com', 'é@example.com'],
    ...['a'.repeat(3000), 'ab '.repeat(1000), 'ﷺ'.repeat(200)],
  ],
  uuid: ['00000000-0000-0000-0000-000000000000', 'not-a-uuid'],
};

const FORMAT_ARBITRARIES = {
  date: createTimeArbitrary().map((time) => time.slice(0, 10)),
  'date-time': createTimeArbitrary(),
  uuid: fc.uuid(),
};

/** Generates the parameters of Client.sendRequest for an operation. */
export function createRequestArbitrary({ method, path, parameters, requestBody }) {
  function createParameterArbitrary(location) {
    const selected = parameters.filter((parameter) => parameter.in === location);
    return createObjectArbitrary({
      properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
      required: selected.filter(({ required }) => required).map(({ name }) => name),
    });
  }

  const fillPath = (values) => path.replace(/\{(\w+)\}/g, (_, name) => toPathSegment(values[name]));
  const schema = requestBody?.content['application/json']?.schema;
  const file = fc.oneof(fc.uint8Array(), fc.integer({ min: 1, max: 4096 }).map(buildPdf));
  return fc.record({
    line: createParameterArbitrary('path').map((values) => `${method} ${fillPath(values)}`),
    query: createParameterArbitrary('query'),
    ...(requestBody && (schema ? { body: createArbitrary(schema) } : { file })),
  });
}

/** Lists the boundary values of a field, also inside its items and properties. */
export function listEdgeValues(schema) {
  if (schema.oneOf) return schema.oneOf.flatMap(listEdgeValues);
  if (schema.enum) return [...schema.enum, 'unknown'];
  if (schema.items) return listEdgeValues(schema.items).map((item) => [item]);
  if (schema.additionalProperties) {
    const fields = Object.entries(schema.additionalProperties.properties);
    const value = Object.fromEntries(fields.map(([name, field]) => [name, field.enum?.[0] ?? '']));
    return EDGE_VALUES.string.map((key) => ({ [key]: value }));
  }
  return [null, ...(EDGE_VALUES[schema.format] ?? EDGE_VALUES[getType(schema)] ?? [])];
}

/** Most values are valid, so that many requests pass validation and reach the database. */
function createArbitrary(schema) {
  return fc.oneof(
    { weight: 24, arbitrary: createValidArbitrary(schema) },
    { weight: 5, arbitrary: fc.constantFrom(...listEdgeValues(schema)) },
    { weight: 1, arbitrary: fc.constantFrom(true, 1, 'text', [], [[]], {}) },
  );
}

function createValidArbitrary(schema) {
  if (schema.oneOf) return fc.oneof(...schema.oneOf.map(createValidArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (getType(schema)) {
    case 'array':
      return fc.array(createArbitrary(schema.items), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.nat(100);
    case 'object':
      return createObjectArbitrary(schema);
    case 'string':
      return (
        FORMAT_ARBITRARIES[schema.format] ??
        fc.oneof(fc.lorem(), fc.string(), fc.string({ unit: 'binary' }))
      );
    default:
      return fc.constant(null);
  }
}

function createObjectArbitrary({ properties, required = [], additionalProperties }) {
  if (!properties) return fc.dictionary(fc.string(), createArbitrary(additionalProperties));
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createArbitrary(schema),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

function createTimeArbitrary() {
  const range = { min: new Date('2000-01-01'), max: new Date('2026-01-01'), noInvalidDate: true };
  return fc.date(range).map((date) => date.toISOString());
}

/** An empty segment would select another route. */
function toPathSegment(value) {
  return encodeURIComponent(String(value).toWellFormed()) || '%20';
}

function getType(schema) {
  return [schema.type].flat()[0];
}
