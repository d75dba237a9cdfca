import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks/use-settings';
import { addMonths, type Day, dayOfMonth, FIRST_DAY, LAST_DAY, type Month, monthOf } from '@/utils/days';

import { CalendarCell, type CellBehaviour } from './calendar-cell';
import { MonthGrid } from './month-grid';
import { MonthPicker } from './month-picker';
import { Pager } from './pager';

interface Props {
  month: Month;
  onTurn(month: Month): void;
  cellFor(day: Day): CellBehaviour;
}

/** A month's days between two arrows. Its title zooms out to years. */
export function MonthCalendar({ month, onTurn, cellFor }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [zoomedOut, setZoomedOut] = useState(false);

  return (
    <View style={styles.calendar}>
      {zoomedOut ? (
        <MonthPicker
          yearsFirst
          value={month}
          onPick={(picked) => {
            onTurn(picked);
            setZoomedOut(false);
          }}
        />
      ) : (
        <>
          <Pager
            title={format.month(month)}
            unit="month"
            onPrevious={month > monthOf(FIRST_DAY) ? () => onTurn(addMonths(month, -1)) : undefined}
            onNext={month < monthOf(LAST_DAY) ? () => onTurn(addMonths(month, 1)) : undefined}
            onPressTitle={() => setZoomedOut(true)}
          />
          <MonthGrid
            month={month}
            renderDay={(day) => (
              <CalendarCell
                label={String(dayOfMonth(day))}
                spokenLabel={format.fullDay(day)}
                current={day === today}
                {...cellFor(day)}
              />
            )}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 7 * SIZE.touch + 26 },
});
