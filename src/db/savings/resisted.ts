import { and, between, count, eq, isNotNull, type SQL } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import type { Resisted } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import { monthsUpTo, type Span, spanAround, TREND_LENGTH } from '@/domain/stats/period';
import { type MonthTotal, totalsByMonth } from '@/domain/stats/totals';
import { monthOf } from '@/utils/days';

import type { Reader } from '../database';
import { movedTotal } from './jars';
import { jarMoves } from '../schema/savings';

const resistedIn = (span?: Span): SQL | undefined =>
  and(
    eq(jarMoves.jarId, NEST_EGG_ID),
    isNotNull(jarMoves.cravingId),
    span && between(jarMoves.date, span.from, span.to),
  );

/** What was resisted in a span of days, or ever. */
export const sumResisted = async ({ db }: Reader, span?: Span): Promise<Resisted> =>
  found(await db.select({ count: count(), amount: movedTotal }).from(jarMoves).where(resistedIn(span)).get());

/** The amount resisted in each of the last six months. */
export async function getResistedTrend({ db, today }: Reader): Promise<MonthTotal[]> {
  const months = monthsUpTo(monthOf(today), TREND_LENGTH);
  const days = await db
    .select({ day: jarMoves.date, total: movedTotal })
    .from(jarMoves)
    .where(resistedIn(spanAround(months)))
    .groupBy(jarMoves.date);
  return totalsByMonth(days, months);
}
