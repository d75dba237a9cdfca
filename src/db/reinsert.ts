import { getTableColumns, sql } from 'drizzle-orm';
import { type ForeignKey, getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { OTHER_INCOME, UNCATEGORIZED } from '@/constants/categories';
import { found } from '@/domain/rule-error';

import { among } from './conditions';
import type { Reader, Writer } from './database';
import { insertMany } from './insert-many';

type Row = Record<string, unknown>;

/** Does to the rows what the deletion of their parents would have done, had they been there. */
async function followDeletions({ db }: Reader, rows: Row[], key: ForeignKey): Promise<Row[]> {
  const { columns, foreignColumns, foreignTable } = key.reference();
  const target = found(foreignColumns[0]);
  const [field, { notNull }] = found(
    Object.entries(getTableColumns(key.table)).find(([, { name }]) => name === columns[0]?.name),
  );
  const ids = rows.map((row) => row[field]).filter((id) => typeof id === 'string');
  if (ids.length === 0) return rows;

  const parents = await db.values(sql`SELECT ${target} FROM ${foreignTable} WHERE ${among(target, ids)}`);
  const present = new Set([null, ...parents.flat()]);
  return rows.flatMap((row): Row[] => {
    if (present.has(row[field])) return [row];
    // The only link that neither cascades nor may be empty is that to a category of money.
    const fallback = row.income ? OTHER_INCOME : UNCATEGORIZED;
    return key.onDelete === 'cascade' ? [] : [{ ...row, [field]: notNull ? fallback : null }];
  });
}

/** Brings deleted rows back, even if a category or an expense that they name was deleted since. */
export async function reinsert(writer: Writer, table: SQLiteTable, deleted: Row[]): Promise<void> {
  let rows = deleted;
  for (const key of getTableConfig(table).foreignKeys) rows = await followDeletions(writer, rows, key);
  await insertMany(writer, table, rows);
}
