import type { Write } from '@/db/database';
import { addLines, addMissingLines, type ListChange, undoListChange } from '@/db/shopping/add-lines';
import { editLine, removeLine, removeOpenLines, stepLine } from '@/db/shopping/edit-lines';
import { listLinesToShare } from '@/db/shopping/list';
import { countToRepeat, repeatLastTrip } from '@/db/shopping/repeat';
import { suggestGoods } from '@/db/shopping/suggestions';
import type { Line } from '@/domain/shopping/line';
import type { Suggestion } from '@/domain/shopping/suggestion';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type Action, type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useCountToRepeat = (): number | undefined => useRead(countToRepeat);

export const useLinesToShare = (): Line[] | undefined => useRead(listLinesToShare);

export const useSuggestions = (typed: string): Suggestion[] | undefined => useRead(suggestGoods, typed);

/** A write that puts lines on the list, with a toast that says what the list now holds. */
export function useListWrite<Args extends unknown[]>(
  write: Write<Args, ListChange>,
): Action<Args, ListChange> {
  const format = useFormat();
  return useWrite(write, {
    message: (...[{ made, replaced }]) => {
      const [line] = made;
      if (!line) return null;
      if (made.length > 1) return i18n.t('shopping.addedMany', { count: made.length });
      const values = { name: line.name, quantity: format.quantity(line.quantity, line.unit) };
      return i18n.t(replaced.length > 0 ? 'shopping.nowListed' : 'shopping.added', values);
    },
    undo: undoListChange,
  });
}

export const useAddLines = (): ActionOf<typeof addLines> => useListWrite(addLines);

export const useAddMissingLines = (): ActionOf<typeof addMissingLines> => useListWrite(addMissingLines);

export const useRepeatLastTrip = (): ActionOf<typeof repeatLastTrip> => useListWrite(repeatLastTrip);

export const useEditLine = (): ActionOf<typeof editLine> => useWrite(editLine);

export const useStepLine = (): ActionOf<typeof stepLine> => useWrite(stepLine);

export const useRemoveLine = (): ActionOf<typeof removeLine> =>
  useWrite(removeLine, {
    message: ({ replaced: [line] }) => (line ? i18n.t('actions.deleted', { name: line.name }) : null),
    undo: undoListChange,
  });

export const useClearList = (): ActionOf<typeof removeOpenLines> =>
  useWrite(removeOpenLines, {
    message: ({ replaced }) =>
      replaced.length > 0 ? i18n.t('shopping.cleared', { count: replaced.length }) : null,
    undo: undoListChange,
  });
