import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-settings';
import { range } from '@/utils/collections';
import { clampedDay, type Day, daysInMonth, firstDayOf, type Month, weekdayOf } from '@/utils/days';

import { Caption } from '../text';

interface Props {
  month: Month;
  renderDay(day: Day): ReactNode;
}

/** A month's days under their weekdays, starting on the locale's first. */
export function MonthGrid({ month, renderDay }: Props): ReactElement {
  const format = useFormat();
  const blanks = (weekdayOf(firstDayOf(month)) - format.firstWeekday + 7) % 7;
  const length = daysInMonth(month);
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
              {day >= 1 && day <= length && renderDay(clampedDay(month, day))}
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
