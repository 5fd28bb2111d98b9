import fc from 'fast-check';
import { z } from 'zod';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  'a\0b',
  'a\uD800',
  '\u202Eabc',
  "'; SELECT '",
  '{"a",\\}',
  'NULL',
  '__proto__',
  '%',
  'a'.repeat(3000),
  'Mars/Olympus',
  '2027-02-30',
  '0000-01-03',
  '0001-01-01',
  '9999-12-27',
  '2027-02-30T07:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999-23:59',
  ...[
    'null',
    '["2027-01-04"]',
    '["0000-01-03","2027-01-06T07:00:00Z","id"]',
    '["2027-01-04","0000-01-01T00:00:00Z","id"]',
    '["2027-01-04","2027-01-06T07:00:00Z","\\u0000"]',
  ].map((cursorJson) => Buffer.from(cursorJson).toString('base64url')),
];

const EDGE_CASE_NUMBERS = [0, -1, 0.4, 5e-324, 1e-6, 2 ** 31, 2 ** 53, 1e308, -1e308];

const instantArbitrary = fc
  .date({ min: new Date('2026-12-28'), max: new Date('2027-01-09'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Mostly `typical`, so that many requests pass validation with one or two unusual fields. */
function mixArbitraries(typical, ...unusual) {
  return fc.oneof({ arbitrary: typical, weight: 8 }, ...unusual);
}

function buildStringArbitrary(schema, knownValues) {
  const examples = knownValues ?? schema.enum;
  const randomText = fc.string({ unit: 'binary', maxLength: 30 });
  const typicalText = schema.format === 'date-time' ? instantArbitrary : randomText;
  const longestText = fc.string({ minLength: schema.maxLength, maxLength: schema.maxLength });
  return mixArbitraries(
    examples ? fc.constantFrom(...examples) : typicalText,
    { arbitrary: fc.constantFrom(...EDGE_CASE_STRINGS), weight: 2 },
    fc.oneof(randomText, longestText),
  );
}

/** `knownValuesByField` gives a field name the values that refer to existing records. */
function buildValueArbitrary(schema, knownValuesByField, fieldName?) {
  const buildChild = (childSchema, childName?) =>
    buildValueArbitrary(childSchema, knownValuesByField, childName);
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map((alternative) => buildChild(alternative, fieldName)));
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => buildChild({ ...schema, type }, fieldName)));
  }
  if ('const' in schema) {
    return fc.constant(schema.const);
  }
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, fieldSchema]) => [
        name,
        buildChild(fieldSchema, name),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(buildChild(schema.items, fieldName), { maxLength: 2 });
    case 'string':
      return buildStringArbitrary(schema, knownValuesByField[fieldName]);
    case 'number':
    case 'integer':
      return fc.oneof(fc.nat(5), fc.nat(2000), fc.constantFrom(...EDGE_CASE_NUMBERS));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No arbitrary for the schema ${JSON.stringify(schema)}`);
  }
}

/** With an empty metadata registry, named schemas are inlined instead of referenced. */
function convertToJsonSchema(schema) {
  return z.toJSONSchema(schema, { io: 'input', metadata: z.registry() });
}

/** Percent-encodes every byte. A lone surrogate becomes an escape sequence that is not UTF-8. */
function encodeUrlValue(text) {
  return text.isWellFormed()
    ? Buffer.from(text).toString('hex').replace(/../g, '%$&')
    : '%ED%A0%80';
}

/** Generates `{ url, body }` from the route's schemas. `body` is JSON text, sometimes malformed. */
export function buildRequestArbitrary(route, knownValuesByField) {
  const buildPart = (schema) =>
    schema ? buildValueArbitrary(convertToJsonSchema(schema), knownValuesByField) : fc.constant({});
  const path = buildPart(route.params)
    // An empty or dot segment addresses another route.
    .filter((params) => Object.values(params).every((value) => !/^\.*$/.test(value)))
    .map((params) => route.path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name])));
  const query = buildPart(route.query).map((fields) =>
    Object.entries(fields)
      .map(([name, value]) => `${name}=${encodeUrlValue(value)}`)
      .join('&'),
  );
  const body = buildPart(route.body).map((fields) => JSON.stringify(fields));
  return fc.record({
    url: fc.tuple(path, query).map((parts) => parts.join('?')),
    body: route.body ? mixArbitraries(body, fc.oneof(fc.json(), fc.string())) : fc.constant(''),
  });
}
