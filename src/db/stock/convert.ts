import { and, eq } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { RuleError } from '@/domain/rule-error';
import { keyColumnsOf, type StockItem } from '@/domain/stock/item';
import { converted, converts, ratioBetween } from '@/domain/stock/units';

import type { Writer } from '../database';
import { storeHoldings } from './holdings';
import { lines } from '../schema/shopping';
import { stockChanges } from '../schema/stock';
import { updateMany } from '../update-many';

/** Gives a quantity in the new unit, or refuses. Undefined if the numbers stay as they are. */
export function converterFor(oldUnit: string, unit: string): ((quantity: Quantity) => Quantity) | undefined {
  const ratio = ratioBetween(oldUnit, unit);
  if (!ratio || ratio[0] === ratio[1]) return undefined;
  return (quantity) => {
    if (converts(quantity, ratio)) return converted(quantity, ratio);
    throw new RuleError('stock.errors.cannotConvert', { field: 'unit', values: { unit } });
  };
}

/** Restates an item's stock, history and bought lines in another unit, and returns it with its new holding. */
export async function convertUnit(writer: Writer, item: StockItem, unit: string): Promise<StockItem> {
  const { db } = writer;
  const convert = converterFor(item.unit, unit);
  if (!convert) return item;

  const history = await db.select().from(stockChanges).where(eq(stockChanges.itemId, item.id));
  await updateMany(
    writer,
    stockChanges,
    history.map(({ id, amount, priceQuantity }) => ({
      id,
      amount: convert(amount),
      priceQuantity: priceQuantity && convert(priceQuantity),
      takenPacks: null,
    })),
  );

  const itsLines = await db
    .select()
    .from(lines)
    .where(and(eq(lines.itemId, item.id), eq(lines.unitKey, keyColumnsOf(item).unitKey)));
  const { unitKey } = keyColumnsOf({ ...item, unit });
  await updateMany(
    writer,
    lines,
    itsLines.map((line) => ({
      id: line.id,
      quantity: convert(line.quantity),
      priceQuantity: line.priceQuantity && convert(line.priceQuantity),
      unit,
      unitKey,
    })),
  );

  const holding = {
    quantity: convert(item.quantity),
    packs: item.packs.map((pack) => ({ ...pack, quantity: convert(pack.quantity) })),
  };
  await storeHoldings(writer, [[item, holding]]);
  return { ...item, ...holding };
}
