import { type BuiltInCategoryId, GROCERIES } from '@/constants/categories';
import type { Writer } from '@/db/database';
import { addLines } from '@/db/shopping/add-lines';
import { changeHolding } from '@/db/stock/holdings';
import { findItemsByKey } from '@/db/stock/items';
import type { Money } from '@/domain/money';
import { ONE } from '@/domain/quantity';
import type { NewLine } from '@/domain/shopping/line';
import { undated } from '@/domain/stock/holding';
import { addDays } from '@/utils/days';

import { daysAgo } from './history';
import { buy, endTrip } from './trips';

const line = (
  name: string,
  units: number,
  unit: string,
  categoryId?: BuiltInCategoryId,
  price?: Money,
): NewLine => ({
  name,
  quantity: units * ONE,
  unit,
  categoryId,
  price,
  priceQuantity: price && ONE,
});

const BREAD = line('Sourdough', 1, 'loaf', 'bakery', 349);
const JUICE = line('Orange juice', 2, 'L', 'drinks', 189);

/** Bought every week, so they have a rhythm, a usual price and a shelf life. */
const WEEKLY = [
  BREAD,
  JUICE,
  line('Bananas', 6, '', 'produce', 29),
  line('Mozzarella', 2, 'packs', 'dairy', 99),
];
const WEEKLY_SHELF_LIFE = 6;

const OPEN = [
  line('Carrots', 1, 'kg', 'produce', 129),
  line('Lemons', 3, '', 'produce', 45),
  line('Eggs', 12, 'pcs'),
  line('Milk', 2, 'L'),
  line('Salmon', 600, 'g'),
  line('Toilet paper', 12, 'rolls'),
  { ...line('Pesto', 1, 'jar'), note: 'the green one' },
  { ...line('Plasters', 1, 'box'), shop: 'Chemist' },
];

async function addWeeklyTrip(writer: Writer, days: number): Promise<void> {
  const then = daysAgo(writer, days);
  const expiryDate = addDays(then.today, WEEKLY_SHELF_LIFE);
  const expense = { categoryId: GROCERIES, note: null, receipt: null };
  await buy(then, WEEKLY);
  await endTrip(then, { shop: 'Corner shop', expense }, expiryDate);
  for (const item of (await findItemsByKey(writer, WEEKLY)).values()) {
    await changeHolding(daysAgo(writer, days - 5), item, undated(0), { id: writer.newId(), reason: 'used' });
  }
}

export async function addSampleShopping(writer: Writer): Promise<void> {
  for (const days of [21, 14, 7]) await addWeeklyTrip(writer, days);
  await addLines(writer, OPEN);
  await buy(writer, [BREAD, { ...JUICE, price: 259 }, line('Parsley', 1, 'bunch', 'produce')]);
}
