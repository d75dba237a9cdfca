import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Span } from '@/domain/months';
import { useFormat } from '@/hooks/use-settings';
import { range } from '@/utils/collections';
import { addDays, type Day, daysBetween, firstDayOf, lastDayOf, type Month, weekdayOf } from '@/utils/days';

import { Caption } from '../text';

interface Props {
  month: Month;
  /** Its days, if they are not the calendar month's. */
  span?: Span;
  renderDay(day: Day): ReactNode;
}

/** A month's days under their weekdays, starting on the locale's first. */
export function MonthGrid({ month, span, renderDay }: Props): ReactElement {
  const format = useFormat();
  const { from, to } = span ?? { from: firstDayOf(month), to: lastDayOf(month) };
  const blanks = (weekdayOf(from) - format.firstWeekday + 7) % 7;
  const length = daysBetween(from, to) + 1;
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {range(7).map((column) => (
          <Caption key={column} align="center" style={styles.cell}>
            {format.weekday(format.firstWeekday + column, 'narrow')}
          </Caption>
        ))}
      </View>
      {range(Math.ceil((blanks + length) / 7)).map((week) => (
        <View key={week} style={styles.week}>
          {range(7, week * 7 - blanks + 1).map((day, column) => (
            <View key={column} style={styles.cell}>
              {day >= 1 && day <= length && renderDay(addDays(from, day - 1))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACE.xs },
  cell: { flex: 1 },
});
