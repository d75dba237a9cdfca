import { between, isNull, type SQL, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { Day } from '@/utils/days';

import { expenses } from '../schema/expenses';

const { amount, income, refund } = expenses;

/** Not in the trash. A query needs this condition to use the ledger's index. */
export const isLive = isNull(expenses.deletedOn);

// These two are spelled as in their indexes, which SQLite would not match to a bound value.
export const isIncome = sql`${income} = 1`;
export const isTagged = sql`${expenses.tags} <> '[]'`;

/** Live entries of both kinds, dated within both days. */
export const liveBetween = (from: Day, to: Day): SQL =>
  sql`${isLive} AND ${between(expenses.date, from, to)}`;

// Each total leaves the other kind out by itself, so no query can mix income into spending by
// forgetting a condition.
const sumOfSpending = sql`sum(CASE WHEN ${income} THEN 0 WHEN ${refund} THEN -${amount} ELSE ${amount} END)`;

/** What the selected rows spent, less their refunds. 0 when there are none. */
export const netTotal = sql<Money>`coalesce(${sumOfSpending}, 0)`;

/** The same, of those that meet a condition. */
export const netTotalWhere = (condition: SQL): SQL<Money> =>
  sql`coalesce(${sumOfSpending} FILTER (WHERE ${condition}), 0)`;

/** What the selected rows brought in. */
export const incomeTotal = sql<Money>`coalesce(sum(${income} * ${amount}), 0)`;

/** The columns of a `Sums`. */
export const bothTotals = { total: netTotal, income: incomeTotal };
