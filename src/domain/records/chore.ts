import { addDays, type Day, daysBetween } from '@/utils/days';

import type { Person } from '../people/person';
import { nextOccurrence, previousOccurrence, type Recurrence } from '../recurrence';

export const CHORE_CYCLES = ['once', 'daily', 'weekly', 'monthly', 'after_done'] as const;
export type ChoreCycle = (typeof CHORE_CYCLES)[number];

export const TASK_STATUSES = ['open', 'done', 'skipped'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const MAX_EVERY = 999;

export interface Schedule {
  cycle: ChoreCycle;
  /** Weeks, months, or days after it was last done. */
  every: number;
  /** 0 is Sunday. */
  weekdays: number[];
  /** Where the user's week began when the weekdays were chosen. Monday unless given. */
  weekStart?: number;
  monthDay: number | null;
  /** The day from which the cycle counts. */
  startsOn: Day;
  /** A turn outside any cycle: the day of a chore that happens once, or one missed before its cycle was changed. */
  dueOn?: Day | null;
}

export interface Chore extends Schedule {
  id: string;
  title: string;
  /** The people who take turns, the next one first. With one, it is theirs alone. */
  rota?: string[];
}

/** What the rules need of a chore's tasks, as of today. */
export interface Progress {
  /** The last day before today on which it was done or skipped. */
  lastSettled: Day | null;
  /** The last turn that was done ahead of its day. */
  doneFor: Day | null;
  /** Its tasks from today on. There are later ones only if the clock was once ahead. */
  tasks: Partial<Record<Day, TaskStatus>>;
}

export const NO_PROGRESS: Progress = { lastSettled: null, doneFor: null, tasks: {} };

export interface TrackedChore extends Chore, Progress {
  lastDone: Day | null;
  /** Those of its rota who still live here. */
  takers?: Person[];
  /** Who did it today. */
  doneBy?: Person;
}

type Tracked = Schedule & Progress;

/** One that happens once, on no particular day. It is on offer every day, and never due or missed. */
export const isAnyTime = ({ cycle, dueOn }: Pick<Schedule, 'cycle' | 'dueOn'>): boolean =>
  cycle === 'once' && !dueOn;

export const followsCalendar = ({ cycle }: Schedule): boolean => cycle !== 'once' && cycle !== 'after_done';

export function recurrenceOf({
  cycle,
  every,
  weekdays,
  weekStart,
  monthDay,
  startsOn: from,
}: Schedule): Recurrence {
  if (cycle === 'weekly') return { unit: 'week', from, every, weekdays, weekStart };
  if (cycle === 'monthly') return { unit: 'month', from, every, monthDay: monthDay ?? 1 };
  return { unit: 'day', from, every: 1 };
}

/** The one turn of a chore that does not follow the calendar, given when it was last done or skipped. */
export function turnAfter(
  { cycle, every, startsOn, dueOn = null }: Schedule,
  settled: Day | null,
): Day | null {
  if (cycle === 'once') return settled !== null && settled >= startsOn ? null : dueOn;
  if (dueOn !== null && dueOn > (settled ?? '')) return dueOn;
  const due = settled === null ? startsOn : addDays(settled, every);
  return due > startsOn ? due : startsOn;
}

/** The first turn by the calendar, from a day on, that was not done ahead. */
function turnFrom(chore: Tracked, day: Day): Day {
  const turn = nextOccurrence(recurrenceOf(chore), day);
  return turn === chore.doneFor && chore.cycle !== 'daily' ? turnFrom(chore, addDays(turn, 1)) : turn;
}

/** Whether it has a task today without being asked for. */
export function isScheduled(chore: Tracked, today: Day): boolean {
  if (isAnyTime(chore)) return (chore.lastSettled ?? '') < chore.startsOn;
  return today === (followsCalendar(chore) ? turnFrom(chore, today) : turnAfter(chore, chore.lastSettled));
}

/** The day on which it was last due, if it has been neither done nor skipped since. Daily ones just lapse. */
export function missedOn(chore: Tracked, today: Day): Day | null {
  if (chore.cycle === 'daily' || chore.tasks[today]) return null;
  if (!followsCalendar(chore)) {
    const due = turnAfter(chore, chore.lastSettled);
    return due !== null && due < today ? due : null;
  }
  const due = previousOccurrence(recurrenceOf(chore), addDays(today, 1)) ?? chore.dueOn;
  return due && due < today && due > (chore.lastSettled ?? '') && due !== chore.doneFor ? due : null;
}

/** Today while its task is open. Null if it has no day ahead: it waits to be done, has no day, or is over. */
export function nextDue(chore: Tracked, today: Day): Day | null {
  const task = chore.tasks[today];
  if (isAnyTime(chore)) return null;
  if (task === 'open') return today;
  if (followsCalendar(chore)) return turnFrom(chore, task ? addDays(today, 1) : today);
  const due = turnAfter(chore, task ? today : chore.lastSettled);
  return due !== null && due >= today ? due : null;
}

/**
 * The coming turn that doing a chore today takes the place of: the next, unless the last one is nearer.
 * Making up for a missed turn covers the next as well only if that is tomorrow.
 */
export function turnDoneEarly(chore: Tracked, today: Day): Day | null {
  if (!followsCalendar(chore)) return null;
  const next = nextOccurrence(recurrenceOf(chore), today);
  const last = previousOccurrence(recurrenceOf(chore), today);
  const [early, late] = [daysBetween(today, next), last ? daysBetween(last, today) : Infinity];
  const covers = missedOn(chore, today) ? early === 1 && late > 1 : early > 0 && early <= late;
  return covers ? next : null;
}
