import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeExpected } from '@/components/budgets/still-to-come';
import { Card, Divider } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import type { BillsOverview } from '@/domain/bills/overview';
import { useFormat } from '@/hooks/use-settings';

import { WaitingFooter } from './waiting-footer';

export function BillsSummary(overview: BillsOverview): ReactElement {
  const { waiting, leftToPay, inArrears, paid, perMonth, incomeToCome } = overview;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack padded gap="md">
        <HeroFigure label={t(inArrears ? 'bills.leftWithEarlier' : 'bills.leftToPay')}>
          {format.money(leftToPay)}
        </HeroFigure>
        <Divider />
        <StatColumns
          stats={[
            { label: t('bills.paidThisMonth'), figure: format.money(paid) },
            { label: t('bills.perMonth'), figure: format.money(perMonth) },
          ]}
        />
        <IncomeExpected amount={incomeToCome} />
      </Stack>
      {waiting.length > 1 && <WaitingFooter waiting={waiting} />}
    </Card>
  );
}
