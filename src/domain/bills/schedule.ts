import { addDays, compareDays, type Day, firstDayOf, type Month, monthOf } from '@/utils/days';

import { nextOccurrence, occurrencesBetween, type Recurrence } from '../recurrence';
import type { Bill, DueBill, Schedule, TrackedBill } from './bill';

const recurrenceOf = ({ firstMonth, intervalMonths, dayOfMonth }: Schedule): Recurrence => ({
  unit: 'month',
  from: firstDayOf(firstMonth),
  every: intervalMonths,
  monthDay: dayOfMonth,
});

const dueOn = ({ id, name, kind, amount, categoryId }: Bill, dueDate: Day): DueBill => ({
  billId: id,
  month: monthOf(dueDate),
  dueDate,
  name,
  kind,
  amount,
  categoryId,
});

export const byDueDate = (a: DueBill, b: DueBill): number => compareDays(a.dueDate, b.dueDate);

/** What will fall due after today and up to a day, leaving out what was settled early. */
export const comingUntil = (bill: TrackedBill, today: Day, until: Day): DueBill[] =>
  occurrencesBetween(recurrenceOf(bill), addDays(today, 1), until)
    .filter((day) => !bill.takenMonths.includes(monthOf(day)))
    .map((day) => dueOn(bill, day));

/** The first time after a day that the bill falls due and is not settled yet. */
export function nextDue(bill: TrackedBill, after: Day): DueBill {
  const day = nextOccurrence(recurrenceOf(bill), addDays(after, 1));
  return bill.takenMonths.includes(monthOf(day)) ? nextDue(bill, day) : dueOn(bill, day);
}

/** The due days up to today whose months have no instance. */
export function missingDueDates(schedule: Schedule, known: readonly Month[], today: Day): Day[] {
  const recurrence = recurrenceOf(schedule);
  const months = new Set(known);
  return occurrencesBetween(recurrence, recurrence.from, today).filter((day) => !months.has(monthOf(day)));
}

/** An edit invents no past month: the first month never moves further back, and a new interval starts now. */
export function firstMonthAfterEdit(
  saved: Schedule | null,
  edited: Omit<Schedule, 'dayOfMonth'>,
  today: Day,
): Month {
  if (!saved) return edited.firstMonth;
  const keepsPast = edited.intervalMonths === saved.intervalMonths && saved.firstMonth < monthOf(today);
  const earliest = keepsPast ? saved.firstMonth : monthOf(today);
  return edited.firstMonth < earliest ? earliest : edited.firstMonth;
}

/** Its first turn from this month on, so a yearly June bill that is resumed in January stays one of June. */
export const firstMonthAfterPause = (schedule: Schedule, today: Day): Month =>
  monthOf(nextOccurrence(recurrenceOf(schedule), firstDayOf(monthOf(today))));
