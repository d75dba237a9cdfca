import { type Page, type Reader, withSummary } from '@/db/database';
import { listEntries, sumEntries } from '@/db/ledger/entries';
import { addExpense, editExpense, eraseExpense } from '@/db/ledger/expenses';
import { getCategoryChoice, listExchanges } from '@/db/ledger/habits';
import { sumRefunds } from '@/db/ledger/refunds';
import { emptyTrash, listTrash, purgeExpense, restoreExpense, trashExpense } from '@/db/ledger/trash';
import { listPayeeSuggestions } from '@/db/payees/suggestions';
import { ALL_ENTRIES, type EntryFilter, entryFilterOf } from '@/domain/ledger/entry-filter';
import type { Exchange } from '@/domain/ledger/exchange';
import { type EntryKind, type EntrySum, kindOf, type ListedEntry } from '@/domain/ledger/expense';
import type { CategoryChoice, NoteSuggestion } from '@/domain/ledger/likely-category';
import type { TrashedEntry } from '@/domain/ledger/trash';
import type { Money } from '@/domain/money';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useMonths, useThisMonth } from '@/hooks/use-months';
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

const entriesWithSum = withSummary(listEntries, sumEntries);

const ledgerWithMonthSum = withSummary(
  (reader: Reader, page: Page, _: EntryFilter) => listEntries(reader, page, ALL_ENTRIES),
  sumEntries,
);

export const useEntries = (filter: EntryFilter): SummarisedPages<ListedEntry, EntrySum> =>
  useSummarisedRead(entriesWithSum, filter);

/** Every entry, under the sum of the present month's. */
export const useLedger = (): SummarisedPages<ListedEntry, EntrySum> =>
  useSummarisedRead(ledgerWithMonthSum, entryFilterOf(useMonths(), { month: useThisMonth() }));

export const useCategoryChoice = (kind: EntryKind): CategoryChoice | undefined =>
  useRead(getCategoryChoice, kind);

export const useExchanges = (): Exchange[] | undefined => useRead(listExchanges);

export const useRefunded = (id: string): Money | undefined => useRead(sumRefunds, id);

const NO_SUGGESTIONS: NoteSuggestion[] = [];

/** None are always the same list, so that the keypad is not drawn again for them. */
export function useNoteSuggestions(typed: string, kind: EntryKind): NoteSuggestion[] {
  const suggestions = useReadLater(listPayeeSuggestions, typed, kind);
  return suggestions?.length ? suggestions : NO_SUGGESTIONS;
}

export const useTrash = (): Paged<TrashedEntry> => usePagedRead(listTrash);

export function useAddExpense(): ActionOf<typeof addExpense> {
  const format = useFormat();
  return useSpendingWrite(addExpense, {
    message: (_, entry) =>
      i18n.t(`ledger.recorded.${entry.refund ? 'refund' : kindOf(entry)}`, {
        amount: format.money(entry.amount),
      }),
    undo: eraseExpense,
    withScreens: true,
  });
}

export const useEditExpense = (): ActionOf<typeof editExpense> => useSpendingWrite(editExpense);

export const useTrashExpense = (): ActionOf<typeof trashExpense> =>
  useSpendingWrite(trashExpense, { message: () => i18n.t('ledger.trash.moved'), undo: restoreExpense });

export const useRestoreExpense = (): ActionOf<typeof restoreExpense> =>
  useSpendingWrite(restoreExpense, { message: () => i18n.t('ledger.trash.restored') });

export const usePurgeExpense = (): ActionOf<typeof purgeExpense> => useWrite(purgeExpense);

export const useEmptyTrash = (): ActionOf<typeof emptyTrash> => useWrite(emptyTrash);
