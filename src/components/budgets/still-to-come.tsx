import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureLine } from '@/components/ui/figure-line';
import type { ComingBill } from '@/domain/budgets/pace';
import type { Money } from '@/domain/money';
import { useFormat } from '@/hooks/use-settings';
import { signedMoney } from '@/i18n/ledger-text';
import { sumOf } from '@/utils/collections';

/** The sum of this month's unconfirmed bills. */
export function StillToCome({ bills }: { bills: ComingBill[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (bills.length === 0) return null;
  const figure = format.money(sumOf(bills, ({ amount }) => amount));
  return <FigureLine label={t('budgets.stillToCome')} figure={figure} />;
}

export function IncomeExpected({ amount }: { amount: Money }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (amount === 0) return null;
  return <FigureLine label={t('bills.income.expected')} figure={signedMoney(format, amount)} />;
}
