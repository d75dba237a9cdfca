import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Sha256 } from '@/domain/backup/seal';

import type { Database, Reader } from '../database';
import { TABLES } from '../schema/all';
import { choreTasks } from '../schema/chores';

/** What the app notes down for itself, and so is no change by the user. */
const BOOKKEEPING =
  /^(named_cravings\.\w+|cravings\.last_reminded_count|notes\.open_count|settings\.(next_reminder_at|reminded_on|exported_on))$/;

/** Few enough that a tap never waits long behind one read. */
const ROWS_AT_ONCE = 2000;

const ownColumnsOf = (table: SQLiteTable): string[] =>
  Object.values(getTableColumns(table))
    .filter(({ name }) => !BOOKKEEPING.test(`${getTableName(table)}.${name}`))
    .map(({ name }) => `"${name}"`);

/** Each day's open tasks are made anew by the app. */
const ownRowsOf = (table: SQLiteTable): SQL => (table === choreTasks ? sql`status <> 'open'` : sql`TRUE`);

const readSlice = ({ db }: Reader, table: SQLiteTable, after: number): Promise<[string, number, number]> =>
  db.get(sql`
    SELECT json_group_array(json_array(${sql.raw(ownColumnsOf(table).join())})), count(*), max(row_id)
    FROM (SELECT rowid AS row_id, * FROM ${table} WHERE rowid > ${after} AND ${ownRowsOf(table)}
      ORDER BY rowid LIMIT ${ROWS_AT_ONCE})`);

/** Differs whenever anything that the user would want backed up does. A photo never changes under its name. */
export async function fingerprintOf(database: Database, sha256: Sha256): Promise<string> {
  const digests: number[] = [];
  for (const table of TABLES.filter((each) => ownColumnsOf(each).length > 0)) {
    for (let after: number | null = 0; after !== null;) {
      const [rows, count, last]: [string, number, number] = await database.read(readSlice, table, after);
      digests.push(...(await sha256(new TextEncoder().encode(rows))));
      after = count === ROWS_AT_ONCE ? last : null;
    }
  }
  return (await sha256(Uint8Array.from(digests))).join('.');
}
