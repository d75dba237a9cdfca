import { saveBill } from '@/db/bills/bills';
import { listDues } from '@/db/bills/due';
import { confirmBills } from '@/db/bills/settling';
import { rescaleTo } from '@/db/currency';
import { findViolations } from '@/db/invariants/violations';
import { listEntries, sumEntries } from '@/db/ledger/entries';
import { restoreExpense, trashExpense } from '@/db/ledger/trash';
import { getBalances, listPersonsShares } from '@/db/people/balances';
import { listDealingsOf } from '@/db/people/dealings';
import { archivePerson, deletePerson, listPeople, savePerson } from '@/db/people/people';
import { saveRepayment } from '@/db/people/repayments';
import { listPayers, setUsualSplit } from '@/db/people/sharing';
import { searchHousehold } from '@/db/search/search';
import { updateSettings } from '@/db/settings';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { refundFor } from '@/domain/ledger/expense';
import { NOT_SHARED, usualSharingOf } from '@/domain/people/sharing';
import { switchLanguage } from '@/i18n/i18n';

import { balancesIn, openFlat, paidBy } from './flat';
import { planOf, statementsOf } from '../../support/query-plans';
import { spend } from '../ledger/spend';

const PAGE = { limit: 40, offset: 0 };
const repay = (home, id, payment) =>
  home.write(saveRepayment, { ...payment, id, date: '2027-01-08', note: null });
const planIn = async (home) => (await home.read(getBalances)).plan;

test('the odd cent of 100.00 goes round', async () => {
  const home = await openFlat();
  await spend(home, { amount: 10_000, ...paidBy('ana') });
  expect(await balancesIn(home)).toEqual([6666, -3333, -3333]);
  await spend(home, { amount: 10_000, ...paidBy('ana') }, { amount: 10_000, ...paidBy('ana') });
  expect(await balancesIn(home)).toEqual([20_000, -10_000, -10_000]);
});

test('balances follow the trash, a change of currency and a refund', async () => {
  const home = await openFlat();
  const [, { id }] = await spend(home, { date: '2027-01-01' }, { amount: 10_100, ...paidBy('ben') });
  await home.write(trashExpense, id);
  expect(await balancesIn(home)).toEqual([0, 0, 0]);
  await home.write(restoreExpense, id);
  await home.write(rescaleTo, 'JPY');
  expect(await balancesIn(home)).toEqual([-34, 67, -33]);
  await spend(home, refundFor((await home.read(listEntries, PAGE, ALL_ENTRIES))[0], 0));
  expect(await balancesIn(home)).toEqual([0, 0, 0]);
});

test.each([
  ['JPY', 2, [0, 0, 0]],
  ['KWD', 2, [0, 0, 0]],
  ['KWD', 1, [expect.any(Number), 0, expect.any(Number)]],
])('after a change to %s, those whom %i payments had settled stay so', async (currency, made, balances) => {
  const home = await openFlat();
  await spend(
    home,
    ...[1040, 1040, 1040, 1040].map((amount) => ({ amount, ...paidBy('ana', { ana: 1, ben: 4, cleo: 2 }) })),
  );
  for (const payment of (await planIn(home)).slice(0, made)) await repay(home, payment.fromId, payment);
  await home.write(rescaleTo, currency);
  expect(await balancesIn(home)).toEqual(balances);
});

test('a repayment, whole or part, leaves the other payments and is no spending', async () => {
  const home = await openFlat(['Ana', 'Ben', 'Cleo', 'Dan', 'Eve']);
  await spend(
    home,
    { amount: 7000, ...paidBy('ana', { cleo: 45, dan: 25 }) },
    { amount: 3000, ...paidBy('ben', { dan: 10, eve: 20 }) },
  );
  const [first, second, ...others] = await planIn(home);
  await repay(home, 'part', { ...first, amount: first.amount - 1 });
  await repay(home, 'whole', second);
  expect(await planIn(home)).toEqual([{ ...first, amount: 1 }, ...others]);
  expect((await home.read(sumEntries, ALL_ENTRIES)).total).toBe(10_000);
  expect(await home.read(listDealingsOf, PAGE, 'cleo')).toHaveLength(2);
  const shares = await home.read(listPersonsShares, { from: '2027-01-01', to: '2027-01-31' });
  expect(shares.map(({ person, total }) => `${person.name} ${total}`)).toEqual([
    'Cleo 4500',
    'Dan 3500',
    'Eve 2000',
  ]);
});

