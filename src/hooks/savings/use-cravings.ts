import { withSummary } from '@/db/database';
import { undoRecorded } from '@/db/linked-expenses/record';
import { findCravingWithEntries, listCravings } from '@/db/savings/craving-queries';
import {
  addThoughts,
  applyDecision,
  decideCraving,
  deleteCraving,
  recordCravingExpense,
  saveCraving,
  saveResisted,
} from '@/db/savings/cravings';
import { restoreSavings } from '@/db/savings/jars';
import { getOwnedByCraving, listOwnedAlike } from '@/db/savings/owned-alike';
import { sumResisted } from '@/db/savings/resisted';
import type { Entry } from '@/domain/ledger/expense';
import type { Craving, CravingDetails, CravingStatus, Resisted } from '@/domain/savings/craving';
import type { Owned } from '@/domain/savings/craving-context';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { type SummarisedPages, useRead, useSummarisedRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

const decisionText = (format: Format, { name, price }: CravingDetails, status: CravingStatus): string =>
  status === 'resisted' && price !== null
    ? i18n.t('cravings.done.saved', { amount: format.money(price) })
    : i18n.t(`cravings.done.${status}`, { name });

const cravingsWithResisted = withSummary(listCravings, sumResisted);

export const useCravings = (): SummarisedPages<Craving, Resisted> => useSummarisedRead(cravingsWithResisted);

export const useCraving = (id: string): (Craving & { entries: Entry[] }) | null | undefined =>
  useRead(findCravingWithEntries, id);

export const useOwnedAlike = (name: string): Owned[] | undefined => useRead(listOwnedAlike, name);

export const useOwnedByCraving = (): Record<string, Owned[]> | undefined => useRead(getOwnedByCraving);

export const useSaveCraving = (): ActionOf<typeof saveCraving> => useWrite(saveCraving);

export const useAddThoughts = (): ActionOf<typeof addThoughts> => useWrite(addThoughts);

export function useDecideCraving(): ActionOf<typeof decideCraving> {
  const format = useFormat();
  return useWrite(decideCraving, {
    message: ({ restores }, craving, status) =>
      decisionText(format, craving, status) + (restores ? `\n${i18n.t('linked.trashed')}` : ''),
    undo: applyDecision,
  });
}

export function useSaveResisted(): ActionOf<typeof saveResisted> {
  const format = useFormat();
  return useWrite(saveResisted, {
    message: (craving) => decisionText(format, craving, 'resisted'),
    undo: deleteCraving,
  });
}

export const useDeleteCraving = (): ActionOf<typeof deleteCraving> =>
  useWrite(deleteCraving, {
    message: (_, { name }) => i18n.t('actions.deleted', { name }),
    undo: restoreSavings,
  });

export const useRecordCravingExpense = (): ActionOf<typeof recordCravingExpense> =>
  useSpendingWrite(recordCravingExpense, {
    message: () => i18n.t('savings.expenseRecorded'),
    undo: undoRecorded,
  });
