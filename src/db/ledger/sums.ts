import { between, isNull, type SQL, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { Day } from '@/utils/days';

import { expenses } from '../schema/expenses';

// Each total leaves the other kind out by itself, so no query can mix income into spending by
// forgetting a condition.

const { amount, income, refund } = expenses;

/** Not in the trash. A query needs this condition to use the ledger's index. */
export const isLive = isNull(expenses.deletedOn);

/** Live entries of both kinds, dated within both days. */
export const liveBetween = (from: Day, to: Day): SQL =>
  sql`${isLive} AND ${between(expenses.date, from, to)}`;

/** Like `liveBetween`, without income: for counting, listing or grouping what was spent. */
export const spentBetween = (from: Day, to: Day): SQL => sql`${liveBetween(from, to)} AND NOT ${income}`;

/** What the selected rows spent, less their refunds. 0 when there are none. */
export const netTotal = sql<Money>`coalesce(sum(CASE WHEN ${income} THEN 0 WHEN ${refund} THEN -${amount} ELSE ${amount} END), 0)`;

/** What the selected rows brought in. */
export const incomeTotal = sql<Money>`coalesce(sum(${income} * ${amount}), 0)`;
