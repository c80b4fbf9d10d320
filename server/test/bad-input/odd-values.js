import { randomUUID } from 'node:crypto';

const TEXTS = [
  ...[
    '',
    ' ',
    'a\u0000b',
    '\ud800',
    'a\udfff',
    '\u200b',
    '\u202e51 mg',
    '\u0301',
    '\uffff',
    '\u0007',
    'a\r\nb: c',
  ],
  ...[
    '😀',
    '中文',
    'ﷺ'.repeat(40),
    'İß',
    'ـ',
    '\\',
    '%',
    '%00',
    '_',
    "'; --",
    '"',
    '$1',
    '${a}',
    '#(',
    '<a>&',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'x'.repeat(120), 'x'.repeat(5000), '\n.'.repeat(200)],
  ...['0 mg', '1e999 mg', '9'.repeat(30), '٣٫٥', 'XXX', 'KWD', 'AQ', 'Etc/GMT-14', '+03:00', 'Factory'],
];
const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  1e-320,
  365,
  32_768,
  2e9,
  2 ** 31 - 1,
  2 ** 31,
  1e12,
  -1e12,
  2 ** 53 - 1,
  1e308,
];
const DAYS = [
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '2023-02-29',
  '2024-02-29',
  '2199-12-31',
  '9999-12-31',
];
const TIMES = [
  ...DAYS,
  ...DAYS.map(day => day.slice(0, 7)),
  ...DAYS.flatMap(day => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]),
  ...['00:00', '24:00', '23:60', 'infinity', '+275760-09-13T00:00:00Z'],
];
const IDS = [randomUUID(), '00000000-0000-0000-0000-000000000000', `/files/${randomUUID()}`];
const SHAPES = [null, undefined, true, [], [null], [[]], [{}], {}, { length: 1 }, { toString: 1 }];

export const ODD_VALUES = [...TEXTS, ...NUMBERS, ...TIMES, ...IDS, ...SHAPES];

const encode = value => Buffer.from(JSON.stringify(value)).toString('base64url');
const KEYS = [
  '',
  'a\u0000',
  '\ud800',
  'infinity',
  '0000-01-01',
  '+275760-09-13',
  0.5,
  2 ** 53,
  1e308,
  true,
  IDS[0],
];

/** Written like ours, around values that no row holds. */
export const ODD_CURSORS = [
  ...KEYS.flatMap(key => [[key], [key, IDS[0]], [key, 1], [true, key, IDS[0]]]).map(encode),
  ...[null, 'ab', { length: 1 }, { length: 2 }].map(encode),
  '9007199254740991',
];
