import { restoreSnapshot } from '@/db/snapshot';
import { listItemsIn, listItemsInDoubt, listOverdueItems, saveAnswers } from '@/db/stock/check';
import { type Doubt, type Doubted, passedEstimates } from '@/domain/stock/check';
import { type Portion, portionsOf } from '@/domain/stock/holding';
import { placeOf } from '@/domain/stock/item';
import { type ItemWithPast, probablyGone } from '@/domain/stock/probably-gone';
import { useRead } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

import { useGoods } from './use-goods';
import { pausable, usePausingHint } from './use-pausing-hint';

const doubtAbout = (item: Doubted, portions: Portion[]): Doubt[] =>
  portions.length > 0 ? [{ item, portions, whole: item.quantity }] : [];

function useProbablyGone(items: ItemWithPast[] | undefined): Doubt[] | undefined {
  const goods = useGoods();
  const today = useToday();
  return (
    goods && items?.flatMap((item) => doubtAbout(item, probablyGone(item, goods.keeping(item), today, false)))
  );
}

export const useQuickCheck = (): Doubt[] | undefined => useProbablyGone(useRead(listItemsInDoubt));

const hintAtDoubts = pausable(listItemsInDoubt);

export const useQuickCheckHint = (paused: boolean): Doubt[] | undefined =>
  useProbablyGone(usePausingHint(hintAtDoubts, paused));

/** What is probably gone and also past its estimated date. */
export function useOverdue(): Doubt[] | undefined {
  const today = useToday();
  return useProbablyGone(useRead(listOverdueItems))?.flatMap(({ item, portions }) =>
    doubtAbout(item, passedEstimates(portions, today)),
  );
}

export const useStocktake = (placeId: string): Doubt[] | undefined =>
  useRead(listItemsIn, placeId)?.flatMap((item) =>
    doubtAbout(
      item,
      portionsOf(item).filter((portion) => placeOf(item, portion) === placeId),
    ),
  );

export const useSaveAnswers = (): ActionOf<typeof saveAnswers> =>
  useWrite(saveAnswers, {
    message(_, answers) {
      const count = answers.filter(({ gone }) => gone.length > 0).length;
      return count > 0 ? i18n.t('stock.check.cleared', { count }) : i18n.t('stock.check.confirmed');
    },
    undo: restoreSnapshot,
    untilNextWrite: true,
  });
