import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DaySheet } from '@/components/ui/calendar/day-sheet';
import { MonthSheet } from '@/components/ui/calendar/month-sheet';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { PickerRow, SelectRow } from '@/components/ui/form/rows';
import { type BillWithPast, type Interval, MONTH_INTERVALS, WEEK_INTERVALS } from '@/domain/bills/bill';
import {
  endOfPast,
  firstMonthIn,
  firstTurnOf,
  isSameInterval,
  nextTurn,
  startAfterNewInterval,
} from '@/domain/bills/schedule';
import type { TypedBill } from '@/hooks/bills/use-bill-form';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useMonths, useThisMonth } from '@/hooks/use-months';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { type Day, dayOfMonth, monthOf } from '@/utils/days';

import { intervalName } from './bill-words';

const INTERVALS: Interval[] = [
  ...WEEK_INTERVALS.map((intervalWeeks): Interval => ({ intervalWeeks, intervalMonths: 1 })),
  ...MONTH_INTERVALS.map((intervalMonths) => ({ intervalWeeks: null, intervalMonths })),
];

/** When a bill falls due, with a line on what saving would bring. */
export function ScheduleFields({
  form,
  saved,
}: {
  form: Form<TypedBill>;
  saved: BillWithPast | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const thisMonth = useMonths().span(useThisMonth());
  const [intervalWeeks, intervalMonths, chosenMonth, typedDay] = useWatch({
    control: form.control,
    name: ['intervalWeeks', 'intervalMonths', 'firstMonth', 'dayOfMonth'],
  });
  const day = useFieldRules().wholeNumber(1, 31).safeParse(typedDay).data ?? dayOfMonth(today);
  const firstMonth = chosenMonth ?? firstMonthIn(thisMonth, day);
  const schedule = { intervalWeeks, intervalMonths, firstMonth, dayOfMonth: day };
  const firstTurn = firstTurnOf(schedule);
  const caughtUpTo = endOfPast(schedule, today);

  const chooseInterval = (interval: Interval): void => {
    const start = saved?.lastDue ? startAfterNewInterval(saved, interval, today) : schedule;
    form.set('intervalWeeks', interval.intervalWeeks);
    form.set('intervalMonths', interval.intervalMonths);
    if (saved) form.set('firstMonth', start.firstMonth);
    if (intervalWeeks || interval.intervalWeeks) form.set('dayOfMonth', String(start.dayOfMonth));
  };

  const chooseFirstDay = (first: Day): void => {
    form.set('firstMonth', monthOf(first));
    form.set('dayOfMonth', String(dayOfMonth(first)));
  };

  const hint = (): string | undefined => {
    if (!saved) return firstTurn <= caughtUpTo ? t('bills.fields.pastTurnsWait') : undefined;
    if (!saved.active) return undefined;
    return t('bills.nextDue', {
      date: format.dayWithWeekday(nextTurn({ ...saved, ...schedule, caughtUpTo })),
    });
  };

  const label = t(intervalWeeks ? 'bills.fields.firstDay' : 'bills.fields.firstMonth');
  const picker = intervalWeeks ? (
    <DaySheet title={label} value={firstTurn} onPick={chooseFirstDay} />
  ) : (
    <MonthSheet title={label} value={firstMonth} onPick={(month) => form.set('firstMonth', month)} />
  );

  return (
    <FormGroup>
      <SelectRow
        label={t('bills.fields.interval')}
        options={INTERVALS.map((interval, value) => ({ value, label: intervalName(t, interval) }))}
        value={INTERVALS.findIndex((interval) => isSameInterval(interval, schedule))}
        onChange={(index) => chooseInterval(INTERVALS[index] ?? schedule)}
      />
      {!intervalWeeks && (
        <TextField
          form={form}
          name="dayOfMonth"
          label={t('bills.fields.day')}
          hint={t('bills.fields.dayHint')}
          inputMode="numeric"
          placeholder={format.number(1)}
        />
      )}
      <PickerRow
        label={label}
        hint={hint()}
        shown={intervalWeeks ? format.dayWithWeekday(firstTurn) : format.month(firstMonth)}
        onPress={() => openSheet(picker)}
      />
    </FormGroup>
  );
}
