import { and, between, eq, lt, type SQL, sql } from 'drizzle-orm';

import { type Waste, wasteOf } from '@/domain/stock/waste';
import type { Month } from '@/utils/days';

import type { Reader } from '../database';
import { getMonths } from '../months';
import { items, pastWaste, stockChanges } from '../schema/stock';

type ThrownOut = typeof pastWaste.$inferSelect & { itemId: string };

/** What had no price when it was thrown out is valued at its item's price of today. */
export const listThrownOut = ({ db }: Reader, where: SQL): Promise<ThrownOut[]> =>
  db
    .select({
      id: stockChanges.id,
      itemId: items.id,
      name: items.name,
      unit: items.unit,
      day: stockChanges.day,
      quantity: sql<number>`-${stockChanges.amount}`,
      price: sql<number | null>`coalesce(${stockChanges.price}, ${items.price})`,
      priceQuantity: sql<number | null>`coalesce(${stockChanges.priceQuantity}, ${items.priceQuantity})`,
    })
    .from(stockChanges)
    .innerJoin(items, eq(items.id, stockChanges.itemId))
    .where(and(eq(stockChanges.reason, 'thrown_out'), lt(stockChanges.amount, 0), where))
    .orderBy(items.searchText);

/** What was thrown out in one of the household's months, also of items that are deleted since. */
export async function getWaste(reader: Reader, month: Month): Promise<Waste> {
  const { from, to } = (await getMonths(reader)).span(month);
  const ofItems = await listThrownOut(reader, between(stockChanges.day, from, to));
  const ofDeleted = await reader.db
    .select()
    .from(pastWaste)
    .where(between(pastWaste.day, from, to));
  return wasteOf([
    ...ofItems.map((row) => ({ ...row, id: row.itemId })),
    ...ofDeleted.map((row) => ({ ...row, id: null })),
  ]);
}