test('a bill is split in its own way or as usual, and never with someone who has left', async () => {
  const home = await openFlat();
  const bill = {
    kind: 'other',
    categoryId: 'housing',
    dayOfMonth: 8,
    firstMonth: '2027-01',
    intervalMonths: 1,
  };
  await home.write(setUsualSplit, paidBy('ana', { ana: 3, ben: 1, cleo: 1 }).division);
  await home.write(saveBill, { ...bill, id: 'gas', name: 'Gas', amount: 400 });
  await home.write(saveBill, { ...bill, id: 'rent', name: 'Rent', amount: 90_000, ...paidBy('ben') });
  await home.write(saveBill, { ...bill, id: 'gym', name: 'Gym', amount: 7, ...paidBy(null, {}) });
  await home.write(archivePerson, { id: 'cleo' });
  const dues = await home.read(listDues, '2027-01-08');
  await home.write(
    confirmBills,
    dues.map((due) => ({ due, amount: due.amount, date: due.dueDate, note: null })),
  );
  expect(await balancesIn(home)).toEqual([-44_900, 44_900, 0]);
});

test('someone with a history is archived with their debts, and still found', async () => {
  switchLanguage('en');
  const home = await openFlat();
  await spend(home, { amount: 300, ...paidBy('ana') });
  await expect(home.write(deletePerson, { id: 'cleo' })).rejects.toThrow('people.archiveHint');
  await expect(home.write(archivePerson, { id: 'ana' })).rejects.toThrow('people.meStays');
  await home.write(archivePerson, { id: 'cleo' });
  expect(await balancesIn(home)).toEqual([200, -100, -100]);
  expect((await home.read(searchHousehold, 'cléo')).groups).toMatchObject([{ group: 'people', count: 1 }]);
});

test('nothing is shared by one person, or with one purse', async () => {
  const [alone, family] = [await openFlat(['Ana']), await openFlat()];
  await family.write(updateSettings, { splitsCosts: false });
  for (const home of [alone, family]) expect(usualSharingOf(await home.read(listPayers))).toEqual(NOT_SHARED);
});

test('a household has at most twenty people, one of them me', async () => {
  const home = await openFlat([...'ABCDEFGHIJKLMNOPQRST']);
  const person = { id: 'u', name: 'U', colour: 'blue', me: true };
  await expect(home.write(savePerson, person)).rejects.toThrow('people.tooMany');
  await home.write(savePerson, { ...person, id: 't' });
  expect((await home.read(listPeople)).filter(({ me }) => me)).toMatchObject([{ name: 'U' }]);
});

test.each([
  'nonsense',
  '{}',
  '{"weights":[]}',
  '{"weights":["ana"]}',
  '{"weights":[["zed",1]]}',
  '{"weights":[["ana",0.5]]}',
  '{"weights":[["ana",1],["ana",1]]}',
])('data with the division %s is unsound', async (division) => {
  const home = await openFlat();
  await spend(home, paidBy('ana'));
  await home.sql('UPDATE expenses SET division = ?', [division]);
  expect(await home.read(findViolations)).toEqual([{ table: 'expenses', rule: 'division_is_sound' }]);
});

test('recording a repayment and showing the new balances reads no entry', async () => {
  const home = await openFlat();
  await spend(home, { amount: 9000, ...paidBy('ana') });
  const [payment] = await planIn(home);
  const statements = await statementsOf(home, async () => {
    await repay(home, 'repaid', payment);
    expect(await planIn(home)).toHaveLength(1);
  });
  expect(statements.filter(([sql]) => sql.includes('expenses'))).toEqual([]);
});

test('a shared entry’s odd cent is settled from the entries of its amount alone', async () => {
  const home = await openFlat();
  expect(await planOf(home, () => spend(home, { amount: 10_000, ...paidBy('ana') }))).toContain(
    'SEARCH expenses USING INDEX expenses_by_payer (paid_by=? AND amount=?)',
  );
});
