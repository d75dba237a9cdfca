import { between, isNull, type SQL, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { Day } from '@/utils/days';

import { expenses } from '../schema/expenses';

/** Not in the trash. A query needs this condition to use the ledger's index. */
export const isLive = isNull(expenses.deletedOn);

/** Live, and dated within both days. */
export const liveBetween = (from: Day, to: Day): SQL =>
  sql`${isLive} AND ${between(expenses.date, from, to)}`;

/** The sum of the selected rows, less their refunds. 0 when there are none. */
export const netTotal = sql<Money>`coalesce(sum(iif(${expenses.refund}, -${expenses.amount}, ${expenses.amount})), 0)`;
