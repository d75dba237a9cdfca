import type { BuiltInCategoryId } from '@/constants/categories';
import { saveCategory } from '@/db/categories';
import type { Writer } from '@/db/database';
import { editPortion, movePortion, openPortion } from '@/db/stock/packs';
import { finishItem, throwOut } from '@/db/stock/quantities';
import { saveItem } from '@/db/stock/save-item';
import type { Money } from '@/domain/money';
import { ONE } from '@/domain/quantity';
import { blankItem, type Item } from '@/domain/stock/item';
import { addDays } from '@/utils/days';

import { daysAgo } from './history';
import { buy, endTrip } from './trips';

/** Quantities are in whole units, and days count from today. */
interface Extras {
  min?: number;
  per?: number;
  /** How many days ago it was added, or last bought. */
  age?: number;
  packs?: [quantity: number, expiresIn: number, state?: 'frozen' | 'opened'][];
  /** The prices of its purchases, three weeks apart and the oldest first. */
  paid?: Money[];
  thrownOut?: [quantity: number, daysAgo: number];
  inUse?: [days: number, times: number];
  favourite?: boolean;
  tags?: string[];
}

type SampleItem = [
  name: string,
  quantity: number,
  unit: string,
  price: Money,
  category: BuiltInCategoryId | null,
  place: string | null,
  extras?: Extras,
];

const DAYS_APART = 21;
const BATHROOM = 'sample-bathroom';

// prettier-ignore
const STOCK: SampleItem[] = [
  ['Apples', 1.5, 'kg', 249, 'produce', 'pantry', { paid: [259, 229, 249] }],
  ['Butter', 2, 'packs', 239, 'dairy', 'fridge', { min: 1, packs: [[2, 26]] }],
  ['Cheddar', 350, 'g', 399, 'dairy', 'fridge', { per: 400, packs: [[350, 19, 'opened']] }],
  ['Chicken thighs', 800, 'g', 649, 'meat_fish', 'fridge', { per: 800, packs: [[400, 2], [400, 269, 'frozen']] }],
  ['Chopped tomatoes', 6, 'cans', 79, 'staples', 'pantry', { min: 2, packs: [[2, 210], [4, 480]] }],
  ['Coffee', 1, 'bag', 799, 'drinks', 'pantry', { age: 120, min: 1, favourite: true, tags: ['breakfast'] }],
  ['Dishwasher tablets', 34, 'pcs', 899, 'cleaning', null, { min: 10, per: 60 }],
  ['Eggs', 8, 'pcs', 329, 'dairy', 'fridge', { age: 5, min: 4, per: 12, packs: [[8, 16]], tags: ['breakfast'] }],
  ['Espresso machine', 1, '', 24900, null, null, { inUse: [412, 655], favourite: true }],
  ['Fish fingers', 2, 'boxes', 349, 'frozen', 'freezer', { packs: [[2, 190]], tags: ['kids'] }],
  ['Flour', 750, 'g', 129, 'staples', 'pantry', { min: 500, per: 1000, tags: ['baking'] }],
  ['Lettuce', 1, '', 99, 'produce', 'fridge', { age: 16, paid: [99] }],
  ['Milk', 3, 'L', 119, 'dairy', 'fridge', { age: 5, min: 2, packs: [[1, -1], [2, 7]], favourite: true, tags: ['breakfast'] }],
  ['Olive oil', 1, 'bottle', 1149, 'staples', 'pantry', { paid: [849, 799, 869, 849, 1149] }],
  ['Pasta', 4, 'packs', 109, 'staples', 'pantry', { min: 2, tags: ['kids'] }],
  ['Peas', 900, 'g', 199, 'frozen', 'freezer', { per: 1000 }],
  ['Rice', 1, 'kg', 219, 'staples', 'pantry', { min: 3, paid: [189, 199, 199, 219] }],
  ['Salmon', 0, 'g', 699, 'meat_fish', 'fridge', { per: 300, thrownOut: [200, 2] }],
  ['Shampoo', 2, 'bottles', 329, 'toiletries', BATHROOM, { min: 1 }],
  ['Spinach', 1, 'bag', 179, 'produce', 'fridge', { packs: [[1, 1]], thrownOut: [1, 0] }],
  ['Strawberries', 400, 'g', 299, 'produce', 'fridge', { per: 400, age: 16, paid: [299] }],
  ['Toilet paper', 4, 'rolls', 549, 'toiletries', BATHROOM, { min: 6, per: 12 }],
  ['Toothpaste', 1, 'tube', 195, 'toiletries', BATHROOM, { min: 1 }],
  ['Yoghurt', 4, 'pots', 65, 'dairy', 'fridge', { packs: [[4, 5]], thrownOut: [2, 4], tags: ['kids'] }],
];

/** Buys it at each price in turn, and uses up all but the last. */
async function addPurchases(writer: Writer, item: Item, paid: Money[], age: number): Promise<void> {
  const { name, quantity, unit, priceQuantity } = item;
  for (const [index, price] of paid.entries()) {
    const days = age - DAYS_APART * index;
    if (index > 0) await finishItem(daysAgo(writer, days + 3), item);
    await buy(daysAgo(writer, days), [{ name, quantity, unit, price, priceQuantity }]);
    await endTrip(daysAgo(writer, days));
  }
}

async function addDates(writer: Writer, { id, quantity }: Item, packs: Extras['packs'] = []): Promise<void> {
  const then = daysAgo(writer, 2);
  let undated = quantity;
  for (const [part, days, state] of packs) {
    const pack = { quantity: part * ONE, expiryDate: addDays(writer.today, days) };
    const rest = { quantity: undated, expiryDate: null };
    if (state === 'frozen') await movePortion(then, id, rest, { ...pack, placeId: 'freezer' });
    else if (state === 'opened') await openPortion(then, id, rest, { ...pack, days: days + 2 });
    else await editPortion(then, id, rest, pack);
    undated -= pack.quantity;
  }
}

async function addItem(writer: Writer, sample: SampleItem): Promise<void> {
  const [name, quantity, unit, price, categoryId, placeId, extras = {}] = sample;
  const {
    min,
    per = 1,
    paid,
    inUse,
    favourite = false,
    tags = [],
    thrownOut: [lost, lostOn] = [0, 0],
  } = extras;
  const lastAdded = extras.age ?? inUse?.[0] ?? 9;
  const age = lastAdded + (paid ? DAYS_APART * (paid.length - 1) : 0);
  const item: Item = {
    ...blankItem(writer.newId(), { name, unit }),
    ...{ price, categoryId, placeId, favourite, tags },
    quantity: quantity * ONE,
    minStock: min ? min * ONE : null,
    priceQuantity: per * ONE,
    purchaseDate: inUse ? addDays(writer.today, -inUse[0]) : null,
    usageCount: inUse?.[1] ?? 0,
  };
  await saveItem(daysAgo(writer, age), { ...item, quantity: paid ? 0 : (quantity + lost) * ONE });
  if (paid) await addPurchases(writer, item, paid, age);
  if (lost > 0) await throwOut(daysAgo(writer, lostOn), item.id, lost * ONE, writer.newId());
  await addDates(writer, item, extras.packs);
}

export async function addSampleStock(writer: Writer): Promise<void> {
  await saveCategory(writer, { id: BATHROOM, scope: 'place', name: 'Bathroom', icon: 'bathtub' });
  for (const sample of STOCK) await addItem(writer, sample);
}
