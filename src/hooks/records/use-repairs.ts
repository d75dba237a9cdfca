import { useTranslation } from 'react-i18next';

import { eraseExpense } from '@/db/ledger/expenses';
import {
  deleteRepair,
  getRepair,
  listRepairs,
  moveRepair,
  moveRepairBack,
  recordRepairExpense,
  saveRepair,
  sumRepairs,
} from '@/db/records/repairs';
import { restoreRows } from '@/db/removal';
import type { RepairTotals, ShownRepair } from '@/domain/records/repair';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const useRepairs = (): Paged<ShownRepair> => usePagedRead(listRepairs);

export const useRepairTotals = (): RepairTotals | undefined => useRead(sumRepairs);

export const useRepair = (id: string): ShownRepair | null | undefined => useRead(getRepair, id);

export const useSaveRepair = (): ActionOf<typeof saveRepair> => useWrite(saveRepair);

export function useMoveRepair(): ActionOf<typeof moveRepair> {
  const { t } = useTranslation();
  return useWrite(moveRepair, {
    message: (change, _, status) =>
      change && t(status === 'done' ? 'repairs.finished' : 'repairs.started', { name: change.repair.title }),
    undo: moveRepairBack,
  });
}

export function useRecordRepairExpense(): ActionOf<typeof recordRepairExpense> {
  const { t } = useTranslation();
  return useSpendingWrite(recordRepairExpense, {
    message: (id) => id && t('repairs.recorded'),
    undo: eraseExpense,
  });
}

export function useDeleteRepair(): ActionOf<typeof deleteRepair> {
  const { t } = useTranslation();
  return useWrite(deleteRepair, {
    message: (_, { title }) => t('actions.deleted', { name: title }),
    undo: restoreRows,
  });
}
