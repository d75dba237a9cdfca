import { deleteBudget, listBudgets, saveBudget } from '@/db/budgets/budgets';
import { importExpenses, undoImport } from '@/db/csv/import';
import { listEntries } from '@/db/ledger/entries';
import { addExpense, eraseExpense, saveExpense } from '@/db/ledger/expenses';
import { emptyTrash, listTrash, purgeExpense, restoreExpense, trashExpense } from '@/db/ledger/trash';
import { restoreRows } from '@/db/removal';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { previewCsv } from '@/workflows/csv-import';

import * as ledger from '../reference/ledger';
import { ALL, byId, nothing } from '../user';

export const expenseForm = async (user, note = user.text()) => ({
  id: user.newId(),
  amount: user.amount(),
  refund: user.chance(0.15),
  categoryId: await user.categoryId(),
  date: user.day(-20, 5),
  note,
  source: 'manual',
});

/** For the writes that record the one expense of a craving, a reward or a repair. */
export const linkedExpense = (chooseRecord) => ({
  async choose(user) {
    const { id } = await chooseRecord(user);
    return { ...(await expenseForm(user, `For ${id}`)), recordId: id };
  },
  args: ({ recordId, ...expense }) => [recordId, expense],
  effect: ledger.spend,
});

const anEntry = (user) => user.oneOf(listEntries, ALL, ALL_ENTRIES);
const aTrashedEntry = (user) => user.oneOf(listTrash, ALL);

async function aSpreadsheet(user) {
  const category = user.text();
  const rows = [1, 2].map(() => ({ date: user.day(), whole: user.int(30_000, 900_000), note: user.text() }));
  const lines = ['Date,Amount,Note,Category', ...rows.map((row) => [...Object.values(row), category].join())];
  const preview = await previewCsv(user.home, { name: 'bank.csv', bytes: Buffer.from(lines.join('\n')) }, {});
  return { rows, preview: { ...preview, addsCategories: true }, categoryId: preview.newCategories[0].id };
}

export const LEDGER = [
  { write: addExpense, undo: eraseExpense, choose: expenseForm, effect: ledger.spend },
  {
    write: saveExpense,
    async choose(user) {
      const { id, note } = await anEntry(user);
      return { ...(await expenseForm(user, note)), id };
    },
    effect: ledger.spend,
  },
  { write: trashExpense, undo: restoreExpense, choose: anEntry, args: byId, effect: ledger.trash },
  { write: restoreExpense, odds: 0.3, choose: aTrashedEntry, args: byId, effect: ledger.restore },
  { write: purgeExpense, odds: 0.3, choose: aTrashedEntry, args: byId, effect: ledger.purge },
  { write: emptyTrash, odds: 0.2, args: nothing, effect: ledger.emptyTrash },
  {
    write: saveBudget,
    choose: async (user) => ({ categoryId: await user.categoryId(), limit: user.price() }),
    args: ({ categoryId, limit }) => [categoryId, limit],
    effect: ledger.saveBudget,
  },
  {
    write: deleteBudget,
    undo: restoreRows,
    odds: 0.4,
    choose: async (user) => (await user.oneOf(listBudgets, '2027-01')).category,
    effect: ledger.deleteBudget,
  },
  {
    write: importExpenses,
    undo: undoImport,
    odds: 0.3,
    choose: aSpreadsheet,
    args: ({ preview }) => [preview, () => {}],
    effect: (ref, { rows, categoryId }) =>
      ledger.spendAll(
        ref,
        rows.map((row) => ({ ...row, categoryId, amount: row.whole * 10 ** ref.decimals })),
      ),
  },
];
