import { addLines } from '@/db/shopping/add-lines';
import { listLines } from '@/db/shopping/list';
import { tickLine } from '@/db/shopping/ticks';
import { finishTrip } from '@/db/shopping/trips';
import { findItemsByKey } from '@/db/stock/items';
import { takeStock } from '@/db/stock/stocktake';
import { sharedText } from '@/domain/paste/shared-text';
import { tripDayOf } from '@/domain/shopping/trip';

import { openHousehold } from './household';

/** `goods('Milk', 2, 'L')`, with the quantity in whole units. */
export const goods = (name, units = 1, unit = '', rest = {}) => ({
  name,
  quantity: Math.round(units * 1000),
  unit,
  ...rest,
});

export const priced = (price, per = 1) => ({ price, priceQuantity: per * 1000 });

/** A household, with the steps of shopping at hand. */
export async function openShopper(options?) {
  const home = await openHousehold(options);
  const add = async (...line) => (await home.write(addLines, [goods(...line)])).made[0].id;
  const buy = async (...line) => (await home.write(tickLine, await add(...line))).id;
  const item = async (name, unit = '') =>
    [...(await home.read(findItemsByKey, [{ name, unit }])).values()][0];

  /** What Finish trip would save with nothing changed but `details`, by name, and `expense`. */
  const trip = async (details = {}, expense = {}) => {
    const bought = await home.read(listLines, 'bought');
    return {
      date: tripDayOf(bought),
      lines: bought.map((line) => ({ ...line, expiryDate: null, ...details[line.name] })),
      expense: expense && { categoryId: 'groceries', note: null, receipt: null, ...expense },
    };
  };

  return {
    ...home,
    add,
    buy,
    item,
    trip,
    finish: async (...changes) => home.write(finishTrip, await trip(...changes)),
    count: (...line) => home.write(takeStock, [goods(...line)]),
    inStock: async (name, unit?) => (await item(name, unit)).quantity / 1000,
    list: async () =>
      (await home.read(listLines)).map((line) =>
        sharedText({ ...line, ticked: line.status === 'bought' }, '.'),
      ),
  };
}
