import { groupBy } from '@/utils/collections';
import {
  addDays,
  addMonths,
  clampedDay,
  compareDays,
  type Day,
  dayOfMonth,
  firstDayOf,
  type Month,
  monthOf,
} from '@/utils/days';

import type { Span } from '../months';
import { nextOccurrence, occurrencesBetween, type Recurrence } from '../recurrence';
import type { Bill, BillWithPast, DueBill, Interval, Schedule, TrackedBill } from './bill';

export type Start = Pick<Schedule, 'firstMonth' | 'dayOfMonth'>;

export const firstTurnOf = (start: Start): Day => clampedDay(start.firstMonth, start.dayOfMonth);

const recurrenceOf = (schedule: Schedule): Recurrence =>
  schedule.intervalWeeks
    ? { unit: 'day', from: firstTurnOf(schedule), every: 7 * schedule.intervalWeeks }
    : {
        unit: 'month',
        from: firstDayOf(schedule.firstMonth),
        every: schedule.intervalMonths,
        monthDay: schedule.dayOfMonth,
      };

export const isSameInterval = (a: Interval, b: Interval): boolean =>
  a.intervalWeeks === b.intervalWeeks && (a.intervalWeeks !== null || a.intervalMonths === b.intervalMonths);

export const turnsPerYear = ({ intervalWeeks, intervalMonths }: Interval): number =>
  intervalWeeks ? 52 / intervalWeeks : 12 / intervalMonths;

/** The same rhythm, starting with its first turn on or after a day. */
export function startFrom(schedule: Schedule, day: Day): Start {
  const turn = nextOccurrence(recurrenceOf(schedule), day);
  return {
    firstMonth: monthOf(turn),
    dayOfMonth: schedule.intervalWeeks ? dayOfMonth(turn) : schedule.dayOfMonth,
  };
}

/** The last day that an edit or a resumption leaves alone: it may ask for this month's turn, but no earlier week's. */
export const endOfPast = ({ intervalWeeks }: Interval, today: Day): Day =>
  addDays(intervalWeeks ? today : firstDayOf(monthOf(today)), -1);

/** A new interval counts from the last turn, and starts with the first that has not passed. */
export function startAfterNewInterval(saved: BillWithPast, interval: Interval, today: Day): Start {
  const { lastDue } = saved;
  if (lastDue === null || isSameInterval(saved, interval)) return saved;
  const day = saved.intervalWeeks || interval.intervalWeeks ? dayOfMonth(lastDue) : saved.dayOfMonth;
  const rhythm = { ...interval, firstMonth: monthOf(lastDue), dayOfMonth: day };
  return startFrom(rhythm, lastDue < today ? today : addDays(lastDue, 1));
}

/** Where waiting dues go when they take a new day of the month. None goes to a later day on which the bill has no turn. */
export function movedDays(schedule: Schedule, days: readonly Day[], today: Day): [from: Day, to: Day][] {
  if (schedule.intervalWeeks) return [];
  return [...groupBy(days, monthOf)].flatMap(([month, [day, another]]): [Day, Day][] => {
    const moved = clampedDay(month, schedule.dayOfMonth);
    const stillComes = moved <= today || nextOccurrence(recurrenceOf(schedule), moved) === moved;
    return day && !another && stillComes ? [[day, moved]] : [];
  });
}

const dueOn = ({ id, name, kind, income, amount, categoryId }: Bill, dueDate: Day): DueBill => ({
  billId: id,
  dueDate,
  name,
  kind,
  income,
  amount,
  categoryId,
});

export const byDueDate = (a: { dueDate: Day }, b: { dueDate: Day }): number =>
  compareDays(a.dueDate, b.dueDate);

/** A bill that goes by months falls due once in each, whatever became of its day. */
export const isTaken = ({ intervalWeeks, recent }: TrackedBill, turn: Day): boolean =>
  recent.some(({ dueDate }) => (intervalWeeks ? dueDate === turn : monthOf(dueDate) === monthOf(turn)));

const firstOpenDay = (bill: TrackedBill): Day =>
  bill.caughtUpTo ? addDays(bill.caughtUpTo, 1) : firstTurnOf(bill);

/** The turns that the bill has yet to reach, up to a day. Its past is never walked. */
export const turnsUntil = (bill: TrackedBill, until: Day): Day[] =>
  occurrencesBetween(recurrenceOf(bill), firstOpenDay(bill), until);

/** What will fall due up to a day and has no instance yet. */
export const comingUntil = (bill: TrackedBill, until: Day): DueBill[] =>
  turnsUntil(bill, until).flatMap((turn) => (isTaken(bill, turn) ? [] : dueOn(bill, turn)));

/** The first turn, from a day on, that has no instance yet. */
export function nextTurn(bill: TrackedBill, from = firstOpenDay(bill)): Day {
  const turn = nextOccurrence(recurrenceOf(bill), from);
  return isTaken(bill, turn) ? nextTurn(bill, addDays(turn, 1)) : turn;
}

/** Instances before their day: paid early and reopened, or left by a clock that was ahead. */
export const waitingEarly = ({ recent }: TrackedBill, today: Day): TrackedBill['recent'] =>
  recent.filter(({ status, dueDate }) => status === 'pending' && dueDate > today).sort(byDueDate);

/** The first time after today that the bill falls due and is not settled yet. */
export function nextDue(bill: TrackedBill, today: Day): DueBill {
  const turn = nextTurn(
    bill,
    addDays(bill.caughtUpTo && bill.caughtUpTo > today ? bill.caughtUpTo : today, 1),
  );
  const [early] = waitingEarly(bill, today);
  return early && early.dueDate < turn
    ? dueOn({ ...bill, amount: early.amount }, early.dueDate)
    : dueOn(bill, turn);
}

/** The calendar month in which a day of the month falls within this one of the household's, so where a new bill starts. */
export function firstMonthIn({ from }: Span, day: number): Month {
  const month = monthOf(from);
  return clampedDay(month, day) < from ? addMonths(month, 1) : month;
}
