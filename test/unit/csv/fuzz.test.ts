import fc from 'fast-check';

import { readSource } from '@/domain/csv/formats/source';
import { LIMITS } from '@/domain/limits';
import { RuleError } from '@/domain/rule-error';
import { isDay } from '@/utils/days';

import { finish, readingOf, workbookOf } from './read';
import { runs } from '../../support/property';

const sheet = (...rows) => ['Date;Amount;Note', ...rows].join('\n');
const ANSWERS = { year: 2026, dateOrder: 'dmy', decimalMark: '.', spending: 'all' };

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
  'Fee',
  'Balance',
  '(refunded 3)',
  '<OFX><STMTTRN>',
  '<DTPOSTED>20261214<TRNAMT>',
  '<tr><td colspan=-3>',
  '!Type:Bank\nD',
  '\n^\n',
  '\nT',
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

function readsOrRefuses(content) {
  try {
    return readingOf(content, 'EUR', ANSWERS).rows.every(({ expense, reason }) =>
      expense ? isDay(expense.date) && expense.amount > 0 && expense.amount <= LIMITS.amount : !!reason,
    );
  } catch (error) {
    if (error instanceof RuleError) return true;
    throw error;
  }
}

test('any text or bytes are refused with a reason, or give entries that can be stored', () => {
  const opening = fc.constantFrom('', 'Date;Amount;Note\n', '<OFX>', '<table>', '!Type:Bank\n');
  const text = fc.tuple(opening, jumble).map((parts) => parts.join(''));
  fc.assert(fc.property(fc.oneof(text, text, fc.uint8Array({ size: 'medium' })), readsOrRefuses), runs(300));
});

test.each(['xlsx', 'xls', 'ods'])('so is a damaged %s file', (type) => {
  // SheetJS logs each record that it does not know.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const sound = workbookOf(type, {
    Bank: [
      ['Date', 'Amount'],
      ['2026-12-14', 12.5],
    ],
  });
  const damage = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { maxLength: 6 });
  fc.assert(
    fc.property(fc.noBias(damage), fc.nat(4 * sound.length), (changes, length) => {
      const bytes = Buffer.from(sound);
      for (const [at, value] of changes) bytes[at] = value;
      return readsOrRefuses(bytes.subarray(0, length));
    }),
    runs(60),
  );
});

test('no line vanishes, whatever quotation marks stand around it', () => {
  const line = jumble.map((text) => text.replace(/[\0-\x1f!^]/g, ' '));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const marked = lines.map((text, index) => `${text}<${index}>`);
      const bytes = Buffer.from(`\ufeff${sheet('2026-12-14;1;first', ...marked)}`);
      const [page] = finish(readSource(bytes, { separator: 'semicolon' })).pages;
      const shown = page.lines.flatMap(({ cells }) => cells).join();
      expect(lines.map((_, index) => `<${index}>`).filter((mark) => !shown.includes(mark))).toEqual([]);
    }),
    runs(200),
  );
});

test('rows with stray quotation marks in their notes all stay rows', () => {
  const note = fc.constantFrom(
    'Tea',
    '"Corner diner',
    'Pizza 12"',
    '"Said ""no"""',
    '"two\nlines"',
    'a "b" c',
  );
  fc.assert(
    fc.property(fc.array(note, { minLength: 1 }), (notes) => {
      const text = [
        'Date,Note,Amount',
        ...notes.map((each, index) => `2026-12-14,${each},${index + 1}`),
      ].join('\n');
      expect(readingOf(text).rows.map(({ expense }) => expense?.amount)).toEqual(
        notes.map((_, index) => 100 * (index + 1)),
      );
    }),
    runs(200),
  );
});
