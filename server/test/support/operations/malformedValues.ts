import fc from 'fast-check';
import { JPEG_CONTENT, PDF_CONTENT } from '../fileFixtures.js';

// Each list mixes invalid values with valid extremes, which reach the rules and the SQL.
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u0301', '\u202e', '\uffff', '👩‍🚒', 'Łŵ’', '\r\nBcc: x',
  '%', '_', '\\', "'", '"', '{', '{a,b}', '$1', "'; DROP TABLE parks; --", '<script>', '=1+1',
  '__proto__', 'constructor', 'null', 'NaN', '00:00', '23:59', '24:00', '9:5',
];

// prettier-ignore
const NUMBERS = [
  0, -1, 0.5, 1, 5e-324, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e21, 1e308, -1e308,
];

// prettier-ignore
const VALUES_BY_FORMAT = {
  uuid: [
    '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF', 'f'.repeat(32),
    'gggggggg-gggg-gggg-gggg-gggggggggggg', '00000000-0000-0000-0000-000000000000\n',
  ],
  date: [
    '0000-01-01', '1949-12-31', '1950-01-01', '2027-02-29', '2027-03-28', '2027-07-16',
    '2027-13-01', '2028-02-29', '2099-12-31', '9999-12-31', '+275760-09-13', 'infinity', '16/07/2027',
  ],
  'date-time': [
    '0000-01-01T00:00:00Z', '1950-01-01T00:00:00+23:59', '2027-02-30T10:00:00Z', '2027-07-16',
    '2027-07-16T24:00:00Z', '2027-06-30T23:59:60Z', '2027-07-16T07:00:00.999999999999Z',
    '2027-07-16T08:00:00+99:99', '2099-12-31T23:59:59-23:59', '9999-12-31T23:59:59Z', 'infinity',
  ],
  binary: [
    Buffer.alloc(0), Buffer.alloc(64), Buffer.from('PK\x03\x04'), PDF_CONTENT.subarray(0, 4),
    JPEG_CONTENT.subarray(0, 3), JPEG_CONTENT.subarray(0, 200),
  ],
};

/** A value of any type, whatever the field expects. Undefined omits the field. */
export const anyValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, false, [], {}, [null], [[]], { length: 1 }),
  fc.constantFrom(...TEXTS, ...NUMBERS, ...Object.values(VALUES_BY_FORMAT).flat()),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Returns values of the type that `schema` declares, on and around its limits. */
export function listEdgeValues(schema, validValue) {
  const { format, minimum = 0, maximum = 0, maxLength = 1, maxItems = 1 } = schema;
  const buildArray = length => Array(length).fill(validValue?.[0] ?? null);
  const valuesByType = {
    null: [null],
    boolean: [true, false],
    number: [minimum, maximum, maximum + 1, ...NUMBERS],
    string: [
      'W'.repeat(maxLength),
      'W'.repeat(maxLength + 1),
      '\ufb2c'.repeat(maxLength),
      ...TEXTS,
    ],
    array: [0, 2, maxItems, maxItems + 1].map(buildArray),
  };
  return (
    schema.enum ??
    VALUES_BY_FORMAT[format] ??
    [schema.type].flat().flatMap(type => valuesByType[type === 'integer' ? 'number' : type] ?? [{}])
  );
}

/** A body, and request headers that replace the defaults. */
export const brokenBodyArbitrary = fc.record({
  content: fc.constantFrom(
    ...['', '{', '{"a":', 'null', '[]', '"text"', '1e999', '\0', '%', 'a[b][c]=%ZZ'],
    '{"__proto__":{"role":"admin"}}',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
    `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    JSON.stringify({ text: 'x'.repeat(1_100_000) }),
  ),
  headers: fc.oneof(
    fc.constant({}),
    fc.constantFrom(
      { 'Content-Type': 'text/plain' },
      { 'Content-Type': 'application/json; charset=unknown' },
      { 'Content-Type': 'multipart/form-data; boundary=x' },
      { 'Content-Type': ';;' },
      { 'Content-Encoding': 'gzip' },
      { 'Content-Encoding': 'unknown' },
    ),
  ),
});
