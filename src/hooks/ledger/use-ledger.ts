import { type Page, type Reader, withSummary } from '@/db/database';
import { listEntries, sumEntries } from '@/db/ledger/entries';
import { addExpense, eraseExpense, saveExpense } from '@/db/ledger/expenses';
import { lastUsedCategory, listNoteSuggestions } from '@/db/ledger/habits';
import { emptyTrash, listTrash, purgeExpense, restoreExpense, trashExpense } from '@/db/ledger/trash';
import { ALL_ENTRIES, type EntryFilter, entryFilterOf } from '@/domain/ledger/entry-filter';
import type { EntrySum, ListedEntry } from '@/domain/ledger/expense';
import type { NoteSuggestion } from '@/domain/ledger/likely-category';
import type { TrashedEntry } from '@/domain/ledger/trash';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import {
  type Paged,
  type SummarisedPages,
  usePagedRead,
  useRead,
  useReadLater,
  useSummarisedRead,
} from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { monthOf } from '@/utils/days';

const entriesWithSum = withSummary(listEntries, sumEntries);

const ledgerWithMonthSum = withSummary(
  (reader: Reader, page: Page) => listEntries(reader, page, ALL_ENTRIES),
  (reader) => sumEntries(reader, entryFilterOf({ month: monthOf(reader.today) })),
);

export const useEntries = (filter: EntryFilter): SummarisedPages<ListedEntry, EntrySum> =>
  useSummarisedRead(entriesWithSum, filter);

/** Every entry, under the sum of the present month's. */
export const useLedger = (): SummarisedPages<ListedEntry, EntrySum> => useSummarisedRead(ledgerWithMonthSum);

export const useLastUsedCategory = (): string | null | undefined => useRead(lastUsedCategory);

export const useNoteSuggestions = (typed: string): NoteSuggestion[] | undefined =>
  useReadLater(listNoteSuggestions, typed);

export const useTrash = (): Paged<TrashedEntry> => usePagedRead(listTrash);

export function useAddExpense(): ActionOf<typeof addExpense> {
  const format = useFormat();
  return useSpendingWrite(addExpense, {
    message: (_, { amount, refund }) =>
      i18n.t(refund ? 'ledger.refundRecorded' : 'ledger.recorded', { amount: format.money(amount) }),
    undo: eraseExpense,
  });
}

export const useSaveExpense = (): ActionOf<typeof saveExpense> => useSpendingWrite(saveExpense);

export const useTrashExpense = (): ActionOf<typeof trashExpense> =>
  useSpendingWrite(trashExpense, { message: () => i18n.t('ledger.trash.moved'), undo: restoreExpense });

export const useRestoreExpense = (): ActionOf<typeof restoreExpense> =>
  useSpendingWrite(restoreExpense, { message: () => i18n.t('ledger.trash.restored') });

export const usePurgeExpense = (): ActionOf<typeof purgeExpense> => useWrite(purgeExpense);

export const useEmptyTrash = (): ActionOf<typeof emptyTrash> => useWrite(emptyTrash);
