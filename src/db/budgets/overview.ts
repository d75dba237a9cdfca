import { totalDue } from '@/domain/bills/overview';
import type { BudgetOverview } from '@/domain/budgets/pace';
import type { Month } from '@/utils/days';

import { listDues } from '../bills/due';
import type { Reader } from '../database';
import { type BudgetHistories, readHistories, readStandings } from './standing';

export async function overviewOf(
  reader: Reader,
  all: BudgetHistories,
  month: Month,
): Promise<BudgetOverview> {
  const span = all.months.span(month);
  const [budgets, dues] = await Promise.all([
    readStandings(reader, all, month),
    span.to < reader.today ? [] : listDues(reader, span.to),
  ]);
  const firstMonth = all.histories
    .flatMap(({ terms }) => terms)
    .reduce((earliest, { first, end }) => (first < end && first < earliest ? first : earliest), month);
  const open = dues.filter(({ dueDate }) => dueDate >= span.from);
  const bills = open.filter(({ income }) => !income);
  return { month, span, budgets, bills, incomeToCome: totalDue(open) - totalDue(bills), firstMonth };
}

/** Of an earlier month, or else of the present one. */
export async function getBudgetOverview(
  reader: Reader,
  earlier: Month | null = null,
): Promise<BudgetOverview> {
  const all = await readHistories(reader);
  const thisMonth = all.months.of(reader.today);
  return overviewOf(reader, all, earlier && earlier < thisMonth ? earlier : thisMonth);
}
