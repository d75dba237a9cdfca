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
      WHERE refund.refund_of = ${expenses.id} AND refund.deleted_on IS NULL) - ${expenses.amount}))
    FROM ${expenses} WHERE ${among(expenses.id, ids)}`);
  return excess;
}

/** Runs a change to some entries, and refuses it if they then pay back more than was spent. */
export async function limitingRefunds(
  reader: Reader,
  changed: readonly { refundOf?: string | null }[],
  change: () => Promise<unknown>,
): Promise<void> {
  const ids = changed.flatMap(({ refundOf }) => refundOf ?? []);
  if (ids.length === 0) return void (await change());
  const before = await sumExcess(reader, ids);
  await change();
  if ((await sumExcess(reader, ids)) > before)
    throw new RuleError('ledger.refundTooLarge', { field: 'amount' });
}
