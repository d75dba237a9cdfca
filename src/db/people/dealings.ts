import { eq, gte, or, type SQL, sql } from 'drizzle-orm';

import type { Dealing, Statement } from '@/domain/people/balances';
import type { Day } from '@/utils/days';

import { among } from '../conditions';
import type { Page, Reader } from '../database';
import { getBalances } from './balances';
import { mentions } from './people';
import { entryColumns, itsCategory } from '../ledger/entries';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';
import { repayments } from '../schema/people';

const EVERY_ROW: Page = { limit: -1, offset: 0 };

/** Shared entries and repayments as one list, the newest first. */
async function dealingsWhere(
  { db }: Reader,
  page: Page,
  ofEntries?: SQL,
  ofRepayments?: SQL,
): Promise<Dealing[]> {
  const listed = await db.values<[string]>(sql`
    SELECT id, date, created_at FROM ${expenses} INDEXED BY expenses_shared_by_date
    WHERE paid_by IS NOT NULL AND deleted_on IS NULL AND ${ofEntries}
    UNION ALL SELECT id, date, created_at FROM ${repayments} WHERE ${ofRepayments}
    ORDER BY date DESC, created_at DESC LIMIT ${page.limit} OFFSET ${page.offset}`);
  const ids = listed.map(([id]) => id);
  const records = await Promise.all([
    db.select(entryColumns).from(expenses).innerJoin(categories, itsCategory).where(among(expenses.id, ids)),
    db.select().from(repayments).where(among(repayments.id, ids)),
  ]);
  const byId = new Map<string, Dealing>(records.flat().map((record) => [record.id, record]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const listDealingsOf = (reader: Reader, page: Page, personId: string): Promise<Dealing[]> =>
  dealingsWhere(
    reader,
    page,
    or(eq(expenses.paidBy, personId), mentions(expenses.division, personId)),
    or(eq(repayments.fromId, personId), eq(repayments.toId, personId)),
  );

export async function getStatement(reader: Reader, since: Day): Promise<Statement> {
  const dealings = await dealingsWhere(
    reader,
    EVERY_ROW,
    gte(expenses.date, since),
    gte(repayments.date, since),
  );
  return { ...(await getBalances(reader)), since, dealings: dealings.reverse() };
}
