import { eq } from 'drizzle-orm';

import { balancesOf, type Repayment } from '@/domain/people/balances';
import { addTo } from '@/domain/people/division';
import { fewestPayments, planAfter } from '@/domain/people/settle';
import { RuleError } from '@/domain/rule-error';
import { i18n } from '@/i18n/i18n';
import { bestOf, sumOf } from '@/utils/collections';

import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { type Removed, removeRows } from '../removal';
import { getBalances } from './balances';
import { repayments } from '../schema/people';

/** Adds one or replaces it. Gives the id of a new one, for Undo. */
export async function saveRepayment(writer: Writer, repayment: Repayment): Promise<string | null> {
  const { db, now } = writer;
  const { id, fromId, toId } = repayment;
  if (fromId === toId) throw new RuleError('balances.twoPeople');
  const earlier = await db.select().from(repayments).where(eq(repayments.id, id)).get();
  if (earlier) await db.delete(repayments).where(eq(repayments.id, id));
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

/** Runs a change that rounds every amount anew, and adds the repayments that leave whoever was settled so. */
export async function keepingSettled(writer: Writer, change: () => Promise<void>): Promise<void> {
  const { today, now, newId } = writer;
  const before = balancesOf((await getBalances(writer)).accounts);
  await change();
  const { accounts } = await getBalances(writer);
  const wereSettled = accounts.filter(({ id }) => before.get(id) === 0);
  const slips = balancesOf(wereSettled);
  // What these do not make up among themselves goes to the largest open balance.
  const [largest] = bestOf(accounts, ({ id }) => Math.abs(before.get(id) ?? 0));
  if (largest) addTo(slips, largest.id, -sumOf(wereSettled, ({ balance }) => balance));

  const fields = { date: today, note: i18n.t('savings.moves.correction'), plan: [], createdAt: now };
  await insertMany(
    writer,
    repayments,
    fewestPayments(slips).map((payment) => ({ ...payment, ...fields, id: newId() })),
  );
}
