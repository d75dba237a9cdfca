import fc from 'fast-check';

import { listEntries, sumEntries } from '@/db/ledger/entries';
import { addExpense, amendExpense, editExpense } from '@/db/ledger/expenses';
import { refileEntries, refileWithRefunds, restoreTags, tagEntries } from '@/db/ledger/filing';
import { getCategoryChoice, listNoteSuggestions } from '@/db/ledger/habits';
import { sumRefunds } from '@/db/ledger/refunds';
import { splitExpense, undoSplit } from '@/db/ledger/split';
import { restoreExpense, restoreExpenses, trashExpense, trashExpenses } from '@/db/ledger/trash';
import { getStats } from '@/db/stats/stats';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { refundFor } from '@/domain/ledger/expense';
import { partsWithRest, splitInto } from '@/domain/ledger/split';
import { shortNote } from '@/i18n/ledger-text';
import { range, sumOf } from '@/utils/collections';

import { anExpense, spend } from './spend';
import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

const YEN = { originalAmount: 12000, originalCurrency: 'JPY', rate: '0.0067' };

let home;
beforeEach(async () => {
  home = await openHousehold();
});

const entries = (filter = {}) =>
  home.read(listEntries, { limit: 40, offset: 0 }, { ...ALL_ENTRIES, ...filter });
const stats = () => home.read(getStats, { unit: 'month', month: '2027-01' });

describe('tags', () => {
  test('have one total whatever their capitals, which the entries behind it agree with', async () => {
    const [, , , trashed] = await spend(
      home,
      { amount: 900, tags: ['Été', 'Card'] },
      { amount: 200, tags: ['été'] },
      { amount: 100, tags: ['Été'], refund: true },
      { amount: 7000, tags: ['Été'] },
      { amount: 5, note: 'Été' },
    );
    await home.write(trashExpense, trashed.id);
    expect((await stats()).tags).toEqual([
      { tag: 'Été', count: 3, total: 1000, income: 0 },
      { tag: 'Card', count: 1, total: 900, income: 0 },
    ]);
    expect(await home.read(sumEntries, { ...ALL_ENTRIES, tag: 'ÉTÉ' })).toMatchObject({
      count: 3,
      total: 1000,
    });
    expect(await entries({ tag: 'card' })).toMatchObject([{ amount: 900, daySums: { total: 900 } }]);
    expect(await entries({ tag: `%'"` })).toEqual([]);
  });

  test('are not offered as notes', async () => {
    await spend(home, { tags: ['Japan'] }, { note: 'Ramen', tags: ['Japan'] });
    expect(await home.read(listNoteSuggestions, 'jap')).toEqual([]);
  });

  test('outlast a new amount from a linked record, which drops the foreign one', async () => {
    const [{ id }] = await spend(home, { ...YEN, tags: ['Japan'] });
    await home.write(amendExpense, id, { amount: 5 });
    expect(await entries()).toMatchObject([{ amount: 5, tags: ['Japan'], originalAmount: null }]);
  });
});

describe('several entries', () => {
  const refile = (ids) => [ids.map((id) => ({ id, categoryId: 'gifts' }))];
  test.each([
    [
      'change category',
      refileWithRefunds,
      refile,
      refileEntries,
      [{ categoryId: 'salary' }, { categoryId: 'gifts' }, { categoryId: 'gifts' }],
    ],
    [
      'are tagged',
      tagEntries,
      (ids) => [ids, ['rome']],
      restoreTags,
      [{ tags: ['rome'] }, { tags: ['Rome'] }, { tags: ['Card', 'rome'] }],
    ],
    ['are deleted', trashExpenses, (ids) => [ids], restoreExpenses, []],
  ])('%s at once, and one Undo leaves no trace', async (_, write, argsOf, undo, expected) => {
    const selected = await spend(
      home,
      { tags: ['Card'] },
      { categoryId: 'health', tags: ['Rome'] },
      { income: true, categoryId: 'salary' },
    );
    const [other] = await spend(home, { tags: [] });
    const [before, args] = [await dump(home), argsOf(selected.map(({ id }) => id))];

    const result = await home.write(write, ...args);
    expect(await home.write(write, ...args)).toBeNull();
    expect(await entries()).toMatchObject([other, ...expected]);
    await home.write(undo, result);
    expect(await dump(home)).toEqual(before);
  });

  test('take their refunds along to a new category, but for one that has its own', async () => {
    const [{ id, categoryId }] = await spend(home, { amount: 900 });
    const refund = { amount: 100, refund: true, refundOf: id };
    await spend(
      home,
      { ...refund, categoryId },
      { ...refund, categoryId: 'health' },
      { ...refund, categoryId: 'gifts' },
    );
    const before = await dump(home);

    const result = await home.write(refileWithRefunds, ...refile([id]));
    expect((await entries()).map((entry) => entry.categoryId)).toEqual(['gifts', 'health', 'gifts', 'gifts']);
    await home.write(refileEntries, result);
    expect(await dump(home)).toEqual(before);
  });

  test('none is tagged if one has no room', async () => {
    const selected = await spend(home, {}, { tags: range(20).map(String) });
    await expect(
      home.write(
        tagEntries,
        selected.map(({ id }) => id),
        ['more'],
      ),
    ).rejects.toThrow('errors.tooManyTags');
  });
});

