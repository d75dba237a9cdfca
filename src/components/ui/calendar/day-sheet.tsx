import { type ReactElement, useState } from 'react';

import { useToday } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { type Day, monthOf } from '@/utils/days';

import { Chip, ChipRow } from '../chip';
import { type DayShortcuts, useDayShortcuts } from './day-shortcuts';
import { MonthCalendar } from './month-calendar';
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
  const today = useToday();
  const offered = useDayShortcuts(shortcuts);
  const [month, setMonth] = useState(monthOf(value ?? today));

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
      <MonthCalendar
        month={month}
        onTurn={setMonth}
        cellFor={(day) => ({ selected: day === value, onPress: () => pick(day) })}
      />
    </Sheet>
  );
}
