import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Writer } from './database';

/** Changes any number of rows with one statement. Each gives its id and the same fields, as plain values. */
export async function updateMany<Table extends SQLiteTable & { id: SQLiteColumn }>(
  { db }: Writer,
  table: Table,
  rows: readonly (Partial<Table['$inferSelect']> & { id: string })[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const changes = Object.entries(getTableColumns(table as SQLiteTable))
    .filter(([field]) => field !== 'id' && field in first)
    .map(([field, { name }]) => `"${name}" = value ->> '${field}'`);
  await db.run(sql`
    UPDATE ${table} SET ${sql.raw(changes.join(', '))}
    FROM json_each(${JSON.stringify(rows)}) WHERE ${table.id} = value ->> 'id'`);
}
