import fc from 'fast-check';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; drop table members; --",
  '%',
  '_',
  '\\',
  '<b>x</b>',
  '=SUM(A1)',
  '{{name}}',
  '$t(a)',
  '__proto__',
  'constructor',
  '💥',
  'x'.repeat(5000),
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const EDGE_DATES = [
  '0000-01-01',
  '1999-12-31',
  '2000-01-01',
  '2027-02-30',
  '2099-12-31',
  '9999-12-31',
];
const NEARBY_DATES = [
  '2027-03-28',
  '2027-04-28',
  '2027-05-02',
  '2027-05-03',
  '2027-05-09',
  '2027-06-30',
];

const invalidValue = fc.constantFrom(
  ...EDGE_STRINGS,
  ...EDGE_NUMBERS,
  ...EDGE_DATES,
  null,
  true,
  [],
  {},
  [[]],
);
const date = fc.constantFrom(...NEARBY_DATES, ...NEARBY_DATES, '2000-01-01', '2099-12-31');
const clockTime = fc.constantFrom('00:00', '02:30', '06:00', '16:00', '23:59');

function createStringArbitrary(schema, ids) {
  if (schema.entity)
    return fc.oneof({ arbitrary: fc.constant(ids[schema.entity]), weight: 9 }, fc.uuid());
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date') return date;
  if (schema.format === 'date-time')
    return fc.tuple(date, clockTime).map(([day, time]) => `${day}T${time}:00Z`);
  const [example] = schema.examples ?? [];
  if (/^\d\d:\d\d$/.test(example)) return fc.oneof(clockTime, fc.constant('24:00'));
  if (/^\d+\.\d+$/.test(example)) return fc.constantFrom(example, '0', '0.0001', '999999999.9999');
  if (example) return fc.constant(example);
  return fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
    fc.constantFrom(...EDGE_STRINGS).map((text) => text.slice(0, schema.maxLength)),
  );
}

function createValidArbitrary(schema, createChild, ids) {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return fc.oneof(...branches.map(createChild));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const bounds = { min: schema.minimum, max: schema.maximum };
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        createChild(field),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'integer':
      return fc.integer(bounds);
    case 'number':
      return fc.double({ ...bounds, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return createStringArbitrary(schema, ids);
  }
}

/**
 * Generates requests for `requestSchema`. `ids` maps entities to existing records. Each value is
 * replaced by an invalid one with a probability of `invalidPercent`.
 */
export function createRequestArbitrary(requestSchema, ids, invalidPercent) {
  const createChild = (schema) =>
    fc.oneof(
      { arbitrary: createValidArbitrary(schema, createChild, ids), weight: 100 - invalidPercent },
      { arbitrary: invalidValue, weight: invalidPercent },
    );
  const { params, query, body } = requestSchema.properties;
  // A URL cannot encode an unpaired surrogate, so the filter allows one only in the body.
  return fc
    .record({
      ...(params && { params: createValidArbitrary(params, createChild, ids) }),
      ...(query && { query: createValidArbitrary(query, createChild, ids) }),
      ...(body && { body: createChild(body) }),
    })
    .filter((request) => !JSON.stringify([request.params, request.query]).includes('\\ud'));
}
