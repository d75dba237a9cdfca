import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks/use-settings';
import { range } from '@/utils/collections';
import { addMonths, FIRST_DAY, LAST_DAY, type Month, monthOf, yearOf } from '@/utils/days';

import { CalendarCell } from './calendar-cell';
import { Pager } from './pager';

const YEARS_A_PAGE = 20;

interface Props {
  value: Month;
  /** Opens on the years rather than on one year's months. */
  yearsFirst?: boolean;
  onPick(month: Month): void;
}

/** A year's months, which zoom out to twenty years. */
export function MonthPicker({ value, yearsFirst = false, onPick }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [year, setYear] = useState(yearOf(value));
  const [zoomedOut, setZoomedOut] = useState(yearsFirst);
  const firstYear = year - (year % YEARS_A_PAGE);
  const step = zoomedOut ? YEARS_A_PAGE : 1;

  const yearCell = (shown: number): ReactElement => (
    <CalendarCell
      label={String(shown)}
      selected={shown === yearOf(value)}
      current={shown === yearOf(today)}
      onPress={() => {
        setYear(shown);
        setZoomedOut(false);
      }}
    />
  );
  const monthCell = (month: Month): ReactElement => (
    <CalendarCell
      label={format.monthName(month, 'short')}
      spokenLabel={format.month(month)}
      selected={month === value}
      current={month === monthOf(today)}
      onPress={() => onPick(month)}
    />
  );

  return (
    <View>
      <Pager
        title={zoomedOut ? `${firstYear}–${firstYear + YEARS_A_PAGE - 1}` : format.year(year)}
        unit={zoomedOut ? 'years' : 'year'}
        onPrevious={year - step >= yearOf(FIRST_DAY) ? () => setYear(year - step) : undefined}
        onNext={year + step <= yearOf(LAST_DAY) ? () => setYear(year + step) : undefined}
        onPressTitle={() => setZoomedOut(!zoomedOut)}
      />
      <View style={styles.grid}>
        {range(zoomedOut ? YEARS_A_PAGE : 12).map((index) => (
          <View key={index} style={zoomedOut ? styles.year : styles.month}>
            {zoomedOut ? yearCell(firstYear + index) : monthCell(addMonths(`${year}-01`, index))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  year: { width: '25%', padding: SPACE.xxs },
  month: { width: '33.3%', paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xxs },
});
