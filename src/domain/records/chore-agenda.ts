import type { Day } from '@/utils/days';

import { CHORE_CYCLES, isAnyTime, missedOn, type TrackedChore } from './chore';
import type { Person } from '../people/person';

const TASKS_ON_HOME = 5;

/** A chore's turn on one day. */
export interface Task {
  choreId: string;
  title: string;
  date: Day;
  done: boolean;
  anyTime: boolean;
  /** The day on which it was due, if it is a missed turn. */
  missedOn?: Day;
  /** Whose turn it is or, once it is done, who did it. */
  person?: Person;
}

export type AgendaEntry = { chore: TrackedChore } & (
  { group: 'today' | 'anyTime'; task: Task } | { group: 'missed'; due: Day } | { group: 'all' }
);

const hasTask = ({ tasks }: TrackedChore, today: Day): boolean => (tasks[today] ?? 'skipped') !== 'skipped';

const taskOf = (chore: TrackedChore, today: Day): Task => ({
  choreId: chore.id,
  title: chore.title,
  date: today,
  done: chore.tasks[today] === 'done',
  anyTime: isAnyTime(chore),
  person: chore.tasks[today] === 'done' ? chore.doneBy : chore.takers?.[0],
});

/** Today's tasks, the missed chores, those for any time, then every chore by its kind of cycle. A tick moves no row. */
export function agendaOf(chores: readonly TrackedChore[], today: Day): AgendaEntry[] {
  const tasksIn = (group: 'today' | 'anyTime'): AgendaEntry[] =>
    chores
      .filter((chore) => hasTask(chore, today) && isAnyTime(chore) === (group === 'anyTime'))
      .map((chore) => ({ group, chore, task: taskOf(chore, today) }));
  const missed = chores.flatMap((chore): AgendaEntry[] => {
    const due = missedOn(chore, today);
    return due === null ? [] : [{ group: 'missed', chore, due }];
  });
  const all = CHORE_CYCLES.flatMap((cycle) =>
    chores.filter((chore) => chore.cycle === cycle && !isAnyTime(chore)),
  );
  return [
    ...tasksIn('today'),
    ...missed,
    ...tasksIn('anyTime'),
    ...all.map((chore): AgendaEntry => ({ group: 'all', chore })),
  ];
}

/** Everything that can be ticked today, the missed turns included. */
export const tasksOf = (chores: readonly TrackedChore[], today: Day): Task[] =>
  [...chores]
    .sort((a, b) => Number(isAnyTime(a)) - Number(isAnyTime(b)))
    .flatMap((chore) => {
      const missed = missedOn(chore, today);
      if (missed) return { ...taskOf(chore, today), missedOn: missed };
      return hasTask(chore, today) ? taskOf(chore, today) : [];
    });

/** The few tasks that Home has room for, open ones by preference. Those just ticked there keep their place. */
export function tasksForHome(tasks: readonly Task[], justTicked: readonly string[]): Task[] {
  const rankOf = ({ done, choreId }: Task): number => Number(done && !justTicked.includes(choreId));
  const chosen = [...tasks].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, TASKS_ON_HOME);
  return tasks.filter((task) => chosen.includes(task));
}
