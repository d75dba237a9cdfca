import { listPurchases, listShops } from '@/db/shopping/trip-records';
import { finishTrip, listTripLines, undoTrip } from '@/db/shopping/trips';
import { getUsualPrice } from '@/db/stock/prices';
import type { Purchase, TripLine } from '@/domain/shopping/trip';
import type { Price } from '@/domain/stock/prices';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useGoods } from '@/hooks/stock/use-goods';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import type { ActionOf } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export function useTripLines(): TripLine[] | undefined {
  const lines = useRead(listTripLines);
  const goods = useGoods();
  if (!goods) return undefined;
  return lines?.map((line) => ({
    ...line,
    keeping: goods.keeping(line.item ?? { ...line, placeId: null, shelfLife: null }),
    usualPlaceId: goods.placeId(goods.find(line.item ?? line)?.place),
  }));
}

export const useUsualPrice = (itemId: string): Price | null | undefined => useRead(getUsualPrice, itemId);

export const useShops = (): string[] | undefined => useRead(listShops);

export const usePurchases = (expenseId: string): Purchase[] | undefined => useRead(listPurchases, expenseId);

export function useFinishTrip(): ActionOf<typeof finishTrip> {
  const format = useFormat();
  return useSpendingWrite(finishTrip, {
    message: (trip) =>
      trip.expense
        ? i18n.t('trip.recorded', { amount: format.money(trip.expense.amount) })
        : i18n.t('trip.finished'),
    undo: undoTrip,
    untilNextWrite: true,
  });
}
