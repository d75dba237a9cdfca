import { deleteBill, pauseBill } from '@/db/bills/bills';
import { getBillsOverview, listBillHistory, listBillsDue } from '@/db/bills/due';
import { confirmBills, reopenBills, skipBills, undoConfirm } from '@/db/bills/settling';
import { listEntries } from '@/db/ledger/entries';
import { purgeExpense, restoreExpense, restoreExpenses, trashExpense } from '@/db/ledger/trash';
import { restoreRows } from '@/db/removal';
import { averagePayment, paymentTrend, stateOf } from '@/domain/bills/instance';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';

import { openBilledHousehold } from './billing';
import { dump } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
});

const ledger = () => home.read(listEntries, PAGE, ALL_ENTRIES);
const history = () => home.read(listBillHistory, PAGE, 'rent');
const states = async () => (await history()).map(stateOf);
const confirm = (dues) => home.confirm(dues);

test('confirming twice records one expense, dated the due day, and Undo takes it back', async () => {
  await home.saveRent();
  const before = await dump(home);
  const dues = await home.waiting();
  const [confirmed, again] = await Promise.all([confirm(dues), confirm(dues)]);
  expect(again).toBeNull();
  expect(await ledger()).toMatchObject([
    { amount: 125000, categoryId: 'housing', date: '2027-01-01', note: 'Rent', source: 'bill' },
  ]);
  expect(await home.waiting()).toEqual([]);

  await home.write(undoConfirm, confirmed);
  expect(await dump(home)).toEqual(before);
  await confirm(dues);
  await home.write(undoConfirm, confirmed);
  expect(await states()).toEqual(['paid']);
});

test('another amount and day go to the expense and leave the typical amount alone', async () => {
  await home.saveRent();
  const [due] = await home.waiting();
  await home.write(confirmBills, [{ due, amount: 130000, date: '2027-01-04', note: null }]);
  expect(await ledger()).toMatchObject([{ amount: 130000, date: '2027-01-04' }]);
  expect(await home.read(listBillsDue, '2027-02-01')).toMatchObject([{ amount: 125000 }]);
});

test('a bill paid before its day is dated today and does not fall due again, and Undo leaves no trace', async () => {
  await home.saveRent({ dayOfMonth: 20 });
  const before = await dump(home);
  const upcoming = await home.read(listBillsDue, '2027-01-31');
  await home.write(undoConfirm, await confirm(upcoming));
  expect(await dump(home)).toEqual(before);

  await confirm(upcoming);
  expect(await ledger()).toMatchObject([{ date: '2027-01-08' }]);
  await home.openOn('2027-02-20');
  expect(await home.waitingDays()).toEqual(['2027-02-20']);
});

test('a skipped bill records nothing, stays skipped and can be reopened', async () => {
  await home.saveRent();
  const dues = await home.waiting();
  const skipped = await home.write(skipBills, dues);
  await home.openOn('2027-01-09');
  expect(await confirm(dues)).toBeNull();
  expect([await states(), await ledger()]).toEqual([['skipped'], []]);
  await home.write(reopenBills, skipped);
  expect(await home.waiting()).toEqual(dues);
});

test('a year of bills is confirmed with as many statements as one', async () => {
  await home.saveRent({ firstMonth: '2026-01' });
  const [first, ...rest] = await home.waiting();
  const forOne = await statementsOf(home, () => confirm([first]));
  expect(await statementsOf(home, () => confirm(rest))).toHaveLength(forOne.length);
  expect(await ledger()).toHaveLength(13);
});

test('an instance stays confirmed while its expense is trashed, restored or purged', async () => {
  await home.saveRent({ intervalMonths: 12 });
  const [{ expenseId }] = (await confirm(await home.waiting())).dues;
  await home.write(trashExpense, expenseId);
  expect(await states()).toEqual(['trashed']);
  await home.write(restoreExpense, expenseId);
  expect(await states()).toEqual(['paid']);
  await home.write(trashExpense, expenseId);
  await home.write(purgeExpense, expenseId);
  expect(await states()).toEqual(['purged']);
});

