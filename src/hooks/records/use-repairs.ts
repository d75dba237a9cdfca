import { withSummary } from '@/db/database';
import { restoreRecords, undoRecorded } from '@/db/linked-expenses/record';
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
import type { RepairTotals, ShownRepair } from '@/domain/records/repair';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type SummarisedPages, useRead, useSummarisedRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

const repairsWithTotals = withSummary(listRepairs, sumRepairs);

export const useRepairs = (): SummarisedPages<ShownRepair, RepairTotals> =>
  useSummarisedRead(repairsWithTotals);

export const useRepair = (id = ''): ShownRepair | null | undefined => useRead(getRepair, id);

export const useSaveRepair = (): ActionOf<typeof saveRepair> => useWrite(saveRepair);

export const useMoveRepair = (): ActionOf<typeof moveRepair> =>
  useWrite(moveRepair, {
    message: (change, _, status) =>
      i18n.t(status === 'done' ? 'repairs.finished' : 'repairs.started', { name: change.repair.title }),
    undo: moveRepairBack,
  });

export const useRecordRepairExpense = (): ActionOf<typeof recordRepairExpense> =>
  useSpendingWrite(recordRepairExpense, {
    message: () => i18n.t('repairs.recorded'),
    undo: undoRecorded,
  });

export const useDeleteRepair = (): ActionOf<typeof deleteRepair> =>
  useWrite(deleteRepair, {
    message: (_, { title }) => i18n.t('actions.deleted', { name: title }),
    undo: restoreRecords,
  });