describe('a split', () => {
  const partsOf = (whole, ...amounts) =>
    partsWithRest(
      whole,
      amounts.map((amount, index) => ({ id: `part-${index}`, categoryId: 'household', amount })),
    );

  test('moves a part to another category, keeps the total, and can be undone', async () => {
    const [whole] = await spend(home, { amount: 10000, note: 'Market', tags: ['Card'] });
    const before = await dump(home);
    const split = await home.write(splitExpense, partsOf(whole, 3333, null));
    expect(await home.write(splitExpense, partsOf(whole, 3333, null))).toBeNull();
    expect(await stats()).toMatchObject({
      total: 10000,
      ranking: [{ total: 6667 }, { total: 3333 }],
      tags: [{ total: 10000 }],
    });
    await home.write(undoSplit, split);
    expect(await dump(home)).toEqual(before);
  });

  test('leaves the keypad on the category that was typed last', async () => {
    const [whole] = await spend(home, { amount: 10000 }, { categoryId: 'transport' });
    await home.write(splitExpense, partsOf(whole, 3333));
    expect(await home.read(getCategoryChoice, 'expense')).toMatchObject({ lastUsedId: 'transport' });
  });

  test('is refused unless its parts make up the entry', async () => {
    const [whole] = await spend(home, { amount: 100 });
    for (const parts of [partsOf(whole, 100), partsOf(whole, 60, 60), partsOf({ ...whole, amount: 99 }, 1)]) {
      await expect(home.write(splitExpense, parts)).rejects.toThrow('ledger.split.tooMuch');
    }
  });

  test('sums exactly in the foreign currency too', () => {
    const amount = fc.integer({ min: 1, max: 10_000_000_000 });
    const property = fc.property(
      amount,
      amount,
      fc.array(amount, { minLength: 1, maxLength: 8 }),
      (originalAmount, rest, others) => {
        const whole = anExpense({ ...YEN, originalAmount, amount: rest + sumOf(others, Number) });
        expect(sumOf(splitInto(whole, partsOf(whole, ...others)), (part) => part.originalAmount ?? 0)).toBe(
          originalAmount,
        );
      },
    );
    fc.assert(property, runs(200));
  });
});

describe('refunds', () => {
  const refund = async (expense, fields = {}) => {
    const made = anExpense({ ...refundFor(expense, await home.read(sumRefunds, expense.id)), ...fields });
    await home.write(addExpense, made);
    return made;
  };

  test('offer what is left, and never come to more than the expense', async () => {
    const [boots] = await spend(home, { amount: 3000 });
    const first = await refund(boots, { amount: 1000 });
    expect(await refund(boots)).toMatchObject({ amount: 2000 });
    await expect(refund(boots, { amount: 3000 })).rejects.toThrow('ledger.refundTooLarge');
    await expect(home.write(editExpense, { ...first, amount: 1001 })).rejects.toThrow(
      'ledger.refundTooLarge',
    );
    expect((await stats()).total).toBe(0);
  });

  test('keep their expense from shrinking below them, by an edit or a split', async () => {
    const [boots] = await spend(home, { amount: 3000 });
    await refund(boots, { amount: 2000 });
    const splitOff = (amount) =>
      home.write(splitExpense, partsWithRest(boots, [{ id: 'part', categoryId: 'gifts', amount }]));
    for (const changes of [{ amount: 1999 }, { refund: true }, { income: true, categoryId: 'salary' }]) {
      await expect(home.write(editExpense, { ...boots, ...changes })).rejects.toThrow(
        'ledger.refundTooLarge',
      );
    }
    await expect(splitOff(1001)).rejects.toThrow('ledger.refundTooLarge');
    await splitOff(1000);
    expect((await stats()).total).toBe(1000);
  });

  test('cannot be doubled by way of the trash', async () => {
    const [boots] = await spend(home, { amount: 3000 });
    const first = await refund(boots);
    await home.write(trashExpense, first.id);
    await refund(boots);
    await expect(home.write(restoreExpense, first.id)).rejects.toThrow('ledger.refundTooLarge');
  });
});

test('a 500-character note is cut for its row, never within a character', () => {
  expect(shortNote('a'.repeat(500))).toBe(`${'a'.repeat(60)}…`);
  expect(shortNote('🍜'.repeat(500))).toBe(`${'🍜'.repeat(30)}…`);
  expect(shortNote('a'.repeat(60))).toHaveLength(60);
});
