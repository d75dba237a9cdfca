import {
  addDays,
  addMonths,
  type Day,
  dayOfMonth,
  daysBetween,
  FIRST_DAY,
  LAST_DAY,
  monthOf,
  monthsBetween,
} from '@/utils/days';

import type { Span } from '../months';
import type { Schedule, TrackedBill } from './bill';
import { endOfPast, firstTurnOf, isTaken, type Start, startFrom, turnsUntil, waitingEarly } from './schedule';

// A clock that is behind a bill's own dates is wrong now, or was wrong before, and one look cannot tell
// which. So the first such day changes no instance. If the app is opened on a later day that is still
// behind, the household lives there, and what the other date did is taken back.

/** By how many days the clock may go back with what has fallen due left standing, as after a flight, if its amount holds. */
export const CLOCK_LEEWAY = 31;

/** A schedule that was set this many days before the household began was set by a wrong clock. */
const LONG_BEFORE = 183;

/** No household began before this, whatever the clock said at its first start. */
const EARLIEST_BEGINNING: Day = '2020-01-01';

/** Moves the start back by as many whole turns as the clock was ahead. */
function startHadItBeen(schedule: Schedule, rightDay: Day, wrongDay: Day): Start {
  const whole = (length: number, turn: number): number => Math.round(length / turn) * turn;
  if (!schedule.intervalWeeks) {
    const months = whole(monthsBetween(monthOf(rightDay), monthOf(wrongDay)), schedule.intervalMonths);
    return { firstMonth: addMonths(schedule.firstMonth, -months), dayOfMonth: schedule.dayOfMonth };
  }
  const first = addDays(
    firstTurnOf(schedule),
    -whole(daysBetween(rightDay, wrongDay), 7 * schedule.intervalWeeks),
  );
  return { firstMonth: monthOf(first), dayOfMonth: dayOfMonth(first) };
}

/** The bill as it stands if the clock is right now. Screens show this one. */
export function byTheClock(bill: TrackedBill): TrackedBill {
  const { clockBackOn: day, scheduledOn } = bill;
  if (day === null) return bill;
  const scheduledAhead = scheduledOn !== null && scheduledOn > day;
  return {
    ...bill,
    ...(scheduledAhead && firstTurnOf(bill) > day && startHadItBeen(bill, day, scheduledOn)),
    scheduledOn: scheduledAhead ? day : scheduledOn,
    caughtUpTo: endOfPast(bill, day),
    clockBackOn: null,
    recent: bill.recent.filter(({ status, dueDate }) => status !== 'pending' || dueDate <= day),
  };
}

interface Corrected {
  bill: TrackedBill;
  /** The days whose waiting instances only a wrong clock made. */
  mistaken?: Span;
}

function corrected(bill: TrackedBill, today: Day, startedOn: Day): Corrected {
  const { caughtUpTo, scheduledOn, clockBackOn } = bill;
  const began = startedOn > EARLIEST_BEGINNING ? startedOn : EARLIEST_BEGINNING;
  const noting = (day: Day | null): Corrected => ({
    bill: day === clockBackOn ? bill : { ...bill, clockBackOn: day },
  });
  if (today < began) return noting(null);

  if (scheduledOn !== null && scheduledOn < began && daysBetween(scheduledOn, began) > LONG_BEFORE) {
    const start = startFrom(bill, addDays(endOfPast(bill, today), 1));
    return {
      bill: { ...bill, ...start, scheduledOn: today, clockBackOn: null },
      mistaken: { from: FIRST_DAY, to: addDays(scheduledOn, CLOCK_LEEWAY) },
    };
  }

  const reached = (caughtUpTo ?? '') > (scheduledOn ?? '') ? caughtUpTo : scheduledOn;
  if (reached === null || reached <= today) return noting(null);
  if (clockBackOn !== null && clockBackOn < today) {
    return { bill: byTheClock(bill), mistaken: { from: addDays(clockBackOn, 1), to: LAST_DAY } };
  }
  const holdsOldAmount = waitingEarly(bill, today).some(({ amount }) => amount !== bill.amount);
  return noting(holdsOldAmount || daysBetween(today, reached) > CLOCK_LEEWAY ? today : null);
}

export interface CaughtUp extends Corrected {
  /** The days of the instances to add. */
  fallenDue: Day[];
}

/** Brings a bill up to today. Its `bill` is the very same object when nothing changed. */
export function caughtUp(stored: TrackedBill, today: Day, startedOn: Day): CaughtUp {
  const { bill, mistaken } = corrected(stored, today, startedOn);
  const turns = bill.active ? turnsUntil(bill, today) : [];
  const fallenDue = turns.filter((turn) => !isTaken(bill, turn));
  // A turn of this month that was settled early may yet be reopened.
  const caughtUpTo = turns.findLast((turn) => turn === fallenDue.at(-1) || monthOf(turn) < monthOf(today));
  return { bill: caughtUpTo ? { ...bill, caughtUpTo } : bill, mistaken, fallenDue };
}
