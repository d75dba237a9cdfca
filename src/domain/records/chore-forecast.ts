import { addDays, type Day, daysBetween } from '@/utils/days';

import { occurrenceOffsets } from '../recurrence';
import { followsCalendar, isAnyTime, missedOn, recurrenceOf, type TrackedChore, turnAfter } from './chore';

export interface DueChore extends Pick<TrackedChore, 'id' | 'title' | 'cycle' | 'takers'> {
  /** The day of the turn that still waits, if that has passed. */
  missedOn?: Day;
}

/** The chore's turns, as days after today, if nobody touches it. */
function turnsOf(chore: TrackedChore, settled: Day[], today: Day, last: Day): number[] {
  if (followsCalendar(chore)) return occurrenceOffsets(recurrenceOf(chore), today, last);
  return [chore.lastSettled, ...settled].flatMap((since) => {
    const day = turnAfter(chore, since);
    const overtaken = day === null || settled.some((other) => other > (since ?? '') && other <= day);
    return overtaken ? [] : daysBetween(today, day);
  });
}

/** For each of `length` days from today, the chores that opening the app on it would show as due or missed. */
export function choresDueByDay(chores: readonly TrackedChore[], today: Day, length: number): DueChore[][] {
  const days = Array.from({ length }, (_, offset) => addDays(today, offset));
  const byDay = days.map((): DueChore[] => []);

  for (const chore of chores.filter((each) => !isAnyTime(each))) {
    const { id, title, cycle, takers } = chore;
    const settled = Object.keys(chore.tasks).filter((day) => chore.tasks[day] !== 'open');
    const turns = new Set(turnsOf(chore, settled, today, days.at(-1) ?? today));
    const lapses = cycle === 'daily';
    const doneFor = followsCalendar(chore) && !lapses ? chore.doneFor : null;
    const missed = missedOn({ ...chore, tasks: {} }, today);
    let waiting: DueChore | null = missed ? { id, title, cycle, takers, missedOn: missed } : null;

    for (let offset = 0; offset < length; offset++) {
      const day = days[offset] as Day;
      const isTurn = turns.has(offset);
      const letOff = (isTurn && day === doneFor) || (settled.length > 0 && settled.includes(day));
      const takenOn = offset === 0 && chore.tasks[day] === 'open';
      const due = isTurn && !letOff;
      if (letOff) waiting = null;
      const shown = due || takenOn ? chore : waiting;
      if (shown) byDay[offset]?.push(shown);
      if (due && !lapses) waiting = { id, title, cycle, takers, missedOn: day };
    }
  }
  return byDay;
}
