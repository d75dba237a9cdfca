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
  { group: 'today' | 'missed' | 'anyTime'; task: Task } | { group: 'all' }
);

/** What can be ticked of a chore today, which may be a missed turn. */
function taskOf(chore: TrackedChore, today: Day): Task | null {
  const [status, missed] = [chore.tasks[today], missedOn(chore, today)];
  if (!missed && status !== 'open' && status !== 'done') return null;
  return {
    choreId: chore.id,
    title: chore.title,
    date: today,
    done: status === 'done',
    anyTime: isAnyTime(chore),
    missedOn: missed ?? undefined,
    person: status === 'done' ? chore.doneBy : chore.takers?.[0],
  };
}

/** Today's tasks, the missed ones, those for any time, then every chore by its kind of cycle. */
export function agendaOf(chores: readonly TrackedChore[], today: Day): AgendaEntry[] {
  const tasks = chores.flatMap((chore): AgendaEntry[] => {
    const task = taskOf(chore, today);
    if (!task) return [];
    return [{ group: task.anyTime ? 'anyTime' : task.missedOn ? 'missed' : 'today', chore, task }];
  });
  const all = CHORE_CYCLES.flatMap((cycle) =>
    chores.filter((chore) => chore.cycle === cycle && !isAnyTime(chore)),
  );
  return [
    ...['today', 'missed', 'anyTime'].flatMap((wanted) => tasks.filter(({ group }) => group === wanted)),
    ...all.map((chore): AgendaEntry => ({ group: 'all', chore })),
  ];
}

/** Everything that can be ticked today, the missed turns included. */
export const tasksOf = (chores: readonly TrackedChore[], today: Day): Task[] =>
  chores.flatMap((chore) => taskOf(chore, today) ?? []).sort((a, b) => Number(a.anyTime) - Number(b.anyTime));

/** The few tasks that Home has room for, open ones by preference. Those just ticked there keep their place. */
export function tasksForHome(tasks: readonly Task[], justTicked: readonly string[]): Task[] {
  const rankOf = ({ done, choreId }: Task): number => Number(done && !justTicked.includes(choreId));
  const chosen = [...tasks].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, TASKS_ON_HOME);
  return tasks.filter((task) => chosen.includes(task));
}
