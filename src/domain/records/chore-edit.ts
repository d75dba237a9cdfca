import type { Day } from '@/utils/days';

import { isScheduled, nextDue, type Schedule, type TrackedChore } from './chore';

const keyOf = ({ cycle, every, weekdays, monthDay, startsOn }: Schedule): string =>
  [cycle, every, monthDay, startsOn, [...weekdays].sort()].join();

/** A changed cycle starts no earlier than today, so that no missed day is invented. It keeps its turns. */
export function rescheduled<Edited extends Schedule>(
  before: Schedule | null,
  edited: Edited,
  today: Day,
): Edited {
  if (before === null || edited.startsOn >= today || keyOf(edited) === keyOf(before)) return edited;
  const nextTurn = edited.every > 1 ? nextDue({ ...edited, lastSettled: null, tasks: {} }, today) : null;
  return { ...edited, startsOn: nextTurn ?? today };
}

/** Whether an edit takes today's open task away: the old cycle put it there, and the new one would not. */
export const dropsTodaysTask = (before: TrackedChore, edited: Schedule, today: Day): boolean =>
  before.tasks[today] === 'open' &&
  isScheduled(before, today) &&
  !isScheduled({ ...before, ...edited }, today);

export function nextDueOnceSaved(before: TrackedChore | null, edited: Schedule, today: Day): Day | null {
  const schedule = rescheduled(before, edited, today);
  const tasks = before && !dropsTodaysTask(before, schedule, today) ? before.tasks : {};
  return nextDue({ ...schedule, lastSettled: before?.lastSettled ?? null, tasks }, today);
}

export const lacksWeekday = ({ cycle, weekdays }: Schedule): boolean =>
  cycle === 'weekly' && weekdays.length === 0;
