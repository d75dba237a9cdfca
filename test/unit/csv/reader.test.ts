import { read } from './read';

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
  expect(read(`${amounts(written)}\n2026-12-14;7;Salary`)).toEqual(['2026-12-14 123450 x', 'income']),
);

test('the decimal mark is decided for the whole column', () => {
  expect(partsOf(read(amounts('1.250', '3')), 1)).toEqual(['125000', '300']);
  expect(partsOf(read('Date,Amount\n2026-12-14,"1,250"'), 1)).toEqual(['125000']);
  expect(read(amounts('1,250', '3'))).toBe('asks decimalMark');
  expect(read('Date,Amount\n2026-12-14,33.333')).toBe('asks decimalMark');
  expect(partsOf(read(amounts('1.250', '3.5')), 1)).toEqual(['125', '350']);
  expect(partsOf(read(amounts('1,250', '3'), 'KWD'), 1)).toEqual(['1250', '3000']);
  expect(partsOf(read(amounts('1.250', '3'), 'EUR', { decimalMark: '.' }), 1)).toEqual(['125', '300']);
  expect(partsOf(read(amounts('1,50', '2,50', '4,5', '3.50', '0.125')), 1)).toEqual([
    '150',
    '250',
    '450',
    '350',
    'unreadable',
  ]);
});

test('an amount is rounded half up, and never guessed at', () => {
  const bad = ['about 3', '#REF!', '1e3', '2+3', '1000000000.01'];
  expect(read(amounts('1.50', ...bad)).slice(1)).toEqual(bad.map(() => 'unreadable'));
  expect(partsOf(read(amounts('33.33333333', '1.005', '0.004', '9.99999')), 1)).toEqual([
    '3333',
    '101',
    'noAmount',
    '1000',
  ]);
  expect(partsOf(read(amounts('12.5'), 'JPY'), 1)).toEqual(['13']);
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
    'unclear',
  ]);
});

test('a direction in unknown words can be pointed out', () => {
  const text = 'Dzień;Kwota;Rodzaj;Opis\n14.12.2026;5;Wydatek;Chleb\n15.12.2026;9;Przychód;Zwrot';
  expect(read(text, 'PLN', { amount: 1, direction: 2, spending: '=Wydatek' })).toEqual([
    '2026-12-14 500 Chleb',
    'unclear',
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
  ['tooManyColumns', `${'x;'.repeat(99)}Date;Amount`],
  ['notText', '%PDF-1.7\n1 0 obj'],
  ['notText', Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806000000', 'hex')],
  ['empty', ''],
  ['empty', '\ufeff\n \n'],
  ['tooManyRows', sheet('2026-12-14;1\n'.repeat(200_001))],
])('refusal %#: %s', (refusal, content) => {
  expect(() => read(content)).toThrow(`csv.refusals.${refusal}`);
});
