import { listCategories } from '@/db/categories';
import { importExpenses, undoImport } from '@/db/csv/import';
import { listEntries } from '@/db/ledger/entries';
import { addExpense, editExpense, eraseExpense } from '@/db/ledger/expenses';
import { refileEntries, refileWithRefunds, restoreTags, tagEntries } from '@/db/ledger/filing';
import { splitExpense, undoSplit } from '@/db/ledger/split';
import {
  emptyTrash,
  listTrash,
  purgeExpense,
  restoreExpense,
  restoreExpenses,
  trashExpense,
  trashExpenses,
} from '@/db/ledger/trash';
import { refileAlike, undoRefileAlike } from '@/db/payees/alike';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { NOT_SHARED } from '@/domain/people/sharing';
import { previewCsv } from '@/workflows/csv-import';

import { BUDGETS } from './budgets';
import { aSharing } from './people';
import * as ledger from '../reference/ledger';
import { ALL, byId, nothing, NothingToChoose } from '../user';

const TAGS = ['Holiday', 'holiday', 'Card'];

async function expenseForm(user, note = user.text()) {
  const income = user.chance(0.2);
  return {
    id: user.newId(),
    amount: user.amount(),
    income,
    refund: !income && user.chance(0.15),
    categoryId: await user.categoryId(income ? 'income' : 'expense'),
    date: user.day(-45, 5),
    note,
    tags: user.chance(0.3) ? [user.pick(TAGS)] : [],
    source: 'manual',
    ...(income ? NOT_SHARED : await aSharing(user)),
  };
}

/** With the reference's key as its `note`. */
const keyed = (entry) => ({
  ...entry,
  typedNote: entry.note,
  note: entry.id.startsWith('part-') ? entry.id : entry.note,
});

const anEntry = async (user) => keyed(await user.oneOf(listEntries, ALL, ALL_ENTRIES));
const aTrashedEntry = async (user) => keyed(await user.oneOf(listTrash, ALL));
const someEntries = async (user) =>
  user.someOf(await user.home.read(listEntries, ALL, ALL_ENTRIES)).map(keyed);
const idsOf = (entries) => entries.map(({ id }) => id);

async function aRefund(user) {
  const { id, note, amount, categoryId, income, refund, source } = await anEntry(user);
  if (income || refund || source !== 'manual') throw new NothingToChoose();
  const paidBack = { amount: user.pick([amount, user.int(1, amount)]), refundOf: id, refunded: note };
  return { ...(await expenseForm(user)), ...paidBack, categoryId, income: false, refund: true };
}

async function aSplit(user) {
  const entry = await anEntry(user);
  if (entry.amount < 2) throw new NothingToChoose();
  const [id, amount] = [`part-${user.newId()}`, user.int(1, entry.amount - 1)];
  const parts = [
    { key: entry.note, id: entry.id, categoryId: entry.categoryId, amount: entry.amount - amount },
    { key: id, id, categoryId: await user.categoryId(entry.income ? 'income' : 'expense'), amount },
  ];
  return { entry, parts };
}

async function aSpreadsheet(user) {
  const category = user.text();
  const rows = [1, 2].map(() => ({ date: user.day(), whole: user.int(30_000, 900_000), note: user.text() }));
  const lines = ['Date,Amount,Note,Category', ...rows.map((row) => [...Object.values(row), category].join())];
  const preview = await previewCsv(user.home, { name: 'bank.csv', bytes: Buffer.from(lines.join('\n')) }, {});
  return { rows, preview: { ...preview, addsCategories: true }, categoryId: preview.newCategories[0].id };
}

export const LEDGER = [
  {
    write: addExpense,
    undo: eraseExpense,
    choose: (user) => (user.chance(0.25) ? aRefund(user) : expenseForm(user)),
    effect: ledger.spend,
  },
  {
    write: editExpense,
    async choose(user) {
      const { id, note, typedNote, source } = await anEntry(user);
      return { ...(await expenseForm(user, note)), id, typedNote, source };
    },
    args: ({ typedNote, ...expense }) => [{ ...expense, note: typedNote }],
    effect: ledger.edit,
  },
  {
    write: trashExpense,
    undo: restoreExpense,
    odds: 0.5,
    choose: anEntry,
    args: byId,
    effect: (ref, entry) => ledger.trash(ref, [entry]),
  },
  {
    write: restoreExpense,
    odds: 0.3,
    choose: aTrashedEntry,
    args: byId,
    effect: (ref, entry) => ledger.restore(ref, [entry]),
  },
  { write: purgeExpense, odds: 0.3, choose: aTrashedEntry, args: byId, effect: ledger.purge },
  { write: emptyTrash, odds: 0.2, args: nothing, effect: ledger.emptyTrash },
  {
    write: trashExpenses,
    undo: restoreExpenses,
    odds: 0.2,
    choose: someEntries,
    args: (entries) => [idsOf(entries)],
    effect: ledger.trash,
  },
  {
    write: refileWithRefunds,
    undo: refileEntries,
    odds: 0.4,
    choose: async (user) => ({
      entries: await someEntries(user),
      category: await user.oneOf(listCategories, user.pick(['expense', 'expense', 'income'])),
    }),
    args: ({ entries, category }) => [entries.map(({ id }) => ({ id, categoryId: category.id }))],
    effect: ledger.refileWithRefunds,
  },
  {
    write: refileAlike,
    undo: undoRefileAlike,
    odds: 0.2,
    choose: async (user) => ({
      entries: await someEntries(user),
      category: await user.oneOf(listCategories, 'expense'),
    }),
    args: ({ entries, category: { id: categoryId } }) => [
      {
        entries: entries.map(({ id }) => ({ id, categoryId })),
        rule: { subject: 'payee', key: 'stores', incoming: false, name: 'Stores', categoryId },
      },
    ],
    effect: ledger.refile,
  },
  {
    write: tagEntries,
    undo: restoreTags,
    odds: 0.4,
    choose: async (user) => ({ entries: await someEntries(user), added: user.pick(TAGS) }),
    args: ({ entries, added }) => [idsOf(entries), [added]],
    effect: ledger.tag,
  },
  {
    write: splitExpense,
    undo: undoSplit,
    untilNextWrite: true,
    odds: 0.5,
    choose: aSplit,
    args: ({ parts }) => [parts.map(({ key, ...part }) => part)],
    effect: ledger.split,
  },
  ...BUDGETS,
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
