import { type AnyBudget, type Budget, budgetStateOf } from '@/domain/budgets/budget';
import type { Category } from '@/domain/category';
import type { Money } from '@/domain/money';
import { range } from '@/utils/collections';
import { addMonths, type Month, monthsBetween } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { type BudgetChange, getRule, replaceRule } from './rules';
import { readHistories, readStandings } from './standing';

/** The categories' budgets in one of the household's months, in the categories' order. */
export async function listBudgets(reader: Reader, month: Month): Promise<Budget[]> {
  const standings: AnyBudget[] = await readStandings(reader, await readHistories(reader), month);
  return standings.filter((budget): budget is Budget => budget.category !== null);
}

/** The budgets that are over their limit, the total budget included, month by month. */
export async function listOverBudgets(
  reader: Reader,
  from: Month,
  to: Month,
): Promise<(AnyBudget & { month: Month })[]> {
  const following = range(monthsBetween(from, to), 1).map((count) => addMonths(from, count));
  const standings = await readStandings(reader, await readHistories(reader), from, following);
  return standings.filter((budget) => budgetStateOf(budget) === 'over');
}

/** Sets a category's limit, or with null the total budget's, from this month on. */
export async function saveBudget(
  writer: Writer,
  categoryId: string | null,
  monthlyLimit: Money,
  carryOver: boolean = false,
): Promise<void> {
  const rule = await getRule(writer, categoryId);
  if (rule?.monthlyLimit === monthlyLimit && (rule.carriedSince !== null) === carryOver) return;
  await replaceRule(writer, categoryId, {
    monthlyLimit,
    carriedSince: carryOver ? (rule?.carriedSince ?? writer.today) : null,
    opening: carryOver ? (rule?.opening ?? 0) : 0,
  });
}

/** Forgets what earlier months left or overspent. Null if there was nothing to forget. */
export async function resetCarryOver(
  writer: Writer,
  categoryId: string | null,
): Promise<BudgetChange | null> {
  const rule = await getRule(writer, categoryId);
  if (!rule?.carriedSince || (rule.carriedSince === writer.today && rule.opening === 0)) return null;
  return replaceRule(writer, categoryId, {
    monthlyLimit: rule.monthlyLimit,
    carriedSince: writer.today,
    opening: 0,
  });
}

/** Ends a budget from this month on. Null if it was gone already. */
export async function deleteBudget(
  writer: Writer,
  category: Pick<Category, 'id' | 'name'> | null,
): Promise<BudgetChange | null> {
  const change = await replaceRule(writer, category?.id ?? null, null);
  return change.endedId ? change : null;
}
