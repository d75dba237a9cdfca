import { eq } from 'drizzle-orm';

import { balancesOf, type Repayment } from '@/domain/people/balances';
import { planAfter } from '@/domain/people/settle';
import { RuleError } from '@/domain/rule-error';

import type { Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { getBalances } from './balances';
import { repayments } from '../schema/people';

/** Adds one or replaces it. Gives the id of a new one, for Undo. */
export async function saveRepayment(writer: Writer, repayment: Repayment): Promise<string | null> {
  const { db, now } = writer;
  const { id, fromId, toId } = repayment;
  if (fromId === toId) throw new RuleError('balances.twoPeople');
  const [earlier] = await db.delete(repayments).where(eq(repayments.id, id)).returning();
  const { accounts, plan } = await getBalances(writer);
  const balances = balancesOf(accounts);
  if (!balances.has(fromId) || !balances.has(toId)) throw new RuleError('errors.gone');
  await db.insert(repayments).values({
    ...repayment,
    plan: planAfter(plan, balances, repayment),
    createdAt: earlier?.createdAt ?? now,
  });
  return earlier ? null : id;
}

export const deleteRepayment = (writer: Writer, id: string): Promise<Removed | null> =>
  removeRows(writer, [repayments, eq(repayments.id, id)]);
