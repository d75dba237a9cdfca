import fc from 'fast-check';

import { readCsv } from '@/domain/csv/read-csv';
import { tableOf } from '@/domain/csv/table';
import { LIMITS } from '@/domain/limits';
import { RuleError } from '@/domain/rule-error';
import { isDay } from '@/utils/days';

import { read } from './read';
import { runs } from '../../support/property';

const sheet = (...rows) => ['Date;Amount;Note', ...rows].join('\n');
const amounts = (...cells) => sheet(...cells.map((cell) => `2026-12-14;${cell};x`));
const dates = (...cells) => sheet(...cells.map((cell) => `${cell};1;x`));
const partsOf = (rows, place) => rows.map((row) => row.split(' ')[place] ?? row);

test.each([',', ';', '\t', '|', ', '])(
  'a table under a title is found with "%s" between its cells',
  (separator) => {
    const rows = [
      ['Our spending, December'],
      [],
      ['DATE', 'AMOUNT'],
      ['14.12.2026', '"12,50"'],
      ['15.12.2026', '3'],
    ];
    expect(read(rows.map((row) => row.join(separator)).join('\n'))).toEqual([
      '2026-12-14 1250 null',
      '2026-12-15 300 null',
    ]);
  },
);

test.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '2026-03-14T23:30:00+09:00',
  '14/03/2026',
  '3/14/26',
  '3/14/2026 6:50 PM',
  '14.3.26',
  '14 mars 2026',
  '14 de marzo de 2026',
  'Sa, 14.03.2026',
  '14MAR2026',
  '2026年3月14日',
  '2026년 3월 14일',
  '令和8年3月14日',
  '46095',
])('%s is 14 March 2026', (written) => {
  expect(read(dates(written))).toEqual(['2026-03-14 100 x']);
});

test.each([
  '-1234.5',
  '−1,234.50',
  '(1 234,50)',
  '1.234,50-',
  '-€1234.50',
  '€ -1234,5',
  "1'234.50 DR",
  '-１２３４．５ EUR',
])('%s is spending of 1,234.50', (written) =>
  expect(read(amounts(written, '7'))).toEqual(['2026-12-14 123450 x', 'income']),
);

test('the decimal mark is decided for the whole column', () => {
  expect(partsOf(read(amounts('1.250', '3')), 1)).toEqual(['125000', '300']);
  expect(partsOf(read(amounts('1,250', '3')), 1)).toEqual(['125000', '300']);
  expect(partsOf(read(amounts('1.250', '3.5')), 1)).toEqual(['125', '350']);
  expect(partsOf(read(amounts('1,250', '3'), 'KWD'), 1)).toEqual(['1250', '3000']);
  expect(partsOf(read(amounts('1.250', '3'), 'EUR', { decimalMark: '.' }), 1)).toEqual(['125', '300']);
  expect(partsOf(read(amounts('1,50', '2,50', '3.50')), 1)).toEqual(['150', '250', 'unreadable']);
});

test('an amount is never rounded or guessed at', () => {
  const bad = ['1.2345', 'about 3', '#REF!', '1e3', '2+3', '1000000000.01'];
  expect(read(amounts('1.50', ...bad)).slice(1)).toEqual(bad.map(() => 'unreadable'));
  expect(read(amounts('12.5'), 'JPY')).toEqual(['unreadable']);
  expect(read('Date,Note,Amount\n2026-12-14,Tea,3\n2026-12-15,Sofa,1,250.00')).toEqual([
    '2026-12-14 300 Tea',
    'unreadable',
  ]);
});

test('one date settles the order for all, and with none or two that disagree it asks', () => {
  expect(partsOf(read(dates('03/04/2026', '13/04/2026')), 0)).toEqual(['2026-04-03', '2026-04-13']);
  expect(partsOf(read(dates('03/04/2026', '04/13/2026')), 0)).toEqual(['2026-03-04', '2026-04-13']);
  expect(read(dates('03/04/2026', '05/04/2026'))).toBe('asks dateOrder');
  expect(read(dates('13/04/2026', '04/13/2026'))).toBe('asks dateOrder');
  expect(read(dates('03/04/2026'), 'EUR', { dateOrder: 'mdy' })).toEqual(['2026-03-04 100 x']);
  expect(read(dates('2026-02-28', '2026-02-30', 'pending'))).toEqual([
    '2026-02-28 100 x',
    'unreadable',
    'noDate',
  ]);
});

test('a missing year is asked for, and a list may cross New Year in either direction', () => {
  expect(read(dates('30 Dec', '2 Jan'))).toBe('asks year');
  expect(partsOf(read(dates('30 Dec', '2 Jan'), 'EUR', { year: 2027 }), 0)).toEqual([
    '2026-12-30',
    '2027-01-02',
  ]);
  expect(partsOf(read(dates('2.1.', '30.12.'), 'EUR', { year: 2027 }), 0)).toEqual([
    '2027-01-02',
    '2026-12-30',
  ]);
});

