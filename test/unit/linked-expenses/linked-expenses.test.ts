import { listBillHistory } from '@/db/bills/due';
import { reopenBills } from '@/db/bills/settling';
import { findViolations } from '@/db/invariants/violations';
import { editExpense } from '@/db/ledger/expenses';
import { splitExpense } from '@/db/ledger/split';
import { purgeExpense, restoreExpense, trashExpense } from '@/db/ledger/trash';
import { restoreRecords, undoRecorded } from '@/db/linked-expenses/record';
import {
  deleteRepair,
  getRepair,
  moveRepair,
  moveRepairBack,
  recordRepairExpense,
  saveRepair,
} from '@/db/records/repairs';
import { findCraving } from '@/db/savings/craving-queries';
import {
  applyDecision,
  decideCraving,
  deleteCraving,
  recordCravingExpense,
  saveCraving,
} from '@/db/savings/cravings';
import { deleteMove, listMoves, recordRewardExpense, saveMove } from '@/db/savings/moves';
import { sumResisted } from '@/db/savings/resisted';

import { dump } from '../../support/household';
import { openBilledHousehold } from '../bills/billing';

const [PAGE, TODAY] = [{ limit: 40, offset: 0 }, '2027-01-08'];
const TAP = {
  id: 'it',
  title: 'Tap',
  vendor: null,
  location: null,
  status: 'done',
  openedOn: TODAY,
  closedOn: null,
};
const LAMP = { id: 'it', name: 'Lamp', threshold: 3, tags: [] };

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
});
afterEach(async () => expect(await home.read(findViolations)).toEqual([]));

const expense = (amount, id = 'e') => ({
  id,
  amount,
  refund: false,
  categoryId: 'leisure',
  date: TODAY,
  note: null,
  source: 'manual',
});
const ledger = async () => (await home.sql('SELECT amount FROM expenses WHERE deleted_on IS NULL')).flat();
const move = (id, amount, jarId = 'reward', date = TODAY) =>
  home.write(saveMove, { id, jarId, amount, date, note: null });
const decide = async (status) => home.write(decideCraving, await home.read(findCraving, 'it'), status);
const split = (id) =>
  home.write(splitExpense, [
    { id, amount: 20, categoryId: 'leisure' },
    { id: 'part', amount: 10, categoryId: 'gifts' },
  ]);

/** The records with an amount of their own. Each starts at 25. */
const PRICED = {
  repair: {
    make: () => PRICED.repair.edit(25),
    edit: (cost) => home.write(saveRepair, { ...TAP, cost }),
    record: (made) => home.write(recordRepairExpense, 'it', made),
    remove: () => home.write(deleteRepair, TAP),
    shown: async () => (await home.read(getRepair, 'it')).cost,
  },
  craving: {
    make: () => PRICED.craving.edit(25).then(() => decide('bought')),
    edit: (price) => home.write(saveCraving, { ...LAMP, price }),
    record: (made) => home.write(recordCravingExpense, 'it', made),
    remove: () => home.write(deleteCraving, LAMP),
    shown: async () => (await home.read(findCraving, 'it')).price,
  },
  treat: {
    make: () => move('fund', 100, 'reward', '2027-01-01').then(() => move('it', -25)),
    edit: (amount) => move('it', -amount),
    record: (made) => home.write(recordRewardExpense, 'it', made),
    remove: () => home.write(deleteMove, 'it'),
    shown: async () => -(await home.read(listMoves, PAGE, 'reward'))[0].amount,
  },
};

const BILL = {
  make: () => home.saveRent({ amount: 25 }),
  record: async ({ amount }) => (await home.confirm([{ ...(await home.waiting())[0], amount }])).dues[0],
  shown: async () => (await home.read(listBillHistory, PAGE, 'rent'))[0].paid,
};

describe.each(Object.entries({ ...PRICED, bill: BILL }))(
  'a %s follows its expense of 30',
  (_, { make, record, shown }) => {
    let id;
    beforeEach(async () => {
      await make();
      id = (await record(expense(30))).expenseId;
    });

    test('as it is recorded, edited, trashed and restored', async () => {
      expect(await shown()).toBe(30);
      await home.write(editExpense, expense(45, id));
      expect(await shown()).toBe(45);
      const before = await dump(home);
      await home.write(restoreExpense, await home.write(trashExpense, id));
      expect(await dump(home)).toEqual(before);
    });

    test('as it is split, and its first part trashed and purged', async () => {
      await split(id);
      expect(await shown()).toBe(30);
      await home.write(purgeExpense, await home.write(trashExpense, id));
      expect(await shown()).toBe(10);
      await home.write(editExpense, expense(12, 'part'));
      expect(await shown()).toBe(12);
    });
  },
);

