import { found } from '@/domain/rule-error';
import type { SettledLine } from '@/domain/shopping/trip';
import { repack } from '@/domain/stock/holding';
import type { Goods, Item, StockItem } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Writer } from '../database';
import { storeHoldings } from './holdings';
import { additionsByItem } from './purchases';
import { items, stockChanges } from '../schema/stock';
import { updateMany } from '../update-many';

/** The category and shop are for an item that has none. */
type Settlement = SettledLine & Pick<Goods, 'quantity'> & Partial<Pick<Item, 'categoryId' | 'shop'>>;

function settled(item: StockItem, line: Settlement): StockItem {
  const { quantity, expiryDate, estimated, usualPlaceId = null } = line;
  const { price, priceQuantity } = line.price ? line : item;
  return {
    ...item,
    ...(expiryDate && repack(item, { expiryDate: null }, { quantity, expiryDate, estimated })),
    price,
    priceQuantity,
    categoryId: item.categoryId ?? line.categoryId ?? null,
    placeId: item.placeId ?? (item.leftUnfiled ? null : usualPlaceId),
    shop: item.shop ?? line.shop ?? null,
  };
}

/** Gives purchases that are already in stock their day, price and date, in the order given. Each price becomes its item's. */
export async function settlePurchases(writer: Writer, lines: readonly Settlement[], day: Day): Promise<void> {
  const byId = new Map(lines.map((line, place) => [line.id, { ...line, place }]));
  const changed = (await additionsByItem(writer, [...byId.keys()])).map(
    ([item, additions]): [StockItem, StockItem] => [
      item,
      additions
        .map(({ id, amount }) => ({ ...found(byId.get(id)), quantity: amount }))
        .sort((a, b) => a.place - b.place)
        .reduce(settled, item),
    ],
  );
  await storeHoldings(writer, changed);
  await updateMany(
    writer,
    items,
    changed.map(([, { id, price, priceQuantity, categoryId, placeId, shop }]) => ({
      ...{ id, price, priceQuantity },
      ...{ categoryId, placeId, shop },
    })),
  );
  await updateMany(
    writer,
    stockChanges,
    lines.map(({ id, price, priceQuantity, expiryDate, estimated }) => ({
      ...{ id, day, price, priceQuantity },
      // An estimate must not come back as the household's own shelf life.
      expiryDate: estimated ? null : expiryDate,
    })),
  );
}
