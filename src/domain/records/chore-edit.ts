import type { Day } from '@/utils/days';

import { isScheduled, nextDue, type Schedule, type TrackedChore } from './chore';

const rhythmOf = ({ cycle, every, weekdays, monthDay }: Schedule): string =>
  [cycle, every, monthDay, [...weekdays].sort()].join();

/** A changed cycle counts from today, unless its start was changed too, so that no missed day is invented. */
export function rescheduled<Edited extends Schedule>(
  before: Schedule | null,
  edited: Edited,
  today: Day,
): Edited {
  const restarts =
    before !== null &&
    edited.startsOn === before.startsOn &&
    edited.startsOn < today &&
    rhythmOf(edited) !== rhythmOf(before);
  return restarts ? { ...edited, startsOn: today } : edited;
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
