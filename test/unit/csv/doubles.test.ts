import { undoImport } from '@/db/csv/import';
import { splitExpense } from '@/db/ledger/split';
import { emptyTrash, trashExpense } from '@/db/ledger/trash';

import {
  answered,
  commit,
  decided,
  entriesOf,
  importText,
  preview,
  reasonsOf,
  record,
  sheet,
} from './importing';
import { dump, openHousehold } from '../../support/household';

const FARES = sheet('2027-01-04,2.80,Bus,', '2027-01-04,2.80,Bus,');
const statement = (...rows) => ['Date,Description,Amount,Status', ...rows].join('\n');

let home;
beforeEach(async () => (home = await openHousehold()));

const reasons = async (text, options?) => reasonsOf(await preview(home, text, options));

test('two equal fares stay two, a second import adds nothing, and a longer file adds only the rest', async () => {
  await importText(home, FARES);
  await importText(home, FARES);
  expect(await entriesOf(home)).toHaveLength(2);
  const longer = `${FARES}\n2027-01-04,2.80,Bus,\n2027-01-04,2.80,Tram,\n2027-01-05,2.80,Bus,`;
  expect(await reasons(longer)).toEqual(['recorded', 'recorded', 'new', 'new', 'new']);
  expect(await reasons(sheet('2027-01-05,2.80,Bus,'))).toEqual(['new']);
});

test('a row is known again after an edit, in the trash and once that is emptied', async () => {
  const { id } = await importText(home, FARES);
  await record(home, { id: `${id}-0`, date: '2026-06-01', amount: 999, note: 'Edited' });
  await home.write(trashExpense, `${id}-1`);
  expect((await reasons(FARES)).sort()).toEqual(['dismissed', 'recorded']);
  await home.write(emptyTrash);
  expect((await reasons(FARES)).sort()).toEqual(['dismissed', 'recorded']);
});

test('a row is known again whatever is guessed, and in a file that was saved anew', async () => {
  const text = 'Date,Store,Item,Amount\n01/02/2027,Market,Towels,20.50';
  const as = (corrected) => ({ corrections: { 0: corrected } });
  await commit(home, await preview(home, text, as({ dateOrder: 'dmy', note: 2 })));
  expect(await reasons(text, as({ dateOrder: 'mdy', note: null, spending: 'negative' }))).toEqual([
    'recorded',
  ]);
  expect(await reasons('Store;Date;Item;Amount;Paid by\nMarket;1.2.27;TOWELS;20,5;Ann')).toEqual([
    'recorded',
  ]);
});

test('a row that format 1 imported is known, with a blank note, without its fee, or as the wrong kind', async () => {
  for (const key of ['2027-01-01 1200 ', '2027-01-02 100 cash', '2027-01-03 900 salary']) {
    const id = await record(home, { source: 'import' });
    await home.sql('INSERT INTO imported_rows (id, key, expense_id) VALUES (?, ?, ?)', [id, key, id]);
  }
  const text =
    'Date,Store,Item,Amount,Fee\n2027-01-01,,Rent,-1200,\n2027-01-02,Cash,,-100,2\n2027-01-03,Salary,,900,';
  expect(await reasons(text)).toEqual(['recorded', 'recorded', 'recorded']);
});

test('an equal row with another of the bank’s numbers is asked about', async () => {
  const fare = (id) => `Date,Note,Amount,Transaction ID\n2027-01-04,Bus,2.80,${id}`;
  await importText(home, fare('A1'));
  expect(await reasons(fare('B2'))).toEqual(['similar']);
});

test('a pending charge posts once, and hides no later one', async () => {
  await importText(home, statement('2027-01-01,Market,-77.70,Pending'));
  const posted = statement('2027-01-04,MARKET 0231,-77.70,Posted');
  expect(await reasons(posted)).toEqual(['recorded']);
  await importText(home, posted);
  expect(await reasons(`${posted}\n2027-01-05,Market,-77.70,Posted`)).toEqual(['recorded', 'new']);
  expect(await entriesOf(home)).toHaveLength(1);
});

test('a charge that moved without having been marked as pending is asked about', async () => {
  await importText(home, sheet('2027-01-01,77.70,Market,'));
  expect(await reasons(sheet('2027-01-04,77.70,Market,'))).toEqual(['similar']);
});

test('a pending charge that posts with a tip takes the new amount, until Undo', async () => {
  await importText(home, statement('2027-01-01,Diner,-50.00,Pending'));
  const before = await dump(home);
  const previewed = await preview(home, statement('2027-01-03,Diner,-60.00,Posted'));
  const imported = await commit(home, answered(previewed, 'same'));
  expect(await entriesOf(home)).toMatchObject([{ amount: 6000 }]);
  await home.write(undoImport, imported);
  expect(await dump(home)).toEqual(before);
});

