import { type SQL, sql } from 'drizzle-orm';

import { type Contents, COUNTED_SECTIONS, type CountedSection } from '@/domain/backup/backup';

import type { Reader } from '../database';
import { bills } from '../schema/bills';
import { budgets } from '../schema/budgets';
import { chores } from '../schema/chores';
import { dateEvents } from '../schema/dates';
import { expenses } from '../schema/expenses';
import { notes } from '../schema/notes';
import { repairs } from '../schema/repairs';
import { cravings, jarMoves } from '../schema/savings';
import { settings } from '../schema/settings';
import { lines } from '../schema/shopping';
import { items } from '../schema/stock';
import { pieces } from '../schema/wardrobe';

const RECORDS: Record<CountedSection, SQL> = {
  shopping: sql`${lines} WHERE ${lines.status} = 'open'`,
  stock: sql`${items}`,
  wardrobe: sql`${pieces}`,
  dates: sql`${dateEvents}`,
  chores: sql`${chores}`,
  notes: sql`${notes}`,
  repairs: sql`${repairs}`,
  ledger: sql`${expenses} WHERE ${expenses.deletedOn} IS NULL`,
  budgets: sql`${budgets}`,
  bills: sql`${bills}`,
  savings: sql`${jarMoves}`,
  cravings: sql`${cravings}`,
};

export async function getContents({ db }: Reader): Promise<Contents> {
  const counts = COUNTED_SECTIONS.map(
    (section) => sql`${section}, (SELECT count(*) FROM ${RECORDS[section]})`,
  );
  const [currency, counted] = await db.get<[unknown, string]>(
    sql`SELECT (SELECT ${settings.currency} FROM ${settings}), json_object(${sql.join(counts, sql`, `)})`,
  );
  return { currency: String(currency), counts: JSON.parse(counted) };
}

/** Whether the household has entered anything that it could lose. */
export async function hasRecords({ db }: Reader): Promise<boolean> {
  const tests = COUNTED_SECTIONS.map((section) => sql`EXISTS (SELECT 1 FROM ${RECORDS[section]})`);
  const [any] = await db.get<[number]>(sql`SELECT ${sql.join(tests, sql` OR `)}`);
  return any === 1;
}
