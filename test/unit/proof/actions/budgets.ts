import { deleteBudget, resetCarryOver, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { undoBudgetChange } from '@/db/budgets/rules';
import { updateSettings } from '@/db/settings';

import * as budgets from '../reference/budgets';

const aBudget = async ({ home, pick }) => pick((await home.read(getBudgetOverview)).budgets).category;
const keyOf = (categoryId) => categoryId ?? budgets.TOTAL;

export const BUDGETS = [
  {
    write: saveBudget,
    choose: async (user) => ({
      categoryId: user.chance(0.3) ? null : await user.categoryId(),
      limit: user.price(),
      carryOver: user.chance(0.7),
    }),
    args: ({ categoryId, limit, carryOver }) => [categoryId, limit, carryOver],
    effect: (ref, budget) => budgets.saveBudget(ref, { ...budget, id: keyOf(budget.categoryId) }),
  },
  {
    write: resetCarryOver,
    undo: undoBudgetChange,
    odds: 0.3,
    choose: async (user) => (await aBudget(user))?.id ?? null,
    effect: (ref, id) => budgets.resetCarryOver(ref, keyOf(id)),
  },
  {
    write: deleteBudget,
    undo: undoBudgetChange,
    odds: 0.3,
    choose: aBudget,
    effect: (ref, category) => budgets.deleteBudget(ref, keyOf(category?.id)),
  },
  {
    write: updateSettings,
    odds: 0.4,
    choose: (user) => ({ monthStart: user.pick([1, 25, 31, user.int(1, 31)]) }),
    effect: (ref, { monthStart }) => void (ref.monthStart = monthStart),
  },
];