test.each([
  ['2027-01-01,Shell,-1.00', '2027-01-03,SHELL 5744,-52.10', 'similar'],
  ['2027-01-01,Shell,-175.00', '2027-01-03,SHELL 5744,-52.10', 'similar'],
  ['2027-01-01,Shell,-4.20', '2027-01-03,SHELL 5744,-52.10', 'new'],
  ['2026-12-20,Hotel Lux,-277.70', '2026-12-31,Hotel Lux,-277.70', 'similar'],
  ['2026-12-01,Gym,-27.70', '2027-01-01,Gym,-27.70', 'new'],
])('after the pending %s, the posted %s is %s', async (pending, posted, reason) => {
  await importText(home, statement(`${pending},Pending`));
  expect(await reasons(statement(`${posted},Posted`))).toEqual([reason]);
});

test('a pending charge is in doubt if its own file has it posted later', async () => {
  const charge = (day, status) => `2027-01-0${day},Aldi,-77.70,${status}`;
  const { rows } = await preview(
    home,
    statement(charge(1, 'Pending'), charge(4, 'Posted'), charge(6, 'Pending')),
  );
  expect(rows.map(({ doubtful }) => !!doubtful)).toEqual([true, false, false]);
});

test('a pending charge that is cancelled is offered as a refund, once', async () => {
  await importText(home, statement('2027-01-01,Aldi,-77.70,Pending'));
  const cancelled = statement('2027-01-01,Aldi,-77.70,Reverted');
  expect(await reasons(cancelled)).toEqual(['unclear']);
  await commit(home, decided(await preview(home, cancelled), { Aldi: { included: true } }));
  expect((await entriesOf(home)).map(({ refund }) => refund).sort()).toEqual([false, true]);
  expect(await reasons(cancelled)).toEqual(['recorded']);
});

test('a declined try does not make a pending charge count twice', async () => {
  const declined = '2027-01-01,Aldi,-77.70,Declined';
  await importText(home, statement(declined, '2027-01-01,Aldi,-77.70,Pending'));
  expect(await reasons(statement(declined, '2027-01-04,Aldi,-77.70,Posted'))).toEqual([
    'cancelled',
    'recorded',
  ]);
});

test('a typed fare is paired with one bank row for good', async () => {
  await record(home, { note: 'Bus' });
  await importText(home, sheet('2027-01-03,2.80,CITY BUS 12,'));
  expect(await entriesOf(home)).toHaveLength(1);
  expect(await reasons(sheet('2027-01-04,2.80,CITY BUS 12,'))).toEqual(['new']);
  expect(await reasons(sheet('2027-01-03,2.80,CITY BUS 12,'))).toEqual(['recorded']);
});

test.each([
  ['same', 1],
  ['different', 2],
])('where only amount and day agree, "%s" is asked once', async (answer, count) => {
  await record(home, { amount: 2000, note: 'Haircut' });
  const text = sheet('2027-01-05,20.00,Petrol,');
  const previewed = await preview(home, text);
  expect(previewed.rows).toMatchObject([{ reason: 'similar', twin: { note: 'Haircut' } }]);
  await commit(home, answered(previewed, answer));
  expect(await entriesOf(home)).toHaveLength(count);
  expect(await reasons(text)).toEqual(['recorded']);
});

test('an entry is offered to the nearest row of its amount within three days, and a split one as a whole', async () => {
  await record(home, { amount: 1000 });
  await record(home, { amount: 3000, source: 'bill' });
  await record(home, { amount: 4000, refund: true });
  await home.write(trashExpense, await record(home, { amount: 5000 }));
  const id = await record(home, { amount: 6000 });
  await home.write(splitExpense, [
    { id, amount: 5900, categoryId: 'health' },
    { id: 'part', amount: 100, categoryId: 'gifts' },
  ]);
  const text = sheet(
    ...['06,10', '05,10', '08,30', '07,30', '04,40', '04,50', '04,60'].map((row) => `2027-01-${row}`),
  );
  expect(await reasons(text)).toEqual(['new', 'similar', 'new', 'similar', 'new', 'new', 'similar']);
});

test('a row that the user left out stays out, and its shop’s next one does not', async () => {
  const text = sheet('2027-01-04,5,Kiosk,', '2027-01-04,6,Tea,');
  await commit(home, decided(await preview(home, text), { Kiosk: { included: false } }));
  expect(await reasons(`${text}\n2027-01-20,7,Kiosk,`)).toEqual(['dismissed', 'recorded', 'new']);
});
