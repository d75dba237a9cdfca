import { totalDue } from '@/domain/bills/overview';
import type { BudgetOverview } from '@/domain/budgets/pace';
import type { Month } from '@/utils/days';

import { listDues } from '../bills/due';
import type { Reader } from '../database';
import { getMonths } from '../months';
import { readHistories, readSpending, readStandings } from './standing';

/** Of an earlier month, or else of the present one. */
export async function getBudgetOverview(
  reader: Reader,
  earlier: Month | null = null,
): Promise<BudgetOverview> {
  const months = await getMonths(reader);
  const thisMonth = months.of(reader.today);
  const month = earlier && earlier < thisMonth ? earlier : thisMonth;
  const span = months.span(month);
  const reading = readHistories(reader);
  const [{ histories }, budgets, dues] = await Promise.all([
    reading,
    reading.then((all) => readStandings(reader, all, month)),
    span.to < reader.today ? [] : listDues(reader, span.to),
    // The standings would ask for it only once the budgets are read. It is remembered, so it runs once.
    readSpending(reader, months, month),
  ]);
  const firstMonth = histories
    .flatMap(({ terms }) => terms)
    .reduce((earliest, { first, end }) => (first < end && first < earliest ? first : earliest), month);
  const open = dues.filter(({ dueDate }) => dueDate >= span.from);
  const bills = open.filter(({ income }) => !income);
  return { month, span, budgets, bills, incomeToCome: totalDue(open) - totalDue(bills), firstMonth };
}
