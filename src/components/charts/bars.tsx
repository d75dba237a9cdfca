import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';

import { FONT, SPACE, TYPE } from '@/constants/theme';
import type { Money } from '@/domain/money';
import type { Months } from '@/domain/months';
import type { MonthTotal } from '@/domain/stats/totals';
import { useFormat } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { compactAmount } from '@/i18n/compact-amount';
import { shortMonthName } from '@/i18n/month-text';
import type { Month } from '@/utils/days';

/** The height of a month with nothing in it. */
const STUB = 2;

interface Props {
  totals: MonthTotal[];
  months: Months;
  accented: Month;
  /** The amounts at the bottom and top edges. */
  domain: [Money, Money];
  width: number;
  height: number;
}

/** The drawing alone: bars with their values above and their months below. */
export function Bars({ totals, months, accented, domain, width, height }: Props): ReactElement {
  const format = useFormat();
  const theme = useTheme();
  return (
    <BarChart
      data={totals.map(({ month, total }) => ({ month, total }))}
      xKey="month"
      yKey="total"
      yDomain={domain}
      width={width}
      height={height}
      theme={{ background: theme.card, plotBackground: theme.card }}
      barWidthRatio={0.94}
      showHorizontalGridLines={false}
      showXAxisLabels={false}
      showYAxisLabels={false}
      // The chart keeps room for an axis's labels even when it hides them.
      formatYLabel={() => ''}
      renderBar={({ bar, radius }) => {
        const month = String(bar.xValue);
        const chosen = month === accented;
        const lines = shortMonthName(format, months, month).replace('–', '–\n').split('\n');
        const top = bar.value < 0 ? bar.y : Math.min(bar.y, bar.baselineY - STUB);
        const words = {
          x: bar.x + bar.width / 2,
          textAnchor: 'middle',
          fontSize: TYPE.tick.fontSize,
          fontFamily: chosen ? FONT.bold : FONT.medium,
          fill: chosen ? theme.accentText : theme.secondary,
        } as const;
        return (
          <G>
            <Text {...words} y={top - SPACE.xs - STUB}>
              {compactAmount(format, bar.value)}
            </Text>
            <Rect
              x={bar.x}
              y={top}
              width={bar.width}
              height={Math.max(STUB, bar.height)}
              rx={radius}
              fill={chosen ? theme.accent : theme.muted}
            />
            {lines.map((line, index) => (
              <Text key={line} {...words} y={height - SPACE.lg + index * SPACE.md}>
                {line}
              </Text>
            ))}
          </G>
        );
      }}
    />
  );
}