describe.each(Object.entries(PRICED))('the expense of a %s', (_, { make, edit, record, remove, shown }) => {
  beforeEach(async () => {
    await make();
    await record(expense(30));
  });

  test('follows an edit of the record, unless it is split', async () => {
    await edit(45);
    expect(await ledger()).toEqual([45]);
    await edit(30);
    await split('e');
    await expect(edit(45)).rejects.toThrow('linked.split');
  });

  test('cannot be turned into a refund', async () => {
    await expect(home.write(editExpense, { ...expense(30), refund: true })).rejects.toThrow(
      'linked.staysExpense',
    );
  });

  test('is replaced only from the trash, and Undo leaves no trace of that', async () => {
    expect(await record(expense(40, 'second'))).toBeNull();
    await home.write(trashExpense, 'e');
    const before = await dump(home);
    const recorded = await record(expense(40, 'second'));
    expect([await shown(), await home.sql('SELECT id FROM expenses')]).toEqual([40, [['second']]]);
    await home.write(undoRecorded, recorded);
    expect(await dump(home)).toEqual(before);
  });

  test('leaves its amount on the record when it is purged', async () => {
    await home.write(purgeExpense, await home.write(trashExpense, 'e'));
    expect(await shown()).toBe(30);
  });

  test('outlives the record, which follows it again after Undo', async () => {
    const removed = await remove();
    await home.write(editExpense, expense(45));
    await home.write(restoreRecords, removed);
    expect([await shown(), await ledger()]).toEqual([45, [45]]);
  });
});

test('a trip takes the day of its expense, and keeps the part of it that is left', async () => {
  await home.write(editExpense, { ...expense(30), source: 'trip' });
  await home.sql(`INSERT INTO trips (id, date, expense_id) VALUES ('trip', ?, 'e')`, [TODAY]);
  await home.write(editExpense, { ...expense(30), date: '2027-01-05' });
  await split('e');
  await home.write(purgeExpense, await home.write(trashExpense, 'e'));
  expect(await home.sql('SELECT date, expense_id FROM trips')).toEqual([['2027-01-05', 'part']]);
});

test('a treat shares its day with its expense, which cannot outgrow the reward fund', async () => {
  await PRICED.treat.make();
  await PRICED.treat.record(expense(30));
  await move('it', -30, 'reward', '2027-01-03');
  expect(await home.sql('SELECT date FROM expenses')).toEqual([['2027-01-03']]);
  await expect(home.write(editExpense, expense(101))).rejects.toThrow('savings.errors.leftRewardFund');
});

describe('a record that is taken back', () => {
  test('is never both saved and spent: restoring its expense buys a resisted craving again', async () => {
    await PRICED.craving.make();
    await PRICED.craving.record(expense(30));
    await decide('active');
    await decide('resisted');
    expect([await ledger(), (await home.read(sumResisted)).amount]).toEqual([[], 30]);

    await move('spent', -1, 'nest_egg');
    await expect(home.write(restoreExpense, 'e')).rejects.toThrow('savings.errors.leftNestEgg');
    await home.write(deleteMove, 'spent');
    await home.write(restoreExpense, 'e');
    expect([await ledger(), (await home.read(sumResisted)).amount]).toEqual([[30], 0]);
    expect(await home.read(findCraving, 'it')).toMatchObject({ status: 'bought' });
  });

  test('sends every part to the trash, and restoring one confirms the bill again', async () => {
    await BILL.make();
    const due = await BILL.record({ amount: 30 });
    await split(due.expenseId);
    await home.write(reopenBills, [due]);
    expect([await ledger(), await home.waitingDays()]).toEqual([[], ['2027-01-01']]);
    await home.write(restoreExpense, 'part');
    expect([await BILL.shown(), await home.waitingDays()]).toEqual([10, []]);
  });

  test('takes no expense from a sheet that was still open', async () => {
    await PRICED.craving.edit(25);
    await home.write(applyDecision, await decide('bought'));
    await expect(PRICED.craving.record(expense(30))).rejects.toThrow('linked.takenBack');

    const { repair } = await home.write(saveRepair, { ...TAP, cost: 25, status: 'open' });
    await home.write(moveRepairBack, await home.write(moveRepair, repair, 'done'));
    await expect(PRICED.repair.record(expense(30))).rejects.toThrow('linked.takenBack');
  });
});
