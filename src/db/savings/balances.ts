import { sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { type MessageKey, RuleError } from '@/domain/rule-error';
import { NEST_EGG_ID, REWARD_FUND_ID } from '@/domain/savings/jar';

import type { Reader } from '../database';
import { jarMoves } from '../schema/savings';

/** The sum of the selected moves. 0 when there are none. */
export const movedTotal = sql<Money>`coalesce(sum(${jarMoves.amount}), 0)`;

interface Outlook {
  /** The balance once every move's day has come. */
  total: Money;
  /** The most that the jar lacks on any day from today on. */
  shortfall: Money;
}

async function readOutlooks({ db, today }: Reader): Promise<Map<string, Outlook>> {
  const steps = await db.values<[jarId: string, day: string, moved: Money]>(sql`
    SELECT ${jarMoves.jarId}, max(${jarMoves.date}, ${today}), ${movedTotal}
    FROM ${jarMoves} GROUP BY 1, 2 ORDER BY 1, 2`);
  const outlooks = new Map<string, Outlook>();
  for (const [jarId, , moved] of steps) {
    const { total = 0, shortfall = 0 } = outlooks.get(jarId) ?? {};
    outlooks.set(jarId, { total: total + moved, shortfall: Math.max(shortfall, -total - moved) });
  }
  return outlooks;
}

const refusal = (key: MessageKey): RuleError => new RuleError(key, { field: 'amount' });

const LEFT_SHORT: Record<string, MessageKey> = {
  [NEST_EGG_ID]: 'savings.errors.leftNestEgg',
  [REWARD_FUND_ID]: 'savings.errors.leftRewardFund',
};

/**
 * Wraps every change to moves, and refuses it if it takes a jar below zero, today or later. A jar that
 * was short already, as it is under a clock set back, may only not get shorter. `drawnOn` names
 * the jar that a withdrawal took from; in any other, the change took away money that had already gone out.
 */
export async function keepingBalances<Result>(
  reader: Reader,
  change: () => PromiseLike<Result>,
  drawnOn?: (result: Result) => string | undefined,
): Promise<Result> {
  const before = await readOutlooks(reader);
  const result = await change();
  for (const [id, { total, shortfall }] of await readOutlooks(reader)) {
    if (total > LIMITS.amount) throw refusal('savings.errors.tooFull');
    if (total >= 0 && shortfall <= (before.get(id)?.shortfall ?? 0)) continue;
    throw refusal(
      id === drawnOn?.(result) ? 'savings.errors.overdrawn' : (LEFT_SHORT[id] ?? 'savings.errors.leftJar'),
    );
  }
  return result;
}
