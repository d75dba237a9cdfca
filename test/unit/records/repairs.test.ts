import { trashExpense } from '@/db/ledger/trash';
import { undoRecorded } from '@/db/linked-expenses/record';
import {
  getRepair,
  listOpenRepairs,
  listRepairs,
  moveRepair,
  moveRepairBack,
  recordRepairExpense,
  saveRepair,
  sumRepairs,
} from '@/db/records/repairs';
import { lacksExpense, offersExpense } from '@/domain/records/repair';

import { dump, openHousehold } from '../../support/household';
import { tablesScannedBy } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };
const TAP = {
  id: 'tap',
  title: 'Tap',
  vendor: null,
  location: null,
  cost: 8500,
  status: 'open',
  openedOn: '2026-12-01',
  closedOn: null,
};
const expense = (id) => ({
  id,
  amount: 8500,
  refund: false,
  categoryId: 'household',
  date: '2027-01-08',
  note: 'Tap',
  source: 'repair',
});

let home;
beforeEach(async () => {
  home = await openHousehold();
  await home.write(saveRepair, TAP);
});

test('a repair counts as open while open or in progress', async () => {
  await home.write(saveRepair, {
    ...TAP,
    id: 'old',
    status: 'done',
    openedOn: '2025-12-01',
    closedOn: '2026-01-08',
  });
  await home.write(saveRepair, { ...TAP, id: 'roof', status: 'done', cost: 20000 });
  await home.write(saveRepair, { ...TAP, id: 'bike', status: 'in_progress', cost: null });
  expect(await home.read(listOpenRepairs)).toHaveLength(2);
  expect(await home.read(sumRepairs)).toEqual({ open: 2, expected: 8500, pastYear: 20000 });
  expect((await home.read(listRepairs, PAGE)).map(({ id }) => id)).toEqual(['tap', 'bike', 'roof', 'old']);
  expect(
    await tablesScannedBy(home, () => Promise.all([home.read(listRepairs, PAGE), home.read(sumRepairs)])),
  ).toEqual([]);
});

test('finishing twice has one effect, offers the cost and records nothing by itself', async () => {
  const before = await dump(home);
  const [first, second] = await Promise.all([
    home.write(moveRepair, TAP, 'done'),
    home.write(moveRepair, TAP, 'done'),
  ]);
  expect(first.repair.closedOn).toBe('2027-01-08');
  expect([offersExpense(first), second]).toEqual([true, null]);
  expect(await home.sql('SELECT id FROM expenses')).toEqual([]);
  await home.write(moveRepairBack, first);
  expect(await dump(home)).toEqual(before);
});

test('one with no cost is asked for it when it is finished, once, and it may be 0', async () => {
  expect(offersExpense(await home.write(saveRepair, { ...TAP, status: 'done', cost: null }))).toBe(true);
  expect(offersExpense(await home.write(saveRepair, { ...TAP, status: 'done' }))).toBe(false);
  await home.write(recordRepairExpense, 'tap', { ...expense('a'), amount: 0 });
  const repair = await home.read(getRepair, 'tap');
  expect([repair.cost, lacksExpense(repair), await home.sql('SELECT id FROM expenses')]).toEqual([
    0,
    false,
    [],
  ]);
});

test('reopening clears the closing date, and closing before opening is refused', async () => {
  const { repair } = await home.write(moveRepair, TAP, 'done');
  expect((await home.write(saveRepair, { ...repair, status: 'in_progress' })).repair.closedOn).toBeNull();
  await expect(home.write(saveRepair, { ...repair, closedOn: '2026-11-30' })).rejects.toMatchObject({
    details: { field: 'closedOn' },
  });
});

test('its cost becomes one expense, even if that is trashed and the repair finished again', async () => {
  const { repair } = await home.write(moveRepair, TAP, 'done');
  await Promise.all(['a', 'b'].map((id) => home.write(recordRepairExpense, 'tap', expense(id))));
  expect(await home.sql('SELECT id, source FROM expenses')).toEqual([['a', 'repair']]);
  expect(await home.read(getRepair, 'tap')).toMatchObject({ expenseTrashed: false });
  await home.write(trashExpense, 'a');
  expect(await home.read(getRepair, 'tap')).toMatchObject({ expenseTrashed: true });
  await home.write(moveRepair, repair, 'open');
  expect(offersExpense(await home.write(saveRepair, { ...TAP, status: 'done' }))).toBe(false);
});

test('Undo of the expense lets it be recorded again', async () => {
  await home.write(moveRepair, TAP, 'done');
  await home.write(undoRecorded, await home.write(recordRepairExpense, 'tap', expense('a')));
  expect(lacksExpense(await home.read(getRepair, 'tap'))).toBe(true);
});
