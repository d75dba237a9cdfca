import { deleteCategory, listCategories, moveCategory, restoreCategory, saveCategory } from '@/db/categories';
import { noteReminderGiven } from '@/db/reminder/markers';
import { includeSubject } from '@/db/reminder/subjects';
import { getSettings, updateSettings } from '@/db/settings';
import { REMINDER_SUBJECTS } from '@/domain/settings';
import { reminderPlanner, turnReminderOn } from '@/workflows/plan-reminder';

import { without } from '../reference/basics';
import * as budgets from '../reference/budgets';
import { nothing, NothingToChoose } from '../user';

const aScope = (user) => user.pick(['expense', 'expense', 'income', 'item', 'item', 'place']);

export const CATEGORIES = [
  {
    write: saveCategory,
    async choose(user) {
      const scope = aScope(user);
      const saved = await user.edited(listCategories, scope);
      return { id: saved?.id ?? user.newId(), scope, name: user.text(), icon: 'paw' };
    },
  },
  {
    write: moveCategory,
    odds: 0.3,
    choose: async (user) => [await user.oneOf(listCategories, aScope(user)), user.int(0, 2)],
    args: (chosen) => chosen,
  },
  {
    write: deleteCategory,
    undo: restoreCategory,
    untilNextWrite: true,
    async choose(user) {
      const all = await user.home.read(listCategories, aScope(user));
      const category = user.pick(all);
      return {
        category,
        heirId: user.maybe(user.pick(without(all, category)).id),
        movesBudget: user.chance(0.6),
      };
    },
    args: ({ category, heirId, movesBudget }) => [category, heirId, movesBudget],
    effect: budgets.deleteCategory,
  },
];

export const REMINDER = [
  {
    write: updateSettings,
    choose: (user) => ({ lookAheadDays: user.int(0, 10), reminderOn: user.chance(0.5) }),
    effect: (ref, { lookAheadDays }) => void (ref.lookAheadDays = lookAheadDays),
  },
  {
    write: includeSubject,
    choose: (user) => [user.pick(REMINDER_SUBJECTS), user.chance(0.7)],
    args: (chosen) => chosen,
  },
  { workflow: turnReminderOn, odds: 0.3, args: nothing },
  { write: noteReminderGiven, odds: 0.3, choose: (user) => user.today() },
  {
    workflow: reminderPlanner,
    run: (home) => reminderPlanner(home)(),
    // Once a reminder's time has passed, the planner first runs the write above, which stands on its own.
    async choose({ home }) {
      const { nextReminderAt } = await home.read(getSettings);
      if (nextReminderAt !== null && nextReminderAt <= home.clock.now()) throw new NothingToChoose();
      await home.services.reminders.requestPermission();
    },
  },
];
