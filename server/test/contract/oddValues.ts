import { findFieldTest } from './inputFields';

export const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  1e21,
  '',
  [],
  [null],
  [[]],
  {},
  { a: 1 },
];

const TEXTS = [
  ' ',
  'a\0b',
  '\uD83D',
  '\u0001\u001B\u007F',
  '\u200B\u202E\uFEFF\uFFFF',
  '\u0301',
  '👨‍👩‍👧 山田 مرحبا',
  'a\r\nBcc: b@example.test',
  `<b>"'&</b> ]]> {{a}} \${a} $& ../`,
  '%_\\',
  '(* & !a:* | [',
  'constructor',
  '1e400',
  '9'.repeat(40),
  'x'.repeat(10_000),
];

const DATES = [
  '2026-02-30',
  '2026-13-01',
  '0000-00-00',
  '9999-12-31',
  '2027-01-07T00:00:00Z',
  '1900-01-01',
  '2199-12-31',
  '2024-02-29',
  '2027-01-08',
];

const DECIMALS = [
  '1e400',
  'NaN',
  '-0',
  '0',
  '-1',
  '0.01',
  '0.0001',
  '100',
  '999999999.999',
  '9999999999.99',
  '-9999999999.99',
  '9'.repeat(400),
];

const ACCOUNT_NUMBERS = ['1020', '1100', '1170', '2000', '2030', '2200', '3200', '9100', '6998'];

/** Besides a letter: a surrogate pair, and characters that grow when normalized or lowercased. */
function listLongestTexts(maxLength) {
  return ['W', '😀', 'ﷺ', 'İ', 'a\n'].map(part => part.repeat(maxLength / part.length));
}

/** Returns values at and beyond the edges of what `field` accepts. Many pass its schema. */
export function listEdgeValues(field) {
  const max = findFieldTest(field, 'max')?.params.max;
  const min = findFieldTest(field, 'min')?.params.min;
  if (field.oneOf.length > 0) return field.oneOf;
  if (field.type === 'boolean') return [true, false];
  if (field.type === 'number') return [min - 1, min, max, max + 1];
  if (findFieldTest(field, 'date')) return DATES;
  if (findFieldTest(field, 'decimal')) return DECIMALS;
  // The longest cursors would exceed Node's limit on the request line once percent-encoded.
  if (field.path[0] === 'cursor') return TEXTS;
  if (findFieldTest(field, 'storable')) return [...TEXTS, ...listLongestTexts(max)];
  if (findFieldTest(field, 'matches')?.params.regex.test('1020')) return ACCOUNT_NUMBERS;
  if (field.type === 'string') return ['00000000-0000-0000-0000-000000000000'];
  return WRONG_TYPES;
}

export const ODD_VALUES = [...WRONG_TYPES, ...TEXTS];

export const CURSOR_VALUES = [...ODD_VALUES, ...DATES, ...DECIMALS, 2 ** 31, 2 ** 53 - 1];
