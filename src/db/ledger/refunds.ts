import { and, eq, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Reader } from '../database';
import { isLive, netTotal } from './sums';
import { expenses } from '../schema/expenses';

/** What has been paid back of an expense. */
export async function sumRefunds({ db }: Reader, id: string): Promise<Money> {
  const [row] = await db
    .select({ total: netTotal })
    .from(expenses)
    .where(and(eq(expenses.refundOf, id), isLive));
  return Math.abs(row?.total ?? 0);
}

/** By how much the refunds of these expenses exceed them. */
async function sumExcess({ db }: Reader, ids: readonly string[]): Promise<Money> {
  const [excess] = await db.get<[Money]>(sql`
    SELECT total(max(0, (
      SELECT sum(refund.amount) FROM ${expenses} AS refund
      WHERE refund.refund_of = ${expenses.id} AND refund.deleted_on IS NULL)
      - iif(${expenses.income} OR ${expenses.refund}, 0, ${expenses.amount})))
    FROM ${expenses} WHERE ${among(expenses.id, ids)}`);
  return excess;
}

/** Runs a change to some expenses or their refunds, and refuses it if more is then paid back than was spent. */
export async function limitingRefunds(
  reader: Reader,
  expenseIds: readonly (string | null | undefined)[],
  change: () => Promise<unknown>,
): Promise<void> {
  const ids = expenseIds.flatMap((id) => id ?? []);
  if (ids.length === 0) return void (await change());
  const before = await sumExcess(reader, ids);
  await change();
  if ((await sumExcess(reader, ids)) > before)
    throw new RuleError('ledger.refundTooLarge', { field: 'amount' });
}
