import { addDays, type Day, daysBetween } from '@/utils/days';

import { nextOccurrence, occurrenceOffsets, previousOccurrence, type Recurrence } from '../recurrence';

export const CHORE_CYCLES = ['daily', 'weekly', 'monthly', 'after_done'] as const;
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
  monthDay: number | null;
  /** The day from which the cycle counts. */
  startsOn: Day;
}

export interface Chore extends Schedule {
  id: string;
  title: string;
}

/** What the rules need of a chore's tasks, as of today. */
export interface Progress {
  /** The last day before today on which it was done or skipped. */
  lastSettled: Day | null;
  /** Its tasks from today on. There are later ones only if the clock was once ahead. */
  tasks: Partial<Record<Day, TaskStatus>>;
}

export interface TrackedChore extends Chore, Progress {
  lastDone: Day | null;
}

function recurrenceOf({ cycle, every, weekdays, monthDay, startsOn: from }: Schedule): Recurrence {
  if (cycle === 'weekly') return { unit: 'week', from, every, weekdays };
  if (cycle === 'monthly') return { unit: 'month', from, every, monthDay: monthDay ?? 1 };
  return { unit: 'day', from, every: 1 };
}

/** For a chore that counts from when it was last done. */
function dueAfter({ every, startsOn }: Schedule, settled: Day | null): Day {
  const due = settled === null ? startsOn : addDays(settled, every);
  return due > startsOn ? due : startsOn;
}

/** Whether its cycle falls on today. */
export const isScheduled = (chore: Schedule & Progress, today: Day): boolean =>
  today ===
  (chore.cycle === 'after_done'
    ? dueAfter(chore, chore.lastSettled)
    : nextOccurrence(recurrenceOf(chore), today));

/** The day on which it was last due, if it has been neither done nor skipped since. Daily ones just lapse. */
export function missedOn(chore: Schedule & Progress, today: Day): Day | null {
  if (chore.cycle === 'daily' || chore.tasks[today]) return null;
  const due =
    chore.cycle === 'after_done'
      ? dueAfter(chore, chore.lastSettled)
      : previousOccurrence(recurrenceOf(chore), today);
  const waiting = due !== null && due < today && due > (chore.lastSettled ?? '');
  return waiting && !isScheduled(chore, today) ? due : null;
}

/** Today while its task is open. Null while it waits to be done before it can count on. */
export function nextDue(chore: Schedule & Progress, today: Day): Day | null {
  const task = chore.tasks[today];
  if (task === 'open') return today;
  if (chore.cycle !== 'after_done')
    return nextOccurrence(recurrenceOf(chore), task ? addDays(today, 1) : today);
  const due = dueAfter(chore, task ? today : chore.lastSettled);
  return due < today ? null : due;
}

/** The days after today on which a chore will have an open task, if nobody touches it. */
function openOffsets(chore: Schedule & Progress, today: Day, last: Day): number[] {
  const settled = Object.keys(chore.tasks).filter((day) => chore.tasks[day] !== 'open');
  if (chore.cycle === 'after_done') {
    const due = [chore.lastSettled, ...settled].flatMap((since) => {
      const day = dueAfter(chore, since);
      return settled.some((other) => other > (since ?? '') && other <= day) ? [] : day;
    });
    return due.map((day) => daysBetween(today, day));
  }
  const taken = settled.map((day) => daysBetween(today, day));
  return occurrenceOffsets(recurrenceOf(chore), today, last).filter((offset) => !taken.includes(offset));
}

/** For each of `length` days from today, the chores that opening the app on it would show as still to do. */
export function choresDueByDay(
  chores: readonly TrackedChore[],
  today: Day,
  length: number,
): TrackedChore[][] {
  const byDay = Array.from({ length }, (): TrackedChore[] => []);
  const last = addDays(today, length - 1);
  for (const chore of chores) {
    const offsets = openOffsets(chore, today, last);
    if (chore.tasks[today] === 'open' && !offsets.includes(0)) offsets.push(0);
    for (const offset of offsets) byDay[offset]?.push(chore);
  }
  return byDay;
}
