import { type SQL, sql } from 'drizzle-orm';
import { check, type CheckBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { FIRST_DAY, LAST_DAY } from '@/utils/days';

// The CHECKs that tables share. They also judge every row of an imported backup, and a refusal
// quotes the CHECK's name, which is `<column>_<rule>`. A NULL passes each of them.

const literal = (value: string | number): SQL =>
  sql.raw(typeof value === 'string' ? `'${value}'` : String(value));

const rule = (column: SQLiteColumn, name: string, condition: SQL): CheckBuilder =>
  check(`${column.name}_${name}`, condition);

export const isBetween = (column: SQLiteColumn, min: number, max: number): CheckBuilder =>
  rule(column, 'in_range', sql`${column} BETWEEN ${literal(min)} AND ${literal(max)}`);

/** Not `IN`, for which a CHECK builds a table anew at every row. */
export const isOneOf = (column: SQLiteColumn, values: readonly (string | number)[]): CheckBuilder =>
  rule(
    column,
    'known',
    sql.join(
      values.map((value) => sql`${column} = ${literal(value)}`),
      sql` OR `,
    ),
  );

export const hasLength = (column: SQLiteColumn, min: number, max: number): CheckBuilder =>
  rule(column, 'length', sql`length(${column}) BETWEEN ${literal(min)} AND ${literal(max)}`);

export const isName = (column: SQLiteColumn): CheckBuilder => hasLength(column, 1, LIMITS.name);

export const isFlag = (column: SQLiteColumn): CheckBuilder => isBetween(column, 0, 1);

export const isAmount = (column: SQLiteColumn): CheckBuilder => isBetween(column, 1, LIMITS.amount);

export const isQuantity = (column: SQLiteColumn, min: 0 | 1): CheckBuilder =>
  isBetween(column, min, LIMITS.quantity);

/** A counter, or an instant in milliseconds. */
export const isCount = (column: SQLiteColumn): CheckBuilder => isBetween(column, 0, 10 ** 14);

const realDay = (day: SQL): SQL =>
  sql`${day} IS date(${day}, '+0 days') AND ${day} BETWEEN ${literal(FIRST_DAY)} AND ${literal(LAST_DAY)}`;

export const isDay = (column: SQLiteColumn): CheckBuilder => rule(column, 'is_day', realDay(sql`${column}`));

export const isMonth = (column: SQLiteColumn): CheckBuilder =>
  rule(column, 'is_month', realDay(sql`(${column} || '-01')`));

/** Most are empty, and are spared the parsing. */
export const isList = (column: SQLiteColumn, max: number = LIMITS.tags): CheckBuilder =>
  rule(
    column,
    'is_list',
    sql`${column} = '[]' OR json_valid(${column}) AND json_type(${column}) = 'array' AND json_array_length(${column}) <= ${literal(max)}`,
  );

export const isPriced = (table: { price: SQLiteColumn; priceQuantity: SQLiteColumn }): CheckBuilder[] => [
  isAmount(table.price),
  isQuantity(table.priceQuantity, 1),
  rule(table.price, 'has_quantity', sql`(${table.price} IS NULL) = (${table.priceQuantity} IS NULL)`),
];
