import { codes } from 'currency-codes';
import { getTableName, inArray, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { BUILT_IN_CATEGORIES, UNCATEGORIZED } from '@/constants/categories';
import type { CategoryScope } from '@/domain/category';
import { LIMITS } from '@/domain/limits';
import { CRAVING_TAGS } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import { REMINDER_SUBJECTS } from '@/domain/settings';

import { among } from './among';
import type { Reader } from './database';
import { bills } from './schema/bills';
import { budgets } from './schema/budgets';
import { categories } from './schema/categories';
import { chores } from './schema/chores';
import { dateEvents } from './schema/dates';
import { expenses } from './schema/expenses';
import { notes } from './schema/notes';
import { cravings, jarMoves, jars } from './schema/savings';
import { settings } from './schema/settings';
import { lines } from './schema/shopping';
import { items, packs } from './schema/stock';
import { pieces } from './schema/wardrobe';

// The rules that no CHECK can hold, because they span rows or look inside a list. An import is
// refused if it breaks one, so each must be true of every state that the app itself can reach.

interface Violation {
  table: string;
  rule: string;
}

interface Invariant extends Violation {
  broken: SQL;
}

const forbidden = (table: SQLiteTable, rule: string, where: SQL): Invariant => ({
  table: getTableName(table),
  rule,
  broken: sql`EXISTS (SELECT 1 FROM ${table} WHERE ${where})`,
});

function required(table: SQLiteTable, rule: string, where: SQL): Invariant {
  const { broken: present, ...names } = forbidden(table, rule, where);
  return { ...names, broken: sql`NOT ${present}` };
}

const inScope = (column: SQLiteColumn, scope: CategoryScope): Invariant =>
  forbidden(
    column.table,
    `${column.name}_in_scope`,
    sql`${column} IN (SELECT ${categories.id} FROM ${categories} WHERE ${categories.scope} <> ${scope})`,
  );

/** A CHECK reads text only up to a NUL, and Android reads on. */
const hasNul = (column: SQLiteColumn): SQL => sql`instr(CAST(${column} AS BLOB), x'00')`;

/** Every entry of the list passes the test, and none comes twice. */
const listOf = (column: SQLiteColumn, test: SQL): Invariant =>
  forbidden(
    column.table,
    `${column.name}_entries`,
    sql`${hasNul(column)} OR ${column} <> '[]' AND json_array_length(${column}) <>
      (SELECT count(DISTINCT entry.value) FROM json_each(${column}) AS entry WHERE ${test})`,
  );

const invariants = (): Invariant[] => [
  required(settings, 'one_row', sql`${settings.id} = 1`),
  forbidden(settings, 'currency_known', not(among(settings.currency, codes()))),
  listOf(settings.mutedSubjects, inArray(sql`entry.value`, [...REMINDER_SUBJECTS])),

  required(
    categories,
    'has_uncategorized',
    sql`${categories.id} = ${UNCATEGORIZED} AND ${categories.scope} = 'expense'`,
  ),
  forbidden(
    categories,
    'own_has_name',
    sql`${categories.name} IS NULL AND NOT ${among(
      categories.id,
      BUILT_IN_CATEGORIES.map(({ id }) => id),
    )}`,
  ),
  forbidden(
    categories,
    'built_in_keeps_scope',
    sql`EXISTS (SELECT 1 FROM json_each(${JSON.stringify(BUILT_IN_CATEGORIES)})
      WHERE value ->> 'id' = ${categories.id} AND value ->> 'scope' <> ${categories.scope})`,
  ),
  ...[expenses, bills, budgets].map(({ categoryId }) => inScope(categoryId, 'expense')),
  ...[items, lines].map(({ categoryId }) => inScope(categoryId, 'item')),
  inScope(items.placeId, 'place'),

  ...[items, pieces, dateEvents, notes].map(({ tags }) =>
    listOf(tags, sql`entry.type = 'text' AND length(entry.value) BETWEEN 1 AND ${LIMITS.tag}`),
  ),
  forbidden(pieces, 'photo_is_bare_name', hasNul(pieces.photo)),
  listOf(cravings.tags, inArray(sql`entry.value`, [...CRAVING_TAGS])),
  listOf(chores.weekdays, sql`entry.type = 'integer' AND entry.value BETWEEN 0 AND 6`),

  forbidden(
    items,
    'packs_within_quantity',
    sql`${items.quantity} < (SELECT sum(${packs.quantity}) FROM ${packs} WHERE ${packs.itemId} = ${items.id})`,
  ),

  required(jars, 'has_nest_egg', sql`${jars.kind} = 'nest_egg'`),
  required(jars, 'has_reward_fund', sql`${jars.kind} = 'reward'`),
  forbidden(
    jars,
    'balance_in_range',
    sql`(SELECT sum(${jarMoves.amount}) FROM ${jarMoves} WHERE ${jarMoves.jarId} = ${jars.id})
      NOT BETWEEN 0 AND ${LIMITS.amount}`,
  ),
  forbidden(
    jarMoves,
    'transfer_balances',
    sql`${jarMoves.transferId} IS NOT NULL GROUP BY ${jarMoves.transferId}
      HAVING count(*) > 2 OR (count(*) = 2 AND sum(${jarMoves.amount}) <> 0)`,
  ),
  forbidden(
    jarMoves,
    'craving_in_nest_egg',
    sql`${jarMoves.cravingId} IS NOT NULL AND ${jarMoves.jarId} <> ${NEST_EGG_ID}`,
  ),
  forbidden(
    cravings,
    'resisted_has_its_move',
    sql`iif(${cravings.status} = 'resisted', ifnull(${cravings.price}, 0), NULL) IS NOT
      (SELECT ${jarMoves.amount} FROM ${jarMoves} WHERE ${jarMoves.cravingId} = ${cravings.id})`,
  ),
];

/** Every foreign key and rule across rows that the data breaks. Sound data gives none. */
export async function findViolations({ db }: Reader): Promise<Violation[]> {
  const orphans = sql`SELECT DISTINCT "table", 'refers_to_' || parent FROM pragma_foreign_key_check(NULL, 'main')`;
  const others = invariants().map(({ table, rule, broken }) => sql`SELECT ${table}, ${rule} WHERE ${broken}`);
  const rows = await db.values<[string, string]>(sql.join([orphans, ...others], sql` UNION ALL `));
  return rows.map(([table, rule]) => ({ table, rule }));
}
