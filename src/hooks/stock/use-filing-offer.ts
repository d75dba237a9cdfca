import { restoreSnapshot } from '@/db/snapshot';
import { answerFilingOffer, listFilingOffer } from '@/db/stock/filing';
import type { Filing } from '@/domain/stock/item';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

import { pausable, usePausingHint } from './use-pausing-hint';

const hintAtFiling = pausable(listFilingOffer);

export const useFilingOffer = (paused: boolean): Filing[] | undefined =>
  usePausingHint(hintAtFiling, paused, useFormat().language);

export const useAnswerFilingOffer = (): ActionOf<typeof answerFilingOffer> =>
  useWrite(answerFilingOffer, {
    message: (_, { length }, accepted) =>
      accepted ? i18n.t('stock.filing.done', { count: length }) : i18n.t('stock.filing.declined'),
    undo: restoreSnapshot,
    untilNextWrite: true,
  });
