import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { Stats } from '@/domain/stats/stats';
import { leftOverOf } from '@/domain/stats/totals';
import { useMonthTitle } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { setView } from '@/store/segments.store';

/** A year's months, each with its income and spending on one scale, and what they left over. */
export function LeftOverCard({ stats: { trend } }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const monthTitle = useMonthTitle();
  const months = trend.filter(({ total, income }) => total !== 0 || income !== 0);
  const largest = Math.max(...months.flatMap(({ total, income }) => [total, income]));
  return (
    <Card>
      <CardHeader title={t('stats.byMonth')} note={t('stats.leftOver')} />
      <Divided inset="text">
        {months.map(({ month, ...sums }) => (
          <Row
            key={month}
            title={monthTitle(month)}
            figure={format.money(leftOverOf(sums))}
            figureTone={leftOverOf(sums) < 0 ? 'negative' : 'text'}
            onPress={() => setView('stats', { unit: 'month', month })}
          >
            <ProgressBar thin share={sums.income / largest} colour={theme.positive} />
            <ProgressBar thin share={sums.total / largest} />
            <Inline spread gap="xs">
              <Caption tone="positive">{`${t('stats.income')} ${format.money(sums.income)}`}</Caption>
              <Caption tone="accentText">{`${t('budgets.spent')} ${format.money(sums.total)}`}</Caption>
            </Inline>
          </Row>
        ))}
      </Divided>
    </Card>
  );
}
