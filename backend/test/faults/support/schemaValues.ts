import fc from 'fast-check';
import { buildJpeg } from '../../support/imageFactory.ts';
import { TEST_START_TIME } from '../../support/testServer.ts';

const SEED = 20_270_108;
const JPEG = await buildJpeg();

const VALUES_BY_FORMAT = {
  binary: { valid: JPEG, invalid: [Buffer.alloc(0), JPEG.subarray(0, 100), buildRandomBytes()] },
  date: {
    valid: TEST_START_TIME.slice(0, 10),
    invalid: ['2027-02-29', '08/01/2027'],
    extreme: ['0000-01-01', '9999-12-31'],
  },
  'date-time': {
    valid: TEST_START_TIME,
    invalid: ['2027-01-08T25:00:00Z', '2027-01-08'],
    extreme: ['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'],
  },
  uri: { valid: 'https://example.com/photo.jpg', invalid: ['photo.jpg'] },
  uuid: { valid: '0b0e4f0c-5a0e-4c0b-9d55-3f1c6f0a7e21', invalid: ['0b0e4f0c'] },
};

const ARBITRARIES_BY_TYPE = {
  null: fc.constant(null),
  boolean: fc.boolean(),
  integer: fc.integer(),
  number: fc.integer().map((integer) => integer + 0.5),
  string: fc.string({ unit: 'grapheme', minLength: 4 }),
  array: fc.array(fc.jsonValue(), { minLength: 1 }),
  object: fc.dictionary(fc.string(), fc.jsonValue()),
};

const EXTREME_STRINGS = ['', ' ', '\0', '\ud83d', '__proto__', `"'%_\\<{{`];

function sampleValues(arbitrary, valueCount) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: valueCount });
}

export function buildRandomBytes() {
  return Buffer.from(sampleValues(fc.uint8Array({ minLength: 64 }), 1)[0]);
}

function listAlternatives(schema) {
  return schema.anyOf ?? schema.oneOf ?? [schema];
}

function buildValidString({ format, pattern, maxLength = Infinity }) {
  if (format) return VALUES_BY_FORMAT[format].valid;
  if (!pattern) return 'ABCD2345';
  const matches = fc.stringMatching(new RegExp(pattern)).filter((text) => text.length <= maxLength);
  return sampleValues(matches, 1)[0];
}

/** Returns a value that satisfies `schema`, without its optional properties. */
export function buildValidValue(anySchema) {
  const [schema] = listAlternatives(anySchema);
  if (schema.const || schema.enum) return schema.const ?? schema.enum[0];
  if (schema.type === 'string') return buildValidString(schema);
  if (schema.type === 'boolean') return true;
  if (schema.type === 'array') return [];
  if (schema.type !== 'object') return Math.max(schema.minimum ?? 1, 1);
  return Object.fromEntries(
    (schema.required ?? []).map((name) => [name, buildValidValue(schema.properties[name])]),
  );
}

/** For each JSON Schema keyword, returns values of the right type that violate it. */
const VIOLATIONS_BY_KEYWORD = {
  const: () => ['unknown'],
  enum: () => ['unknown'],
  format: ({ format }) => VALUES_BY_FORMAT[format].invalid,
  minLength: ({ minLength }) => ['a'.repeat(minLength - 1)],
  maxLength: ({ maxLength }) => ['a'.repeat(maxLength + 1)],
  pattern: ({ pattern }) =>
    sampleValues(ARBITRARIES_BY_TYPE.string, 2).filter((text) => !new RegExp(pattern).test(text)),
  minimum: ({ minimum }) => [minimum - 1],
  maximum: ({ maximum }) => [maximum + 1],
  exclusiveMaximum: ({ exclusiveMaximum }) => [exclusiveMaximum],
  maxItems: ({ maxItems, items }) => [Array(maxItems + 1).fill(buildValidValue(items))],
  required: (schema) =>
    schema.required.map((name) => ({ ...buildValidValue(schema), [name]: undefined })),
};

export function listKeywordViolations(anySchema) {
  return listAlternatives(anySchema).flatMap((schema) =>
    Object.keys(schema).flatMap((keyword) => VIOLATIONS_BY_KEYWORD[keyword]?.(schema) ?? []),
  );
}

/** Returns a seeded value of each JSON type that `schema` does not allow. */
export function listTypeViolations(schema) {
  const allowedTypes = listAlternatives(schema).map(({ type }) => type);
  return Object.entries(ARBITRARIES_BY_TYPE)
    .filter(([type]) => !allowedTypes.includes(type))
    .flatMap(([, arbitrary]) => sampleValues(arbitrary, 1));
}

/** Returns unusual values that `schema` may allow, and that therefore reach the services. */
export function listExtremeValues(schema) {
  return listAlternatives(schema).flatMap(({ type, format, minimum, maximum }) => {
    if (format) return VALUES_BY_FORMAT[format].extreme ?? [];
    if (type === 'string') return EXTREME_STRINGS;
    return [minimum, maximum].filter((limit) => limit !== undefined);
  });
}

/** Returns valid values with one node, at any depth, replaced by each of `listValues(nodeSchema)`. */
export function listMutations(anySchema, listValues) {
  const nestedMutations = listAlternatives(anySchema).flatMap((schema) => {
    if (schema.items) return listMutations(schema.items, listValues).map((item) => [item]);
    const validValue = buildValidValue(schema);
    return Object.entries(schema.properties ?? {}).flatMap(([name, propertySchema]) =>
      listMutations(propertySchema, listValues).map((value) => ({ ...validValue, [name]: value })),
    );
  });
  return [...listValues(anySchema), ...nestedMutations];
}
