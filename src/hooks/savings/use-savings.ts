import { withSummary } from '@/db/database';
import { undoRecorded } from '@/db/linked-expenses/record';
import { deleteJar, listJars, restoreJar, restoreSavings, saveJar } from '@/db/savings/jars';
import { deleteMove, listMoves, recordRewardExpense, saveMove } from '@/db/savings/moves';
import { getResistedTrend, sumResisted } from '@/db/savings/resisted';
import type { Resisted } from '@/domain/savings/craving';
import type { Jar, Move } from '@/domain/savings/jar';
import type { MonthTotal } from '@/domain/stats/totals';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type SummarisedPages, useRead, useSummarisedRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useJars = (): Jar[] | undefined => useRead(listJars);

const movesWithJars = withSummary(listMoves, listJars);

export const useMoves = (jarId: string): SummarisedPages<Move, Jar[]> =>
  useSummarisedRead(movesWithJars, jarId);

export const useResisted = (): Resisted | undefined => useRead(sumResisted);

export const useResistedTrend = (): MonthTotal[] | undefined => useRead(getResistedTrend);

export const useSaveJar = (): ActionOf<typeof saveJar> => useWrite(saveJar);

export const useDeleteJar = (): ActionOf<typeof deleteJar> =>
  useWrite(deleteJar, {
    message: (_, { name }) => i18n.t('actions.deleted', { name }),
    undo: restoreJar,
  });

export const useSaveMove = (): ActionOf<typeof saveMove> => useWrite(saveMove);

export const useDeleteMove = (): ActionOf<typeof deleteMove> =>
  useWrite(deleteMove, { message: () => i18n.t('savings.moveDeleted'), undo: restoreSavings });

export const useRecordRewardExpense = (): ActionOf<typeof recordRewardExpense> =>
  useSpendingWrite(recordRewardExpense, {
    message: () => i18n.t('savings.expenseRecorded'),
    undo: undoRecorded,
  });
