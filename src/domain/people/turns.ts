import { addDays, type Day } from '@/utils/days';

import { membersOf, type Person } from './person';
import type { DueChore } from '../records/chore-forecast';

// A chore's rota is a queue of people. It is the turn of the first, who goes to the back by doing it.

export const TALLY_DAYS = 30;
export const ROTA_DAYS = 7;

/** Those of a rota who still live here, in its order. */
export function takersOf(rota: readonly string[], people: readonly Person[]): Person[] {
  const members = membersOf(people);
  return rota.flatMap((id) => members.find((person) => person.id === id) ?? []);
}

/** The same round, starting with this person or, given 1, with the next. */
export function rotaFrom(rota: readonly string[], id: string, after: 0 | 1): string[] {
  const start = rota.includes(id) ? rota.indexOf(id) + after : 0;
  return [...rota.slice(start), ...rota.slice(0, start)];
}

export interface ComingTurn {
  day: Day;
  chore: DueChore;
  turn?: Person;
}

/** Each coming turn and whose it will be, if every one before it gets done. A missed one is listed under today. */
export function comingTurns(byDay: readonly DueChore[][], today: Day): ComingTurn[] {
  const counts = new Map<string, number>();
  return byDay.flatMap((due, index) => {
    const day = addDays(today, index);
    return due
      .filter(({ missedOn }) => !missedOn || index === 0)
      .map((chore) => {
        const count = counts.get(chore.id) ?? 0;
        counts.set(chore.id, count + 1);
        return { day, chore, turn: chore.takers?.[count % chore.takers.length] };
      });
  });
}
