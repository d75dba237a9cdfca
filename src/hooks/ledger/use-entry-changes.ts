import { refileEntries, refileWithRefunds, restoreTags, tagEntries } from '@/db/ledger/filing';
import { splitExpense, undoSplit } from '@/db/ledger/split';
import { restoreExpenses, trashExpenses } from '@/db/ledger/trash';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useRefileEntries = (): ActionOf<typeof refileWithRefunds> =>
  useSpendingWrite(refileWithRefunds, {
    message: ({ length }) => i18n.t('ledger.selection.refiled', { count: length }),
    undo: refileEntries,
  });

export const useTagEntries = (): ActionOf<typeof tagEntries> =>
  useWrite(tagEntries, {
    message: ({ length }) => i18n.t('ledger.selection.tagged', { count: length }),
    undo: restoreTags,
  });

export const useTrashEntries = (): ActionOf<typeof trashExpenses> =>
  useSpendingWrite(trashExpenses, {
    message: ({ length }) => i18n.t('ledger.selection.trashed', { count: length }),
    undo: restoreExpenses,
  });

export const useSplitExpense = (): ActionOf<typeof splitExpense> =>
  useSpendingWrite(splitExpense, {
    message: (_, parts) => i18n.t('ledger.split.done', { parts: parts.length }),
    undo: undoSplit,
    untilNextWrite: true,
  });
