import { deleteBill, pauseBill, restoreBill, resumeBill, saveBill, undoPause } from '@/db/bills/bills';
import { getBill, getBillsOverview, listBillHistory } from '@/db/bills/due';
import { confirmBills, reopenBills, skipBills, undoConfirm } from '@/db/bills/settling';
import { restoreExpenses } from '@/db/ledger/trash';
import type { BillInstance, BillWithPast, DueBill } from '@/domain/bills/bill';
import type { BillsOverview } from '@/domain/bills/overview';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useBillsOverview = (): BillsOverview | undefined => useRead(getBillsOverview);

export const useBill = (id: string | undefined): BillWithPast | null | undefined => useRead(getBill, id);

export const useBillHistory = (id: string): Paged<BillInstance> => usePagedRead(listBillHistory, id);

export const useSaveBill = (): ActionOf<typeof saveBill> => useWrite(saveBill);

export const useDeleteBill = (name: string): ActionOf<typeof deleteBill> =>
  useWrite(deleteBill, { message: () => i18n.t('actions.deleted', { name }), undo: restoreBill });

export const usePauseBill = (name: string): ActionOf<typeof pauseBill> =>
  useWrite(pauseBill, { message: () => i18n.t('bills.done.paused', { name }), undo: undoPause });

export const useResumeBill = (name: string): ActionOf<typeof resumeBill> =>
  useWrite(resumeBill, { message: () => i18n.t('bills.done.resumed', { name }) });

function settledText(how: 'confirmed' | 'skipped', dues: DueBill[]): string {
  const hasIncome = dues.some(({ income }) => income);
  return i18n.t(hasIncome ? `bills.income.done.${how}` : `bills.done.${how}`, { count: dues.length });
}

export const useConfirmBills = (): ActionOf<typeof confirmBills> =>
  useSpendingWrite(confirmBills, {
    message: ({ dues }) => settledText('confirmed', dues),
    undo: undoConfirm,
  });

export const useSkipBills = (): ActionOf<typeof skipBills> =>
  useWrite(skipBills, {
    message: (skipped) => settledText('skipped', skipped),
    undo: reopenBills,
  });

export const useReopenBills = (): ActionOf<typeof reopenBills> =>
  useWrite(reopenBills, { message: () => i18n.t('bills.done.reopened'), undo: restoreExpenses });
