import {
  doChoreToday,
  listTodaysTasks,
  restoreChore,
  skipChores,
  takeTasksBack,
  tickTask,
} from '@/db/records/chore-tasks';
import { deleteChore, listChores, saveChore } from '@/db/records/chores';
import { CHORE_CYCLES, missedOn } from '@/domain/records/chore';

import { memberIds } from './people';
import * as chores from '../reference/chores';
import { passTurn } from '../reference/people';

const aChore = (user) => user.oneOf(listChores);
const aTask = async (user) => user.pick((await user.home.read(listTodaysTasks)) ?? []);

export const CHORES = [
  {
    write: saveChore,
    async choose(user) {
      const [saved, cycle] = [await user.edited(listChores), user.pick(CHORE_CYCLES)];
      const members = await memberIds(user);
      return {
        id: saved?.id ?? user.newId(),
        title: user.text(),
        cycle,
        every: cycle === 'daily' ? 1 : user.int(1, 3),
        weekdays: cycle === 'weekly' ? user.someOf([0, 1, 2, 3, 4, 5, 6]) : [],
        monthDay: cycle === 'monthly' ? user.pick([user.int(1, 28), 31]) : null,
        weekStart: user.pick([0, 1, 6]),
        dueOn: cycle === 'once' ? user.maybe(user.day(-3, 3)) : null,
        rota: members.length > 0 && user.chance(0.8) ? user.someOf(members) : [],
        startsOn: user.day(saved ? 0 : -20, 1),
      };
    },
    effect: chores.save,
  },
  {
    write: tickTask,
    choose: aTask,
    args: (task) => [task, !task.done],
    effect(ref, task) {
      chores.tick(ref, task);
      passTurn(ref, task.choreId);
    },
  },
  {
    name: 'tickTask for someone',
    write: tickTask,
    odds: 0.5,
    choose: async (user) => [await aTask(user), true, user.pick(await memberIds(user))],
    args: (choice) => choice,
    effect(ref, [task, , personId]) {
      chores.tick(ref, { ...task, done: false });
      passTurn(ref, task.choreId, personId);
    },
  },
  { write: doChoreToday, undo: takeTasksBack, odds: 0.5, choose: aChore, effect: chores.doToday },
  {
    write: skipChores,
    undo: takeTasksBack,
    choose: async (user) =>
      user.someOf(
        (await user.home.read(listChores)).filter(
          (chore) => chore.tasks[user.today()] === 'open' || missedOn(chore, user.today()),
        ),
      ),
    effect: chores.skip,
  },
  { write: deleteChore, undo: restoreChore, odds: 0.3, choose: aChore, effect: chores.deleteChore },
];
