import { and, between, count, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Span } from '@/domain/months';
import { found } from '@/domain/rule-error';
import type { Resisted } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import { monthsUpTo, TREND_LENGTH } from '@/domain/stats/period';
import type { MonthTotal } from '@/domain/stats/totals';
import { groupBy, sumOf } from '@/utils/collections';

import type { Reader } from '../database';
import { getMonths } from '../months';
import { movedTotal } from './balances';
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

/** The amount resisted in each of the household's last six months. */
export async function getResistedTrend(reader: Reader): Promise<MonthTotal[]> {
  const months = await getMonths(reader);
  const last = months.of(reader.today);
  const shown = monthsUpTo(last, TREND_LENGTH);
  const days = await reader.db
    .select({ day: jarMoves.date, total: movedTotal })
    .from(jarMoves)
    .where(resistedIn(months.span(found(shown[0]), last)))
    .groupBy(jarMoves.date);
  const byMonth = groupBy(days, ({ day }) => months.of(day));
  return shown.map((month) => ({ month, total: sumOf(byMonth.get(month) ?? [], ({ total }) => total) }));
}