test.each([1, 20])(
  'a mistaken confirmation for day %i is reopened at once, and ends as one expense',
  async (dayOfMonth) => {
    await home.saveRent({ dayOfMonth });
    const open = () => home.read(listBillsDue, '2027-01-31');
    const dues = await open();
    await confirm(dues);
    const paid = await dump(home);
    await home.write(restoreExpenses, await home.write(reopenBills, dues));
    expect(await dump(home)).toEqual(paid);

    await home.write(reopenBills, dues);
    expect([await open(), await ledger()]).toEqual([dues, []]);
    const reopened = await dump(home);
    await home.write(undoConfirm, await confirm(dues));
    expect(await dump(home)).toEqual(reopened);
    await confirm(dues);
    expect(await home.sql('SELECT deleted_on FROM expenses')).toEqual([[null]]);
  },
);

test('"Paid this month" goes by the day of payment, in the household’s month', async () => {
  await home.saveRent({ firstMonth: '2026-11', dayOfMonth: 28, amount: 100 });
  const [november, december] = await home.waiting();
  await home.write(confirmBills, [{ due: november, amount: 130, date: '2027-01-08', note: null }]);
  await confirm([december]);
  const { rows, ...figures } = await home.read(getBillsOverview);
  expect(figures).toMatchObject({ paid: 130, leftToPay: 100 });
  expect(rows.at(-1)).toMatchObject({ group: 'settled', instance: { dueDate: '2026-11-28' } });

  await home.sql('UPDATE settings SET month_start = 25');
  expect(await home.read(getBillsOverview)).toMatchObject({ paid: 230, leftToPay: 0 });
});

test('a weekly bill counts with each turn that is left in the month', async () => {
  await home.saveRent({ intervalWeeks: 1, dayOfMonth: 8, amount: 1200 });
  expect(await home.read(getBillsOverview)).toMatchObject({ leftToPay: 4800, perMonth: 5200 });
});

test('changing or deleting the template leaves its expenses alone, and Undo brings its history back', async () => {
  await home.saveRent({ firstMonth: '2026-12' });
  const [december, january] = await home.waiting();
  await confirm([december]);
  const recorded = await ledger();
  await home.saveRent({ firstMonth: '2026-12', name: 'Flat', amount: 1, categoryId: 'gifts' });
  const before = await dump(home);

  const removed = await home.write(deleteBill, 'rent');
  await expect(confirm([january])).rejects.toThrow('errors.gone');
  expect([await ledger(), await home.waiting()]).toEqual([recorded, []]);
  await home.write(restoreRows, removed);
  expect(await dump(home)).toEqual(before);
});

test('the overview groups the bills and sums the month', async () => {
  await home.saveRent();
  await confirm(await home.waiting());
  await home.saveRent({ id: 'power', amount: 8000, dayOfMonth: 20, firstMonth: '2026-12' });
  await home.saveRent({ id: 'insurance', amount: 24000, firstMonth: '2027-06', intervalMonths: 12 });
  await home.saveRent({ id: 'gym', amount: 2900, dayOfMonth: 15 });
  await home.write(pauseBill, 'gym');

  const { rows, ...figures } = await home.read(getBillsOverview);
  expect(rows.map(({ group, key }) => `${group} ${key}`)).toEqual([
    'waiting 2026-12-20 power',
    'upcoming 2027-01-20 power',
    'upcoming 2027-02-01 rent',
    'upcoming 2027-06-01 insurance',
    'settled 2027-01-01 rent',
    'paused gym',
  ]);
  expect(figures).toMatchObject({ leftToPay: 16000, inArrears: true, paid: 125000, perMonth: 135000 });
});

test('the average needs two payments and passes over skipped months', async () => {
  await home.saveRent({ firstMonth: '2026-11' });
  const [november, december, january] = await home.waiting();
  await confirm([november]);
  await home.write(skipBills, [december]);
  expect(averagePayment(await history())).toBeNull();
  await confirm([{ ...january, amount: 130001 }]);
  expect(averagePayment(await history())).toEqual({ count: 2, average: 127501 });
});

test('the chart shows the last six payments, once they differ', async () => {
  await home.saveRent({ firstMonth: '2026-07', amount: 100 });
  const dues = await home.waiting();
  await confirm(dues.slice(0, 6));
  expect(paymentTrend(await history())).toBeNull();
  await confirm([{ ...dues[6], amount: 120 }]);
  expect(paymentTrend(await history()).map(({ total }) => total)).toEqual([100, 100, 100, 100, 100, 120]);
});
