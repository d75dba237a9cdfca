import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Writer } from './database';
import { reinsert } from './reinsert';

/** Deleted rows, kept for Undo. */
export type Removed = { table: SQLiteTable; where: SQL; rows: SQLiteTable['$inferSelect'][] }[];

/** Deletes a record with the rows that belong to it. Name the record first. Null if it was gone already. */
export async function removeRows({ db }: Writer, ...targets: [SQLiteTable, SQL][]): Promise<Removed | null> {
  const removed: Removed = [];
  for (const [table, where] of targets.reverse()) {
    removed.unshift({ table, where, rows: await db.delete(table).where(where).returning() });
  }
  return removed[0]?.rows.length ? removed : null;
}

/** Undoes `removeRows`. Done twice, it has one effect. */
export async function restoreRows(writer: Writer, removed: Removed): Promise<void> {
  const [record] = removed;
  if (!record || (await writer.db.$count(record.table, record.where)) > 0) return;
  for (const { table, rows } of removed) await reinsert(writer, table, rows);
}
