import { create } from 'zustand';

import type { Expense } from '@/domain/ledger/expense';

/** The two lists in which entries can be selected. */
export type EntryListName = 'ledger' | 'entries';

/** Each list's selected entries, or null while it is not selecting. */
export const useSelectionStore = create<Record<EntryListName, Expense[] | null>>(() => ({
  ledger: null,
  entries: null,
}));

export const useSelecting = (list: EntryListName): boolean =>
  useSelectionStore((state) => state[list] !== null);

export const startSelecting = (list: EntryListName): void => useSelectionStore.setState({ [list]: [] });

export const stopSelecting = (list: EntryListName): void => useSelectionStore.setState({ [list]: null });

export function toggleSelected(list: EntryListName, entry: Expense): void {
  const selected = useSelectionStore.getState()[list] ?? [];
  const others = selected.filter(({ id }) => id !== entry.id);
  useSelectionStore.setState({ [list]: others.length < selected.length ? others : [...selected, entry] });
}
