import { watchingBudgets } from '@/db/budgets/watching-budgets';
import type { Write } from '@/db/database';
import { type AnyBudget, budgetStateOf } from '@/domain/budgets/budget';
import { useFormat } from '@/hooks/use-settings';
import { type Action, useAction, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { budgetName } from '@/i18n/ledger-text';

/** `useWrite` for whatever records an expense. Its toast also says when a budget passes a threshold. */
export function useSpendingWrite<Args extends unknown[], Result>(
  write: Write<Args, Result>,
  feedback?: Parameters<typeof useWrite<Args, Result>>[1],
): Action<Args, Result> {
  const format = useFormat();
  const undo = feedback?.undo;

  const warningOf = (budget: AnyBudget): string =>
    i18n.t(budgetStateOf(budget) === 'over' ? 'budgets.crossed.over' : 'budgets.crossed.warning', {
      name: budgetName(i18n.t, budget.category),
      amount: format.money(Math.abs(budget.limit - budget.spent)),
    });

  const watched = useWrite((writer, ...args: Args) => watchingBudgets(writer, write, ...args), {
    ...feedback,
    message: ({ result, crossed }, ...args) =>
      [
        result !== null && feedback?.message(result as Exclude<Result, null>, ...args),
        crossed && warningOf(crossed),
      ]
        .filter(Boolean)
        .join('\n'),
    action: ({ result }, ...args) =>
      result === null ? undefined : feedback?.action?.(result as Exclude<Result, null>, ...args),
    undo:
      undo && (async (writer, { result }) => result !== null && result !== undefined && undo(writer, result)),
  });

  return useAction(async (...args: Args) => (await watched.attempt(...args)).result);
}
