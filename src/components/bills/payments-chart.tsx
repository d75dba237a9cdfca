import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthBars } from '@/components/charts/month-bars';
import { Card, CardHeader } from '@/components/ui/card';
import type { BillInstance } from '@/domain/bills/bill';
import { paymentTrend } from '@/domain/bills/instance';

export function PaymentsChart({ history }: { history: readonly BillInstance[] }): ReactElement | null {
  const { t } = useTranslation();
  const months = paymentTrend(history);
  const latest = months?.at(-1);
  if (!months || !latest) return null;
  return (
    <Card>
      <CardHeader title={t('bills.trend')} />
      <MonthBars label={t('bills.trend')} months={months} accented={latest.month} />
    </Card>
  );
}
