import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';

import { forbidden, hasNul, type Invariant, listOf } from './rules';
import { bills } from '../schema/bills';
import { chores } from '../schema/chores';
import { expenses } from '../schema/expenses';
import { people, repayments } from '../schema/people';

const everybody = sql`(SELECT ${people.id} FROM ${people})`;

/** Each names at least `fewest` people, once each and with a whole weight. Most entries share a few divisions. */
function soundDivisions(column: SQLiteColumn, fewest: number): Invariant {
  const isUnsound = sql`CASE WHEN ${hasNul(column)} OR NOT json_valid(${column}) THEN TRUE ELSE
    json_type(${column}, '$.weights') IS NOT 'array'
    OR ifnull(json_type(${column}, '$.first'), 'integer') <> 'integer'
    OR max(${fewest}, json_array_length(${column}, '$.weights')) <> (
      SELECT count(DISTINCT entry.value ->> 0) FROM json_each(${column}, '$.weights') AS entry
      WHERE CASE WHEN entry.type = 'array' THEN json_type(entry.value, '$[0]') = 'text'
        AND entry.value ->> 0 IN ${everybody} AND json_type(entry.value, '$[1]') = 'integer'
        AND entry.value ->> 1 BETWEEN 1 AND ${LIMITS.amount} END) END`;
  const oneOfEach = sql`rowid IN (SELECT min(rowid) FROM ${column.table} WHERE ${column} IS NOT NULL GROUP BY ${column})`;
  return forbidden(column.table, 'division_is_sound', sql`${oneOfEach} AND ${isUnsound}`);
}

export const PEOPLE_INVARIANTS: Invariant[] = [
  forbidden(
    people,
    'one_is_me',
    sql`NOT ${people.archived} AND NOT EXISTS (SELECT 1 FROM ${people} WHERE ${people.me} AND NOT ${people.archived})`,
  ),
  soundDivisions(expenses.division, 1),
  soundDivisions(bills.division, 0),
  listOf(chores.rota, sql`entry.type = 'text' AND entry.value IN ${everybody}`),
  listOf(
    repayments.plan,
    sql`CASE WHEN entry.type = 'object' THEN json_type(entry.value, '$.amount') = 'integer' AND entry.value ->> 'amount' > 0 END`,
  ),
];
