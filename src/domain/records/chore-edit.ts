import { addDays, type Day } from '@/utils/days';

import { MONDAY } from '../recurrence';
import {
  isScheduled,
  missedOn,
  nextDue,
  NO_PROGRESS,
  type Progress,
  type Schedule,
  type TrackedChore,
} from './chore';

const keyOf = ({ cycle, every, weekdays, monthDay, startsOn, dueOn }: Schedule): string =>
  (cycle === 'once' ? [cycle, dueOn] : [cycle, every, monthDay, startsOn, [...weekdays].sort()]).join();

/**
 * What an edit stores. A changed cycle starts no earlier than today, so that no missed day is invented. It keeps
 * its turns and, unless its start is put off, the turn that was already missed.
 */
export function rescheduled<Edited extends Schedule>(
  before: TrackedChore | null,
  edited: Edited,
  today: Day,
): Edited {
  if (before && keyOf(edited) === keyOf(before)) {
    return { ...edited, weekStart: before.weekStart, startsOn: before.startsOn, dueOn: before.dueOn };
  }
  const changed = { ...edited, weekStart: edited.weekStart ?? MONDAY, dueOn: null };
  if (edited.cycle === 'once') {
    // What was ticked or skipped before this edit does not finish it.
    const settledToday = (before?.tasks[today] ?? 'open') !== 'open';
    const putOff = settledToday && (edited.dueOn ?? '') > today;
    return { ...changed, dueOn: edited.dueOn ?? null, startsOn: putOff ? addDays(today, 1) : today };
  }
  if (!before || (edited.startsOn > today && edited.startsOn !== before.startsOn)) return changed;

  const dueOn = missedOn({ ...before, tasks: {} }, today);
  if (edited.startsOn >= today) return { ...changed, dueOn };
  const nextTurn = edited.every > 1 ? nextDue({ ...changed, ...NO_PROGRESS }, today) : null;
  return { ...changed, dueOn, startsOn: nextTurn ?? today };
}

/** Whether an edit takes today's open task away: the old cycle put it there, and the new one would not. */
export const dropsTodaysTask = (before: TrackedChore, edited: Schedule, today: Day): boolean =>
  before.tasks[today] === 'open' &&
  isScheduled(before, today) &&
  !isScheduled({ ...before, ...edited }, today);

/** The chore as it would stand after Save. */
export function onceSaved(before: TrackedChore | null, edited: Schedule, today: Day): Schedule & Progress {
  const schedule = rescheduled(before, edited, today);
  const tasks = before && !dropsTodaysTask(before, schedule, today) ? before.tasks : {};
  return { ...(before ?? NO_PROGRESS), ...schedule, tasks };
}

export const lacksWeekday = ({ cycle, weekdays }: Schedule): boolean =>
  cycle === 'weekly' && weekdays.length === 0;
