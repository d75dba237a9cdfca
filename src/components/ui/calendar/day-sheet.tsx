import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { addMonths, type Day, dayOfMonth, FIRST_DAY, LAST_DAY, monthOf } from '@/utils/days';

import { Chip, ChipRow } from '../chip';
import { CalendarCell } from './calendar-cell';
import { type DayShortcuts, useDayShortcuts } from './day-shortcuts';
import { MonthGrid } from './month-grid';
import { MonthPicker } from './month-picker';
import { Pager } from './pager';
import { Sheet } from '../overlay/sheet';

interface Props {
  title: string;
  value: Day | null;
  shortcuts?: DayShortcuts;
  onPick(day: Day): void;
}

/** The date picker: shortcuts, then a month that zooms out to years. One tap picks and closes. */
export function DaySheet({ title, value, shortcuts = 'recent', onPick }: Props): ReactElement {
  const sheet = useSheet();
  const format = useFormat();
  const today = useToday();
  const offered = useDayShortcuts(shortcuts);
  const [month, setMonth] = useState(monthOf(value ?? today));
  const [zoomedOut, setZoomedOut] = useState(false);

  const pick = (day: Day): void => {
    sheet.close();
    onPick(day);
  };

  return (
    <Sheet title={title}>
      <ChipRow>
        {offered.map((shortcut) => (
          <Chip key={shortcut.value} label={shortcut.label} onPress={() => pick(shortcut.value)} />
        ))}
      </ChipRow>
      <View style={styles.calendar}>
        {zoomedOut ? (
          <MonthPicker
            yearsFirst
            value={month}
            onPick={(picked) => {
              setMonth(picked);
              setZoomedOut(false);
            }}
          />
        ) : (
          <>
            <Pager
              title={format.month(month)}
              unit="month"
              onPrevious={month > monthOf(FIRST_DAY) ? () => setMonth(addMonths(month, -1)) : undefined}
              onNext={month < monthOf(LAST_DAY) ? () => setMonth(addMonths(month, 1)) : undefined}
              onPressTitle={() => setZoomedOut(true)}
            />
            <MonthGrid
              month={month}
              renderDay={(day) => (
                <CalendarCell
                  label={String(dayOfMonth(day))}
                  spokenLabel={format.fullDay(day)}
                  selected={day === value}
                  current={day === today}
                  onPress={() => pick(day)}
                />
              )}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 7 * SIZE.touch + 26 },
});
