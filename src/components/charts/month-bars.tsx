import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import type { Money } from '@/domain/money';
import type { Months } from '@/domain/months';
import { TREND_LENGTH } from '@/domain/stats/period';
import type { MonthTotal } from '@/domain/stats/totals';
import { useFormat } from '@/hooks/use-settings';
import { useWidth } from '@/hooks/use-width';
import { monthTitle } from '@/i18n/month-text';
import { range } from '@/utils/collections';
import type { Month } from '@/utils/days';

import { Bars } from './bars';

const ROW_HEIGHT = 140;

interface Props {
  /** Names the chart for screen readers, which then read each month with its exact amount. */
  label: string;
  totals: MonthTotal[];
  months: Months;
  accented: Month;
  onPress?: (month: Month) => void;
}

/** Months as bars, six to a row on one scale. They are drawn once measured, so the figures around show first. */
export function MonthBars({ label, totals, months, accented, onPress }: Props): ReactElement {
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const amounts = totals.map(({ total }) => total);
  // The top is at least 1, because a domain of no height would divide by zero.
  const domain: [Money, Money] = [Math.min(0, ...amounts), Math.max(1, ...amounts)];
  const rows = range(totals.length / TREND_LENGTH).map((row) =>
    totals.slice(row * TREND_LENGTH, (row + 1) * TREND_LENGTH),
  );

  const renderColumn = ({ month, total }: MonthTotal): ReactElement => {
    const words = `${monthTitle(format, months, month)} ${format.money(total)}`;
    if (!onPress) return <View key={month} accessible role="img" aria-label={words} style={styles.column} />;
    return (
      <Touchable key={month} label={words} onPress={() => onPress(month)} style={styles.column}>
        {null}
      </Touchable>
    );
  };

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.chart, !months.calendar && styles.twoLines]}
    >
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {width !== undefined && (
              <Bars
                totals={row}
                months={months}
                accented={accented}
                domain={domain}
                width={width}
                height={ROW_HEIGHT}
              />
            )}
          </View>
          {row.map(renderColumn)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing has more room at its right than at its left.
  chart: { marginLeft: SPACE.xs },
  twoLines: { marginBottom: SPACE.sm },
  row: { flexDirection: 'row', height: ROW_HEIGHT, paddingHorizontal: SPACE.md },
  column: { flex: 1 },
});
