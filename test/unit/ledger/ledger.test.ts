import { saveCategory } from '@/db/categories';
import { listEntries, sumEntries } from '@/db/ledger/entries';
import { addExpense, eraseExpense, saveExpense, saveExpenses } from '@/db/ledger/expenses';
import { getCategoryChoice, listNoteSuggestions } from '@/db/ledger/habits';
import {
  emptyTrash,
  listTrash,
  purgeExpense,
  purgeOldTrash,
  restoreExpense,
  trashExpense,
} from '@/db/ledger/trash';
import { ALL_ENTRIES, entryFilterOf } from '@/domain/ledger/entry-filter';
import { usualCategories } from '@/domain/ledger/likely-category';
import { daysLeftInTrash } from '@/domain/ledger/trash';
import { dayWithin, monthsStartingOn } from '@/domain/months';
import { catchUp } from '@/workflows/catch-up';

import { anExpense, spend } from './spend';
import { dump, openHousehold } from '../../support/household';
import { planOf, tablesScannedBy } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };

let home;
beforeEach(async () => {
  home = await openHousehold();
});

const filterOf = (asked) => entryFilterOf(monthsStartingOn(1), asked);
const lastUsed = async () => (await home.read(getCategoryChoice, 'expense')).lastUsedId;
const entries = (filter = ALL_ENTRIES) => home.read(listEntries, PAGE, filter);
const sum = (asked?) => home.read(sumEntries, filterOf(asked));
const trash = () => home.read(listTrash, PAGE);

describe('entries', () => {
  test('come by day, and within a day the last entered first', async () => {
    await spend(home, { note: 'first' }, { note: 'older', date: '2027-01-02' }, { note: 'second' });
    expect((await entries()).map(({ note }) => note)).toEqual(['second', 'first', 'older']);
  });

  test('carry the total of their whole day when a page ends within it', async () => {
    await spend(home, { amount: 100 }, ...[1, 2, 4].map((amount) => ({ amount, date: '2027-01-07' })));
    const totalsFrom = async (offset) =>
      (await home.read(listEntries, { limit: 2, offset }, ALL_ENTRIES)).map(({ daySums }) => daySums?.total);
    expect([await totalsFrom(0), await totalsFrom(2), await totalsFrom(4)]).toEqual([
      [100, 7],
      [7, undefined],
      [],
    ]);
  });

  test('a refund lowers its day, category and month: 30 less 10 is 20', async () => {
    await spend(home, { amount: 3000 }, { amount: 1000, refund: true });
    expect((await entries())[0]).toMatchObject({ amount: 1000, refund: true, daySums: { total: 2000 } });
    expect(await sum({ month: '2027-01', categoryId: 'groceries' })).toEqual({
      count: 2,
      total: 2000,
      income: 0,
    });
  });

  test('are filtered by day, month, year and category, and so are their day totals', async () => {
    await spend(
      home,
      { amount: 1 },
      { amount: 2, categoryId: 'health' },
      { amount: 4, date: '2027-01-31' },
      { amount: 8, date: '2027-12-31' },
      { amount: 16, date: '2026-12-31' },
    );
    const totals = [{ day: '2027-01-08' }, { month: '2027-01' }, { year: '2027' }, {}].map(sum);
    expect((await Promise.all(totals)).map(({ total }) => total)).toEqual([3, 7, 15, 31]);
    expect(await entries(filterOf({ categoryId: 'health' }))).toMatchObject([
      { amount: 2, daySums: { total: 2 } },
    ]);
  });

  test.each([{ day: '2027-02-30' }, { day: 'soon' }, { month: '2027-13' }, { year: '27' }])(
    'a link with %j shows everything',
    (asked) => {
      expect(filterOf(asked)).toEqual(ALL_ENTRIES);
    },
  );

  test('one added to a filtered list gets a day that the list shows', () => {
    const days = ['2026-11', '2027-01', '2027-03'].map((month) =>
      dayWithin(filterOf({ month }), '2027-01-08'),
    );
    expect(days).toEqual(['2026-11-30', '2027-01-08', '2027-03-01']);
  });
});

