import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeColumns } from '@/components/stats/income-columns';
import { Card, Divider } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import type { EntrySum } from '@/domain/ledger/expense';
import { useFormat } from '@/hooks/use-settings';

interface Props {
  label: string;
  sum: EntrySum;
  /** Whether the list is of income alone. Otherwise the large figure is what was spent. */
  ofIncome?: boolean;
  /** A control at the figure's right. */
  children?: ReactNode;
}

export function TotalCard({ label, sum, ofIncome, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card padded>
      <Inline nowrap>
        <Stack fill gap="xxs">
          <HeroFigure label={label}>{format.money(ofIncome ? sum.income : sum.total)}</HeroFigure>
          <Caption>{t('ledger.entries.count', { count: sum.count })}</Caption>
        </Stack>
        {children}
      </Inline>
      {!ofIncome && sum.income > 0 && (
        <>
          <Divider />
          <IncomeColumns sums={sum} />
        </>
      )}
    </Card>
  );
}
