import { sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Writer } from './database';
import { TABLES } from './schema/all';

/** The rows whose column was pointed elsewhere. Their numbers hold only until the next write. */
export type Repointed = { column: SQLiteColumn; rowIds: number[] }[];

/** Every column that refers to a table. It is read from the schema, so that one added later cannot be left out. */
export const referencesTo = (target: SQLiteTable): SQLiteColumn[] =>
  TABLES.flatMap((table) => getTableConfig(table).foreignKeys)
    .map((key) => key.reference())
    .flatMap(({ foreignTable, columns }) => (foreignTable === target ? columns : []));

export async function repoint(
  { db }: Writer,
  columns: SQLiteColumn[],
  from: string,
  to: string | null,
): Promise<Repointed> {
  const repointed: Repointed = [];
  for (const column of columns) {
    const rows = await db.values<[number]>(
      sql`UPDATE ${column.table} SET ${sql.identifier(column.name)} = ${to} WHERE ${column} = ${from} RETURNING rowid`,
    );
    if (rows.length > 0) repointed.push({ column, rowIds: rows.flat() });
  }
  return repointed;
}

export async function pointBack({ db }: Writer, repointed: Repointed, to: string): Promise<void> {
  for (const { column, rowIds } of repointed) {
    await db.run(sql`
      UPDATE ${column.table} SET ${sql.identifier(column.name)} = ${to}
      WHERE rowid IN (SELECT value FROM json_each(${JSON.stringify(rowIds)}))`);
  }
}
