import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureLine } from '@/components/ui/figure-line';
import type { BillsToCome } from '@/hooks/budgets/use-budgets';
import { useFormat } from '@/hooks/use-settings';
import { sumOf } from '@/utils/collections';

/** The sum of this month's unconfirmed bills. */
export function StillToCome({ bills }: { bills: BillsToCome }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (bills === null) return null;
  const figure = bills ? format.money(sumOf(bills, ({ amount }) => amount)) : '';
  return <FigureLine label={t('budgets.stillToCome')} figure={figure} />;
}
