import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { now } from '../harness';

const seed = Number(process.env.SEED ?? 1);
const some = (arbitrary) => fc.sample<any>(arbitrary, { seed, numRuns: 2 });

/** What JSON can spell and JSON.stringify cannot. */
const RAW = { '<infinite>': '1e999', '<deep>': '['.repeat(12_000) + ']'.repeat(12_000) };

export const toJson = (value) =>
  JSON.stringify(value)?.replace(/"(<\w+>)"/g, (text, name) => RAW[name] ?? text);

const ANYTHING = [undefined, null, true, 7, '\0', [], {}, '<deep>', ...some(fc.jsonValue())];
const NUMBERS = [
  ...[0, -1, 0.5, 5e-324, -90, 180, 2 ** 31, 2 ** 53 - 1, 1e39, -1e308, '<infinite>'],
  ...some(fc.double({ min: -90, max: 90 })),
];

/** By the `format` or `type` of a JSON schema. */
const ODD = {
  number: NUMBERS,
  integer: NUMBERS,
  uuid: [randomUUID(), '00000000-0000-0000-0000-000000000000', `{${randomUUID()}}`],
  date: ['0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '2027-02-30'],
  'date-time': [
    ...['0000-01-01T00:00:00Z', '1000-01-01T00:00:00+15:00', '1582-10-10T00:00:00Z'],
    ...['1900-01-01T00:00:00+15:59', '1969-12-31T23:59:59.9999999Z', '2027-02-30T23:59:60Z'],
    ...['2999-12-31T23:59:59-15:59', '8999-12-31T23:59:59-15:00', '+275760-09-13T00:00:00Z'],
    ...['2027-01-01T00:00:00+23:59', '2027-01-01T00:00Z', 'infinity'],
    `2027-01-01T00:00:00.${'1'.repeat(300)}Z`,
  ],
  string: [
    ...['', ' \n', 'a\0b', '\ud800', '\\u0000', `'); --\\ & | ! :* %_ $1 {"}`, '\u0301', '../..'],
    ...['ﷺ'.repeat(40), '9'.repeat(40), '~'.repeat(99), '90,180', '-90,-180', 'x'.repeat(9000)],
    ...some(fc.string({ unit: 'binary' })),
  ],
};

export const variantsOf = (schema) => schema.oneOf ?? schema.anyOf ?? [schema];

/** A value that fits a JSON schema, with every optional field. `known` gives fields by name. */
export function exampleOf(schema, known, name = '') {
  const [{ properties, items, type, format, ...rules }] = variantsOf(schema);
  if (properties) {
    const fields = Object.entries<any>(properties).filter(([, field]) => field.format !== 'binary');
    return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field, known, key)]));
  }
  if (items) return [exampleOf(items, known)];
  const choices = rules.const ? [rules.const] : rules.enum;
  if (choices) return choices.includes(known[name]) ? known[name] : choices[0];
  const plain = { uuid: randomUUID(), 'date-time': now(), date: '2027-01-01', string: 'text' };
  return known[name] ?? plain[format ?? type] ?? (type === 'boolean' || 0);
}

/** Copies of a good value, each with one part of it replaced by something odd. */
export function* spoil(schema, good) {
  const [{ properties = {}, items, type, format }] = variantsOf(schema);
  yield* [...ANYTHING, ...(ODD[format ?? type] ?? [])];
  if (typeof good === 'string') yield good.toUpperCase();
  for (const [name, field] of Object.entries(properties)) {
    for (const odd of spoil(field, good[name])) yield { ...good, [name]: odd };
  }
  if (!items) return;
  yield Array(80_000).fill({});
  for (const odd of spoil(items, good[0])) yield [odd];
}
