import { finishTrip, listTripLines } from '@/db/shopping/trips';
import type { TripLine } from '@/domain/shopping/trip';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import type { ActionOf } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useTripLines = (): TripLine[] | undefined => useRead(listTripLines);

export function useFinishTrip(): ActionOf<typeof finishTrip> {
  const format = useFormat();
  return useSpendingWrite(finishTrip, {
    message: (trip) =>
      trip.expense
        ? i18n.t('trip.recorded', { amount: format.money(trip.expense.amount) })
        : i18n.t('trip.finished'),
  });
}
