import { useTranslation } from 'react-i18next';

import type { Write } from '@/db/database';
import { addLines, addMissingLines, type ListChange, undoListChange } from '@/db/shopping/add-lines';

import { useFormat } from './use-settings';
import { type Action, type ActionOf, useWrite } from './use-write';

/** A write that puts lines on the list, with a toast that says what the list now holds. */
export function useListWrite<Args extends unknown[]>(
  write: Write<Args, ListChange>,
): Action<Args, ListChange> {
  const { t } = useTranslation();
  const format = useFormat();
  return useWrite(write, {
    message: (...[{ made, replaced }]) => {
      const [line] = made;
      if (!line) return t('shopping.alreadyListed');
      if (made.length > 1) return t('shopping.addedMany', { count: made.length });
      const values = { name: line.name, quantity: format.quantity(line.quantity, line.unit) };
      return t(replaced.length > 0 ? 'shopping.nowListed' : 'shopping.added', values);
    },
    undo: undoListChange,
  });
}

export const useAddLines = (): ActionOf<typeof addLines> => useListWrite(addLines);

export const useAddMissingLines = (): ActionOf<typeof addMissingLines> => useListWrite(addMissingLines);
