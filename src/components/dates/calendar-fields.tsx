import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divided } from '@/components/ui/card';
import { ChoiceRow, PickerRow } from '@/components/ui/form/rows';
import type { TypedDate } from '@/domain/records/date-fields';
import { lunarDayFor, lunarOf, solarOf } from '@/domain/records/lunar';
import { LUNAR_CALENDARS, type LunarCalendar } from '@/domain/records/lunar-day';
import type { Form } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import type { Day } from '@/utils/days';

import { lunarWords } from './count-words';
import { LunarSheet, type TypedLunarDay } from './lunar-sheet';

/** The calendar that a date is kept by and, for a lunar one, its day there. Either day fills in the other. */
export function CalendarFields({ form }: { form: Form<TypedDate> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, calendar, entered, countsYears] = useWatch({
    control: form.control,
    name: ['date', 'calendar', 'lunar', 'countsYears'],
  });
  const lunar = date && calendar ? lunarDayFor(date, calendar, entered) : null;
  const near = calendar && lunarOf(date ?? today, calendar);

  const year = date && countsYears ? (near?.year ?? null) : null;

  const enter = (typed: TypedLunarDay, solar: Day | null): void => {
    form.set('lunar', typed.lunar);
    form.set('date', solar ?? date);
    form.set('countsYears', typed.year !== null);
  };

  const changeCalendar = (chosen: LunarCalendar | null): void => {
    form.set('calendar', chosen);
    // From one lunar calendar to the other, the day that was entered stays.
    if (!chosen || !near || !lunar || lunar !== entered) return;
    const kept = { ...lunar, calendar: chosen };
    enter({ lunar: kept, year }, solarOf(kept, near.year));
  };

  return (
    <Divided inset="text">
      <ChoiceRow
        label={t('dates.calendar')}
        options={[null, ...LUNAR_CALENDARS].map((value) => ({
          value,
          label: t(`dates.calendars.${value ?? 'solar'}`),
        }))}
        value={calendar}
        onChange={changeCalendar}
      />
      {calendar && (
        <PickerRow
          label={t('dates.lunar.label')}
          shown={lunar && lunarWords(t, lunar)}
          onPress={() =>
            openSheet(
              <LunarSheet
                year={year}
                lunar={lunar ?? near?.lunar ?? { calendar, month: 1, leap: false, day: 1 }}
                onPick={enter}
              />,
            )
          }
        />
      )}
    </Divided>
  );
}
