import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthBars } from '@/components/charts/month-bars';
import { Card, CardFooter } from '@/components/ui/card';
import { FigureLine } from '@/components/ui/figure-line';
import type { Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { useFormat } from '@/hooks/use-settings';

import { changeFigure } from './change-figure';
import { PeriodBar } from './period-bar';
import { PeriodFigures } from './period-figures';

interface Props {
  /** The chosen period. `stats` follows it a moment later. */
  period: Period;
  stats: Stats;
  onChange(period: Period): void;
}

export function SummaryCard({ period, stats, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <PeriodBar period={period} onChange={onChange} />
      <PeriodFigures stats={stats} />
      <MonthBars
        label={t('stats.byMonth')}
        months={stats.trend}
        accented={stats.period.month}
        onPress={(month) => onChange({ unit: 'month', month })}
      />
      {stats.running && (
        <CardFooter>
          <FigureLine
            label={t(`stats.changeSoFar.${stats.period.unit}`)}
            {...changeFigure(format, stats.changeSoFar)}
          />
        </CardFooter>
      )}
    </Card>
  );
}
