import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthBars } from '@/components/charts/month-bars';
import { Card, CardHeader } from '@/components/ui/card';
import type { BillInstance } from '@/domain/bills/bill';
import { paymentTrend } from '@/domain/bills/instance';
import { monthsStartingOn } from '@/domain/months';

export function PaymentsChart({ history }: { history: readonly BillInstance[] }): ReactElement | null {
  const { t } = useTranslation();
  const totals = paymentTrend(history);
  const latest = totals?.at(-1);
  if (!totals || !latest) return null;
  return (
    <Card>
      <CardHeader title={t('bills.trend')} />
      <MonthBars
        label={t('bills.trend')}
        totals={totals}
        months={monthsStartingOn(1)}
        accented={latest.month}
      />
    </Card>
  );
}