describe('saving', () => {
  test('twice makes one expense, and Undo leaves no trace', async () => {
    const before = await dump(home);
    const expense = anExpense();
    await Promise.all([home.write(addExpense, expense), home.write(addExpense, expense)]);
    expect(await entries()).toHaveLength(1);
    await home.write(eraseExpense, expense.id);
    expect(await dump(home)).toEqual(before);
  });

  test('an edit keeps the source and the place in the day, and is searchable', async () => {
    const [trip] = await spend(home, { source: 'trip' }, { note: 'later' });
    await home.write(saveExpense, { ...trip, amount: 5, note: 'Éponge', source: 'manual' });
    expect(await entries()).toMatchObject([{ note: 'later' }, { amount: 5, source: 'trip' }]);
    expect(await home.read(listNoteSuggestions, 'eponge')).toMatchObject([{ note: 'Éponge' }]);
  });

  test('remembers the category that was last typed in, even for an earlier day', async () => {
    expect(await lastUsed()).toBeNull();
    await spend(
      home,
      {},
      { categoryId: 'health', date: '2027-01-01' },
      { categoryId: 'housing', source: 'bill' },
    );
    expect(await lastUsed()).toBe('health');
  });

  test('shows, after the first seven categories, those that are named or among the latest 1,000 entries', async () => {
    const further = async () => {
      const { categories, usedIds } = await home.read(getCategoryChoice, 'expense');
      return usualCategories(categories, usedIds)
        .slice(7)
        .map(({ id }) => id);
    };
    expect(await further()).toEqual([]);
    await home.write(saveCategory, { id: 'boat', scope: 'expense', name: 'Boat', icon: 'dots' });
    await spend(home, { categoryId: 'travel' }, { categoryId: 'gifts', date: '2025-12-24' });
    expect(await further()).toEqual(['gifts', 'travel', 'boat']);
    await home.write(
      saveExpenses,
      Array.from({ length: 999 }, () => anExpense()),
    );
    expect(await further()).toEqual(['travel', 'boat']);
  });
});

describe('the trash', () => {
  test('takes an entry out of lists and totals until it is restored', async () => {
    const [{ id }] = await spend(home, { amount: 300 }, { amount: 40 });
    const before = await dump(home);
    await home.write(trashExpense, id);
    expect(await entries()).toMatchObject([{ daySums: { total: 40 } }]);
    expect(await sum()).toEqual({ count: 1, total: 40, income: 0 });
    expect(await trash()).toMatchObject([{ id, deletedOn: '2027-01-08' }]);

    await Promise.all([home.write(restoreExpense, id), home.write(restoreExpense, id)]);
    expect(await dump(home)).toEqual(before);
  });

  test('counts local days: deleted 1 Jan 23:50, it is there on 31 Jan and gone on 1 Feb', async () => {
    home = await openHousehold({ timeZone: 'America/Los_Angeles' });
    const [{ id }] = await spend(home, {});
    home.clock.set('2027-01-01T23:50-08:00');
    await home.write(trashExpense, id);

    home.clock.set('2027-01-31T23:55-08:00');
    await home.write(trashExpense, id);
    await catchUp(home);
    expect(await trash()).toMatchObject([{ deletedOn: '2027-01-01' }]);
    expect(['2027-01-01', '2027-01-31'].map((day) => daysLeftInTrash('2027-01-01', day))).toEqual([30, 0]);

    home.clock.set('2027-02-01T00:05-08:00');
    await catchUp(home);
    expect(await trash()).toEqual([]);
    await home.write(purgeOldTrash);
    await expect(home.write(restoreExpense, id)).rejects.toThrow('errors.gone');
  });

  test('purging and emptying never touch a live entry', async () => {
    const [live, first, second] = await spend(home, {}, {}, {});
    for (const { id } of [first, second]) await home.write(trashExpense, id);
    for (const { id } of [live, first]) await home.write(purgeExpense, id);
    expect(await trash()).toMatchObject([{ id: second.id }]);
    await home.write(emptyTrash);
    expect(await trash()).toEqual([]);
    expect(await entries()).toMatchObject([{ id: live.id }]);
  });
});

test('the ledger is read in index order, its sums from the index alone, and nothing scans the table', async () => {
  const [{ id }] = await spend(home, {});
  const plan = (await planOf(home, () => Promise.all([entries(), sum({ month: '2027-01' })]))).join('\n');
  expect(plan).not.toMatch(/TEMP B-TREE|SCAN/);
  expect(plan.match(/COVERING INDEX expenses_live_by_date/g)).toHaveLength(3);

  const scanned = await tablesScannedBy(home, async () => {
    await lastUsed();
    await home.write(trashExpense, id);
    await trash();
    await home.write(purgeOldTrash);
  });
  expect(scanned).not.toContain('expenses');
});
