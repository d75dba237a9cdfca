import { findAlike, refileAlike, undoRefileAlike } from '@/db/payees/alike';
import type { Expense } from '@/domain/ledger/expense';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useApp } from '@/hooks/use-app';
import { useAction } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { showToast, useToastStore } from '@/store/toast.store';

type Moving = (moved: Expense, formerId: string | undefined, move: () => Promise<unknown>) => Promise<void>;

/** Runs a write that may give an entry another category, and adds "Also change 2 like this" to its toast. */
export function useOfferAlike(): Moving {
  const { database } = useApp();
  const refile = useSpendingWrite(refileAlike, {
    message: ({ entries }) => i18n.t('ledger.selection.refiled', { count: entries.length }),
    undo: undoRefileAlike,
  });
  const offer = useAction(async (moved: Expense, formerId: string, toasted: boolean) => {
    const alike = await database.read(findAlike, moved, formerId);
    if (!alike) return;
    showToast({
      message: i18n.t('ledger.selection.refiled', { count: 1 }),
      ...(toasted && useToastStore.getState().toast),
      action: {
        label: i18n.t('csv.alsoChange', { count: alike.entries.length }),
        run: () => refile.run(alike),
      },
    });
  });

  return async (moved, formerId, move) => {
    const { toast } = useToastStore.getState();
    await move();
    if (formerId && formerId !== moved.categoryId) {
      offer.run(moved, formerId, useToastStore.getState().toast !== toast);
    }
  };
}
