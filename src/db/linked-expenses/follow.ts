import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { ExpenseSource } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';
import { groupBy, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Writer } from '../database';
import { listParts, liveAmong, type Part } from './parts';
import { keepingBalances } from '../savings/balances';
import { billInstances } from '../schema/bills';
import { repairs } from '../schema/repairs';
import { cravings, jarMoves } from '../schema/savings';
import { trips } from '../schema/shopping';
import { followTripDates } from '../shopping/trip-records';

// One rule ties a due, a trip, a repair, a craving or a treat to its expense: while the expense is in
// the ledger, the record says what the ledger says. This is the ledger's half, and `record.ts` the other.

export type LinkedSource = Exclude<ExpenseSource, 'manual' | 'import'>;

/** What the ledger holds for a record that names `part`. */
interface Standing {
  source: ExpenseSource;
  part: string;
  /** The first part that is not in the trash, so that purging another does not cut the link. */
  lead: string;
  amount: Money;
  date: Day;
}

/** Each record's link, and what else it takes from a `Standing`. */
const LINKS: Record<LinkedSource, { link: SQLiteColumn; takes: SQL }> = {
  bill: { link: billInstances.expenseId, takes: sql`status = 'confirmed'` },
  trip: { link: trips.expenseId, takes: sql`date = value ->> 'date'` },
  repair: { link: repairs.expenseId, takes: sql`cost = value ->> 'amount'` },
  craving: {
    link: cravings.expenseId,
    takes: sql`status = 'bought', price = value ->> 'amount', decided_on = value ->> 'date'`,
  },
  reward: { link: jarMoves.expenseId, takes: sql`amount = -(value ->> 'amount'), date = value ->> 'date'` },
};

function standingsOf(parts: Part[]): Standing[] {
  const live = liveAmong(parts);
  const [first] = live;
  if (!first) return [];
  const { id: lead, source, date } = first;
  const amount = sumOf(live, (part) => part.amount);
  if (source !== 'bill' && live.some(({ refund, income }) => refund || income)) {
    throw new RuleError('linked.staysExpense');
  }
  if (amount > LIMITS.amount) throw new RuleError('linked.tooLarge', { field: 'amount' });
  return parts.map(({ id }) => ({ source, part: id, lead, amount, date }));
}

async function updateRecords(writer: Writer, standings: Standing[]): Promise<void> {
  for (const [source, { link, takes }] of Object.entries(LINKS)) {
    const own = standings.filter((standing) => standing.source === source);
    if (own.length === 0) continue;
    await writer.db.run(sql`
      UPDATE ${link.table} SET expense_id = value ->> 'lead', ${takes}
      FROM json_each(${JSON.stringify(own)}) WHERE ${link} = value ->> 'part'`);
    if (source === 'trip') {
      await followTripDates(
        writer,
        own.map(({ lead }) => lead),
      );
    }
  }
}

/** Ends every write that edits, splits, trashes or restores expenses, and makes their records agree. */
export async function followExpenses(writer: Writer, ids: readonly string[]): Promise<void> {
  const wholes = groupBy(await listParts(writer, ids), ({ id, splitId }) => splitId ?? id);
  const standings = [...wholes.values()].flatMap(standingsOf);
  if (!standings.some(({ source }) => source === 'craving' || source === 'reward')) {
    return updateRecords(writer, standings);
  }
  await keepingBalances(writer, async () => {
    await updateRecords(writer, standings);
    // What was bought is not saved as well.
    await writer.db.run(sql`
      DELETE FROM ${jarMoves}
      WHERE ${jarMoves.cravingId} IN (SELECT ${cravings.id} FROM ${cravings} WHERE ${cravings.status} = 'bought')`);
  });
}
