import { useTranslation } from 'react-i18next';

import {
  deleteBill,
  getBill,
  getBillsOverview,
  pauseBill,
  restoreBill,
  resumeBill,
  saveBill,
  undoPause,
} from '@/db/bills/bills';
import { listBillHistory } from '@/db/bills/due';
import { confirmBills, reopenBills, skipBills, undoConfirm } from '@/db/bills/settling';
import type { BillInstance, TrackedBill } from '@/domain/bills/bill';
import type { BillsOverview } from '@/domain/bills/overview';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const useBillsOverview = (): BillsOverview | undefined => useRead(getBillsOverview);

export const useBill = (id: string | undefined): TrackedBill | null | undefined => useRead(getBill, id);

export const useBillHistory = (id: string): Paged<BillInstance> => usePagedRead(listBillHistory, id);

export const useSaveBill = (): ActionOf<typeof saveBill> => useWrite(saveBill);

export function useDeleteBill(name: string): ActionOf<typeof deleteBill> {
  const { t } = useTranslation();
  return useWrite(deleteBill, { message: () => t('actions.deleted', { name }), undo: restoreBill });
}

export function usePauseBill(name: string): ActionOf<typeof pauseBill> {
  const { t } = useTranslation();
  return useWrite(pauseBill, { message: () => t('bills.done.paused', { name }), undo: undoPause });
}

export function useResumeBill(name: string): ActionOf<typeof resumeBill> {
  const { t } = useTranslation();
  return useWrite(resumeBill, { message: () => t('bills.done.resumed', { name }) });
}

export function useConfirmBills(): ActionOf<typeof confirmBills> {
  const { t } = useTranslation();
  return useSpendingWrite(confirmBills, {
    message: (confirmed) => confirmed && t('bills.done.confirmed', { count: confirmed.length }),
    undo: undoConfirm,
  });
}

export function useSkipBills(): ActionOf<typeof skipBills> {
  const { t } = useTranslation();
  return useWrite(skipBills, {
    message: (skipped) => skipped && t('bills.done.skipped', { count: skipped.length }),
    undo: reopenBills,
  });
}

export const useReopenBills = (): ActionOf<typeof reopenBills> => useWrite(reopenBills);
