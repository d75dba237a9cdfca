import { inArray, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { CRAVING_TAGS } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';

import { forbidden, type Invariant, listOf, required } from './rules';
import { cravings, jarMoves, jars } from '../schema/savings';

export const SAVINGS_INVARIANTS: Invariant[] = [
  listOf(cravings.tags, inArray(sql`entry.value`, [...CRAVING_TAGS])),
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
