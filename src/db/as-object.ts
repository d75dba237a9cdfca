import { getTableName, type InferSelectModel, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

type ValuesOf<Fields> = { [Name in keyof Fields]: Fields[Name] extends SQL<infer Value> ? Value : never };

function asJson({ table, name, dataType }: SQLiteColumn): string {
  const cell = `"${getTableName(table)}"."${name}"`;
  if (dataType === 'boolean') return `json(CASE ${cell} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return dataType === 'json' ? `json(${cell})` : cell;
}

/**
 * A table's row and further fields as one cell, for a query that reads hundreds of wide rows. On Hermes, Drizzle
 * takes many times as long to name their cells as `JSON.parse` does. Wrap a field that holds JSON in `json()`.
 */
export function asObject<Table extends SQLiteTable, More extends Record<string, SQL> = Record<never, SQL>>(
  table: Table,
  more?: More,
): SQL<InferSelectModel<Table> & ValuesOf<More>> {
  const own = Object.entries<SQLiteColumn>(getTableColumns(table)).map(
    ([key, column]) => `'${key}', ${asJson(column)}`,
  );
  const further = Object.entries(more ?? {}).map(([key, field]) => sql`${sql.raw(`, '${key}'`)}, ${field}`);
  return sql`json_object(${sql.raw(own.join(', '))}${sql.join(further)})`.mapWith((json: string) =>
    JSON.parse(json),
  );
}
