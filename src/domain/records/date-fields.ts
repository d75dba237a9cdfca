import { z } from 'zod';

import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import { RuleError } from '../rule-error';
import { type DateEvent, PLAIN_DATE } from './date-event';
import { lunarDayFor } from './lunar';
import { LUNAR_YEARS, type LunarCalendar, type LunarDay } from './lunar-day';

/** A date as its form holds it. `lunar` is the lunar day that was last entered, which a new solar day overrules. */
export interface TypedDate extends Omit<DateEvent, 'id' | 'date' | 'countsUp' | 'note'> {
  date: Day | null;
  calendar: LunarCalendar | null;
  note: string;
}

export function typedDateOf(event: DateEvent | undefined): TypedDate {
  const { title, date, yearly, pinned, warnDays, tags, lunar, countsYears, time, note } = event ?? {
    ...PLAIN_DATE,
    title: '',
    date: null,
  };
  const calendar = lunar?.calendar ?? null;
  return {
    title,
    date,
    yearly,
    pinned,
    warnDays,
    tags,
    lunar,
    calendar,
    countsYears,
    time,
    note: note ?? '',
  };
}

type CheckedDate = TypedDate & { date: Day };

export const dateSchema = (rules: FieldRules): z.ZodType<CheckedDate, TypedDate> =>
  z.object({
    title: rules.name,
    date: rules.day,
    yearly: z.boolean(),
    pinned: z.boolean(),
    warnDays: z.number().nullable(),
    tags: rules.tags,
    calendar: z.custom<LunarCalendar | null>(),
    lunar: z.custom<LunarDay | null>(),
    countsYears: z.boolean(),
    time: z.string().nullable(),
    note: rules.noteBody,
  });

/** What the form saves. Refuses a day that the chosen lunar calendar does not know. */
export function enteredDate({ calendar, note, ...typed }: CheckedDate): Omit<DateEvent, 'id' | 'countsUp'> {
  const lunar = calendar && lunarDayFor(typed.date, calendar, typed.lunar);
  if (calendar && !lunar)
    throw new RuleError('dates.lunar.range', { field: 'date', values: LUNAR_YEARS[calendar] });
  return { ...typed, lunar, note: note.trim() || null };
}
