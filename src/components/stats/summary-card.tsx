import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthBars } from '@/components/charts/month-bars';
import { Card, CardFooter, Divider } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { HeroFigure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { Inline, Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { SPACE } from '@/constants/theme';
import type { Stats } from '@/domain/stats/stats';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { averageText } from '@/i18n/stats-text';
import { setView } from '@/store/segments.store';

import { changeFigure } from './change-figure';
import { IncomeColumns } from './income-columns';
import { PeriodPager } from './period-pager';

/** The choice of period, with its total, daily average, changes and bars. */
export function SummaryCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const { unit, month } = stats.period;
  return (
    <Card>
      <View style={styles.pager}>
        <PeriodPager />
      </View>
      <View style={styles.figures}>
        <Inline nowrap>
          <Stack fill>
            <HeroFigure label={t(stats.hasIncome ? 'budgets.spent' : 'stats.total')}>
              {format.money(stats.total)}
            </HeroFigure>
          </Stack>
          <Chip
            label={t('stats.year')}
            selected={unit === 'year'}
            onPress={() => setView('stats', { month, unit: unit === 'year' ? 'month' : 'year' })}
          />
        </Inline>
        <Divider />
        {stats.hasIncome && <IncomeColumns sums={stats} />}
        <StatColumns
          stats={[
            { label: t('stats.dailyAverage'), figure: averageText(format, stats.dailyAverage) },
            { label: t(`stats.change.${unit}`), ...changeFigure(format, stats.change) },
          ]}
        />
      </View>
      <MonthBars
        label={t('stats.byMonth')}
        totals={stats.trend}
        months={months}
        accented={month}
        onPress={(pressed) => setView('stats', { unit: 'month', month: pressed })}
      />
      {/* Under the bars, so that they hold still when it comes and goes. */}
      {stats.running && (
        <CardFooter>
          <FigureLine label={t(`stats.changeSoFar.${unit}`)} {...changeFigure(format, stats.changeSoFar)} />
        </CardFooter>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { paddingVertical: SPACE.xs },
  figures: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
