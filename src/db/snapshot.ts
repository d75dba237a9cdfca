import { and, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { among } from './conditions';
import type { Reader, Writer } from './database';
import { insertMany } from './insert-many';

/** Some rows of a table. The condition must hold for them both before and after the write. */
export type Rows = [table: SQLiteTable, where: SQL];

/** Rows as they were before a write, kept for an Undo that lasts until the next one. */
export interface Snapshot {
  before: { table: SQLiteTable; where: SQL; rows: Record<string, unknown>[] }[];
}

/** Name the rows in the order in which they can be put back. */
export async function takeSnapshot({ db }: Reader, ...targets: Rows[]): Promise<Snapshot> {
  const before: Snapshot['before'] = [];
  for (const [table, where] of targets) {
    before.push({ table, where, rows: await db.select().from(table).where(where) });
  }
  return { before };
}

/** Removes the rows that were added since, and gives the others their old values. */
export async function restoreSnapshot(writer: Writer, { before }: Snapshot): Promise<void> {
  for (const { table, where, rows } of before) {
    const { id, ...others } = getTableColumns(table);
    // A row with an id may have others hanging on it, so it is changed in place.
    const stays =
      id &&
      among(
        id,
        rows.map((row) => String(row.id)),
      );
    await writer.db.delete(table).where(and(where, stays && not(stays)));
    await insertMany(writer, table, rows, id ? Object.values(others) : []);
  }
}
