import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Writer } from './database';

/**
 * Inserts any number of rows with one statement. Building an INSERT for each is far slower on a phone.
 * Given `overwritten`, a row that exists already has those columns changed.
 */
export async function insertMany<Table extends SQLiteTable>(
  { db }: Writer,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  overwritten: readonly SQLiteColumn[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const records = rows as readonly Record<string, unknown>[];
  // Taking each cell out of the JSON is much of the work, so a column that no row has is left to its default.
  const columns = Object.entries(getTableColumns(table as SQLiteTable)).filter(([key]) =>
    records.some((row) => row[key] !== undefined),
  );
  const values = records.map((row) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? column.default ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const names = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  );
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const changes = overwritten.map(({ name }) => `"${name}" = excluded."${name}"`).join(', ');
  // Without a WHERE, SQLite would take this ON for a join's.
  const upsert = sql.raw(changes && ` WHERE TRUE ON CONFLICT DO UPDATE SET ${changes}`);
  await db.run(
    sql`INSERT INTO ${table} (${names}) SELECT ${cells} FROM json_each(${JSON.stringify(values)})${upsert}`,
  );
}