test('it asks when two columns could be the amount, or either sign could be spending', () => {
  const twoColumns = 'Date,Price,Total\n2026-12-14,2.00,6.00';
  expect(read(twoColumns)).toBe('asks amount');
  expect(read('Date,Steps\n2026-12-14,9000')).toBe('asks amount');
  expect(read(twoColumns, 'EUR', { amount: 2 })).toEqual(['2026-12-14 600 null']);
  expect(read(amounts('5', '6', '-7'))).toBe('asks spending');
  expect(partsOf(read(amounts('5', '6', '-7'), 'EUR', { spending: 'positive' }), 1)).toEqual([
    '500',
    '600',
    'income',
  ]);
});

test('a direction in unknown words can be pointed out', () => {
  const text = 'Dzień;Kwota;Rodzaj;Opis\n14.12.2026;5;Wydatek;Chleb\n15.12.2026;9;Przychód;Zwrot';
  expect(read(text, 'PLN', { amount: 1, direction: 2, spending: '=Wydatek' })).toEqual([
    '2026-12-14 500 Chleb',
    'notSpending',
  ]);
});

test('a note may span lines, but a stray quotation mark swallows no row', () => {
  expect(read(sheet('2026-12-14;1;"two\nlines"', '2026-12-15;2;"open', '2026-12-16;3;last'))).toEqual([
    '2026-12-14 100 two lines',
    '2026-12-15 200 open',
    '2026-12-16 300 last',
  ]);
});

test('a legacy encoding is read, and a wrong guess can be corrected', () => {
  const german = 'Datum;Betrag;Empfänger\n14.12.2026;-3,20;Bäckerei Müller in der Straße';
  expect(read(Buffer.from(german, 'latin1'))).toEqual(['2026-12-14 320 Bäckerei Müller in der Straße']);
  const big5 = Buffer.concat([Buffer.from(sheet('2026-12-14;80;')), Buffer.from('a4c8c05c', 'hex')]);
  expect(read(big5, 'TWD', { encoding: 'Big5' })).toEqual(['2026-12-14 8000 午餐']);
});

test.each([
  ['workbook', 'PK\x03\x04\x14\0'],
  ['workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['workbook', '\n<html><table><tr><td>2026-12-14</td></tr></table></html>'],
  ['notText', '%PDF-1.7\n1 0 obj'],
  ['notText', Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806000000', 'hex')],
  ['empty', ''],
  ['empty', '\ufeff\n \n'],
  ['tooManyRows', sheet('2026-12-14;1\n'.repeat(100_001))],
])('refusal %#: %s', (refusal, content) => {
  expect(() => read(content)).toThrow(`csv.refusals.${refusal}`);
});

describe('on anything at all', () => {
  const bits = [
    '2026-12-14',
    '3/4',
    '31.12.26',
    'Dec',
    '-12.50',
    '1,250',
    '€',
    'Date',
    'Amount',
    'Refund',
    ',',
    ';',
    '\t',
    '"',
    ' ',
    '\n',
    '\r',
    '\ufeff',
  ];
  const jumble = fc
    .array(fc.oneof({ arbitrary: fc.constantFrom(...bits), weight: 6 }, fc.string({ unit: 'binary' })), {
      size: 'medium',
    })
    .map((parts) => parts.join(''));

  test('the reader refuses with a reason or gives expenses that can be stored', () => {
    const answers = { year: 2026, dateOrder: 'dmy', spending: 'all' };
    fc.assert(
      fc.property(fc.oneof(jumble, jumble.map(sheet), fc.uint8Array({ size: 'medium' })), (content) => {
        let rows = [];
        try {
          ({ rows } = readCsv(Buffer.from(content), 'EUR', answers));
        } catch (error) {
          expect(error).toBeInstanceOf(RuleError);
        }
        return rows.every(({ expense, reason }) =>
          expense ? isDay(expense.date) && expense.amount > 0 && expense.amount <= LIMITS.amount : !!reason,
        );
      }),
      runs(300),
    );
  });

  test('every line is a title, the header or a row of the preview', () => {
    const line = jumble.map((text) => text.replace(/[\0-\x1f]/g, ' '));
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const marked = lines.map((text, index) => `${text}<${index}>`);
        const text = `\ufeff${sheet('2026-12-14;1;first', ...marked)}`;
        const answers = {
          separator: 'semicolon',
          date: 0,
          amount: 1,
          year: 2026,
          dateOrder: 'dmy',
          spending: 'all',
        };
        const { above, header } = tableOf(text.slice(1), 'semicolon');
        const listed = readCsv(Buffer.from(text), 'EUR', answers).rows.map((row) => row.line);
        const shown = [...above, header, ...listed].flatMap(({ cells }) => cells).join();
        expect(lines.map((_, index) => `<${index}>`).filter((mark) => !shown.includes(mark))).toEqual([]);
      }),
      runs(200),
    );
  });
});
