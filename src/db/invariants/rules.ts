import { getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CategoryScope } from '@/domain/category';

import { categories } from '../schema/categories';

// The rules that no CHECK can hold, because they span rows or look inside a list. An import is
// refused if it breaks one, so each must be true of every state that the app itself can reach.

export interface Violation {
  table: string;
  rule: string;
}

export interface Invariant extends Violation {
  broken: SQL;
}

export const forbidden = (table: SQLiteTable, rule: string, where: SQL): Invariant => ({
  table: getTableName(table),
  rule,
  broken: sql`EXISTS (SELECT 1 FROM ${table} WHERE ${where})`,
});

export function required(table: SQLiteTable, rule: string, where: SQL): Invariant {
  const { broken: present, ...names } = forbidden(table, rule, where);
  return { ...names, broken: sql`NOT ${present}` };
}

export const isOutOfScope = (column: SQLiteColumn, scope: CategoryScope): SQL =>
  sql`${column} IN (SELECT ${categories.id} FROM ${categories} WHERE ${categories.scope} <> ${scope})`;

export const inScope = (column: SQLiteColumn, scope: CategoryScope): Invariant =>
  forbidden(column.table, `${column.name}_in_scope`, isOutOfScope(column, scope));

/** A CHECK reads text only up to a NUL, and Android reads on. */
export const hasNul = (column: SQLiteColumn): SQL => sql`instr(CAST(${column} AS BLOB), x'00')`;

/** Every entry of the list passes the test, and none comes twice. */
export const listOf = (column: SQLiteColumn, test: SQL): Invariant =>
  forbidden(
    column.table,
    `${column.name}_entries`,
    // The first test lets SQLite use a partial index, and so skip the empty lists.
    sql`${column} <> '[]' AND (${hasNul(column)} OR json_array_length(${column}) <>
      (SELECT count(DISTINCT entry.value) FROM json_each(${column}) AS entry WHERE ${test}))`,
  );
