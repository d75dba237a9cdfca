import { sql } from 'drizzle-orm';

import { type Contents } from '@/domain/backup/backup';

import type { Reader } from '../database';
import { TABLES } from '../schema/all';
import { settings } from '../schema/settings';
import { TRAITS } from '../schema/traits';

const RECORDS = TABLES.flatMap((table) => {
  const { records } = table[TRAITS];
  if (!records) return [];
  return { table, section: records.section, rows: sql`${table} WHERE (${records.where ?? sql`TRUE`})` };
});

export async function getContents({ db }: Reader): Promise<Contents> {
  const counts = RECORDS.flatMap(({ section, rows }) =>
    section ? sql`${section}, (SELECT count(*) FROM ${rows})` : [],
  );
  const [currency, counted] = await db.get<[unknown, string]>(
    sql`SELECT (SELECT ${settings.currency} FROM ${settings}), json_object(${sql.join(counts, sql`, `)})`,
  );
  return { currency: String(currency), counts: JSON.parse(counted) };
}

/** Whether the household has entered anything that it could lose. */
export async function hasRecords({ db }: Reader): Promise<boolean> {
  const tests = RECORDS.map(({ rows }) => sql`EXISTS (SELECT 1 FROM ${rows})`);
  const [any] = await db.get<[number]>(sql`SELECT ${sql.join(tests, sql` OR `)}`);
  return any === 1;
}

/** How many records there are, or how many were added after an instant. */
export async function countRecords({ db }: Reader, addedAfter?: number): Promise<number> {
  const counts = RECORDS.flatMap(({ table, section, rows }) => {
    if (!section) return [];
    if (addedAfter === undefined) return sql`(SELECT count(*) FROM ${rows})`;
    return 'createdAt' in table ? sql`(SELECT count(*) FROM ${rows} AND created_at > ${addedAfter})` : [];
  });
  const [count] = await db.get<[number]>(sql`SELECT ${sql.join(counts, sql` + `)}`);
  return count;
}
