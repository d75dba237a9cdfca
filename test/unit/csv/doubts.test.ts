import { tallyOf } from '@/domain/csv/preview';

import { commit, decided, preview } from './importing';
import { readingOf } from './read';
import { openHousehold } from '../../support/household';

// "Zork", "Blip" and the like stand for words that no list has.

const verdictsOn = (lines, currency?) =>
  readingOf(lines.join('\n'), currency).rows.map(
    ({ reason, doubtful, expense }) => reason ?? `${expense.kind}${doubtful ? '?' : ''}`,
  );

const BANK = [
  'Date,Type,Payee,Memo,Amount,Balance',
  ...[1, 2, 3].map((day) => `2026-12-0${day},Card,Lidl,,-1${day}.20,`),
];

test.each([
  ['an unknown shop', 'Card,Zork,,-23.45', 'expense'],
  ['a round amount to a stranger', 'Direct debit,Zork,,-300.00', 'expense?'],
  ['a round rent', 'Direct debit,Landlord,,-900.00', 'expense'],
  ['cash', 'Card,ATM High St,,-100.00', 'expense'],
  ['a type that is not known', 'Blip,Zork,,-23.45', 'expense?'],
  ['a payment to nobody', 'Direct debit,,Zork,-23.45', 'expense?'],
  ['the only row that names a card', 'Direct debit,Zork Visa Blip,,-23.45', 'expense?'],
  ['a round amount to a shop’s own card', 'Direct debit,Target Card Blip,,-150.00', 'expense?'],
  ['a hint of savings', 'Direct debit,Zork Invest,,-23.45', 'expense?'],
  ['a hint of savings and a round amount', 'Direct debit,Zork Invest,,-300.00', 'unclear'],
  ['a transfer to a firm', 'Transfer,Zork Ltd,,-119.00', 'expense?'],
  ['money from a stranger', 'Credit,Zork,,40.00', 'income'],
  ['the very amount of a purchase coming back', 'Credit,Zork,,12.20', 'income?'],
  ['money from a hotel', 'Credit,Zork Hotel,,80.00', 'income?'],
  ['money from a chain', 'Credit,Ikea,,80.00', 'refund?'],
])('in a bank’s statement, %s', (_, row, verdict) => {
  expect(verdictsOn([...BANK, `2026-12-09,${row},`])).toEqual(['expense', 'expense', 'expense', verdict]);
});

test('money that goes both ways with a stranger is in doubt', () => {
  const rows = ['2026-12-08,Card,Zork,,-23.45,', '2026-12-09,Credit,Zork,,5.10,'];
  expect(verdictsOn([...BANK, ...rows]).slice(-2)).toEqual(['expense?', 'income?']);
});

test('so is a payment to the account’s holder', () => {
  expect(verdictsOn(['Holder,Ann Zork', ...BANK, '2026-12-09,Payment,Ann Zork,,-23.45,']).at(-1)).toBe(
    'expense?',
  );
});

test.each([
  ['Type', 'Zork', 'Blip'],
  ['Status', 'Completed', 'Blip'],
  ['Excluded', 'no', 'yes'],
])('in a list with no signs, so is a row whose %s is not the usual one', (heading, usual, odd) => {
  const rows = [usual, usual, odd].map((word, index) => `2026-12-14,Lidl,${index + 1}.10,${word}`);
  expect(verdictsOn([`Date,Payee,Amount,${heading}`, ...rows])).toEqual(['expense', 'expense', 'expense?']);
});

test('and an undated row that adds up those above it', () => {
  const rows = ['2026-12-14,Tea,3.10', ',Bus,2.00', ',Zork,5.10', '2026-12-15,Tea,3.10'];
  expect(verdictsOn(['Date,Note,Amount', ...rows])).toEqual(['expense', 'expense', 'expense?', 'expense']);
});

test('an amount that leaves one account and arrives in another is a transfer', () => {
  expect(
    verdictsOn([
      'Date,Account,Note,Amount',
      '2026-12-01,Main,Salary,900.00',
      '2026-12-02,Main,Zork,-41.50',
      '2026-12-02,Purse,Zork,41.50',
      '2026-12-05,Main,Blip,-17.30',
      '2026-12-07,Purse,Plugh,17.30',
      '2026-12-07,Main,Lidl,-17.30',
    ]),
  ).toEqual(['income', 'notSpending', 'notSpending', 'unclear', 'notSpending', 'expense']);
});

test('so is a row with both a paying and a receiving account', () => {
  const rows = [
    '2026-12-01,3.10,Main,,Zork',
    '2026-12-02,41.50,Main,Purse,Blip',
    '2026-12-03,9.00,,Main,Plugh',
  ];
  expect(verdictsOn(['Date,Amount,From account,To account,Note', ...rows])).toEqual([
    'expense',
    'notSpending',
    'income',
  ]);
});

test('a cancellation that repeats a purchase takes it back only by its approval number', () => {
  const rows = ['문구,4500,101,', '문구,4500,101,취소', '서점,900,102,취소', '서점,900,103,'];
  expect(
    verdictsOn(
      ['이용일,가맹점명,이용금액,승인번호,취소여부', ...rows.map((row) => `2026-12-14,${row}`)],
      'KRW',
    ),
  ).toEqual(['cancelled', 'cancelled', 'cancelled', 'expense?']);
});

test('leaving out a doubtful row does not leave out its shop’s later purchases', async () => {
  const home = await openHousehold();
  const first = await preview(
    home,
    [...BANK, '2026-12-09,Direct debit,Target Card Blip,,-150.00,'].join('\n'),
  );
  await commit(home, decided(first, { 'Target Card Blip': { included: false } }));
  const next = await preview(home, `${BANK[0]}\n2027-01-05,Card,Target 12,,-8.20,`);
  expect(tallyOf(next).total).toBe(820);
});

test('a payee that has been filed or left out is not in doubt the next month', async () => {
  const home = await openHousehold();
  const month = (number) =>
    [
      'Date,Payee,Amount,Balance',
      ...['Zork', 'Blip', 'Plugh'].map((name) => `2026-${number}-01,${name},-300.00,`),
    ].join('\n');
  const first = await preview(home, month(11));
  expect(tallyOf(first)).toMatchObject({ unsure: 3, total: 90000 });
  const filed = decided(first, { Zork: { categories: { expense: 'housing' } }, Blip: { included: false } });
  expect(tallyOf(filed)).toMatchObject({ unsure: 1, total: 60000 });
  await commit(home, filed);
  expect(tallyOf(await preview(home, month(12)))).toMatchObject({ unsure: 1, total: 60000 });
});
