import type { Day } from '@/utils/days';

import { CHORE_CYCLES, missedOn, type TrackedChore } from './chore';

const TASKS_ON_HOME = 5;

/** A chore's turn on one day. */
export interface Task {
  choreId: string;
  title: string;
  date: Day;
  done: boolean;
}

export type AgendaEntry = { chore: TrackedChore } & (
  { group: 'today'; task: Task } | { group: 'missed'; due: Day } | { group: 'all' }
);

/** Today's tasks, the missed chores, then every chore by its kind of cycle. A tick moves no row. */
export function agendaOf(chores: readonly TrackedChore[], today: Day): AgendaEntry[] {
  const tasks = chores.flatMap((chore): AgendaEntry[] => {
    const status = chore.tasks[today];
    if (!status || status === 'skipped') return [];
    return [
      {
        group: 'today',
        chore,
        task: { choreId: chore.id, title: chore.title, date: today, done: status === 'done' },
      },
    ];
  });
  const missed = chores.flatMap((chore): AgendaEntry[] => {
    const due = missedOn(chore, today);
    return due === null ? [] : [{ group: 'missed', chore, due }];
  });
  const all = CHORE_CYCLES.flatMap((cycle) => chores.filter((chore) => chore.cycle === cycle));
  return [...tasks, ...missed, ...all.map((chore): AgendaEntry => ({ group: 'all', chore }))];
}

/** The few tasks that Home has room for, open ones by preference. Those just ticked there keep their place. */
export function tasksForHome(tasks: readonly Task[], justTicked: readonly string[]): Task[] {
  const rankOf = ({ done, choreId }: Task): number => Number(done && !justTicked.includes(choreId));
  const chosen = [...tasks].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, TASKS_ON_HOME);
  return tasks.filter((task) => chosen.includes(task));
}
