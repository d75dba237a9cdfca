import type { BuiltInCategoryId } from '@/constants/categories';
import type { Writer } from '@/db/database';
import { insertMany } from '@/db/insert-many';
import { categories } from '@/db/schema/categories';
import { items, packs, stockChanges } from '@/db/schema/stock';
import { searchTextFor } from '@/db/schema/traits';
import type { Money } from '@/domain/money';
import { ONE } from '@/domain/quantity';
import { type ChangeReason, keyColumnsOf } from '@/domain/stock/item';
import { addDays } from '@/utils/days';

import { daysAgo } from './history';

/** Quantities are in whole units, and days count from today. */
interface Extras {
  min?: number;
  per?: number;
  /** How many days ago it was added. */
  age?: number;
  packs?: [quantity: number, expiresIn: number, state?: 'frozen' | 'opened'][];
  /** It was bought then, and nobody has counted it since. */
  bought?: boolean;
  /** The prices of earlier purchases, three weeks apart and newest first. */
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

const BATHROOM = 'sample-bathroom';

// prettier-ignore
const STOCK: SampleItem[] = [
  ['Apples', 1.5, 'kg', 249, 'produce', 'pantry', { paid: [249, 229, 259] }],
  ['Butter', 2, 'packs', 239, 'dairy', 'fridge', { min: 1, packs: [[2, 26]] }],
  ['Cheddar', 350, 'g', 399, 'dairy', 'fridge', { per: 400, packs: [[350, 19, 'opened']] }],
  ['Chicken thighs', 800, 'g', 649, 'meat_fish', 'fridge', { per: 800, packs: [[400, 2], [400, 269, 'frozen']] }],
  ['Chopped tomatoes', 6, 'cans', 79, 'staples', 'pantry', { min: 2, packs: [[2, 210], [4, 480]] }],
  ['Coffee', 1, 'bag', 799, 'drinks', 'pantry', { age: 120, min: 1, favourite: true, tags: ['breakfast'] }],
  ['Dishwasher tablets', 34, 'pcs', 899, 'cleaning', null, { min: 10, per: 60 }],
  ['Eggs', 8, 'pcs', 329, 'dairy', 'fridge', { age: 120, min: 4, per: 12, packs: [[8, 16]], tags: ['breakfast'] }],
  ['Espresso machine', 1, '', 24900, null, null, { inUse: [412, 655], favourite: true }],
  ['Fish fingers', 2, 'boxes', 349, 'frozen', 'freezer', { packs: [[2, 190]], tags: ['kids'] }],
  ['Flour', 750, 'g', 129, 'staples', 'pantry', { min: 500, per: 1000, tags: ['baking'] }],
  ['Lettuce', 1, '', 99, 'produce', 'fridge', { age: 16, bought: true }],
  ['Milk', 3, 'L', 119, 'dairy', 'fridge', { age: 120, min: 2, packs: [[1, -1], [2, 7]], favourite: true, tags: ['breakfast'] }],
  ['Olive oil', 1, 'bottle', 1149, 'staples', 'pantry', { paid: [1149, 849, 869, 799, 849] }],
  ['Pasta', 4, 'packs', 109, 'staples', 'pantry', { min: 2, tags: ['kids'] }],
  ['Peas', 900, 'g', 199, 'frozen', 'freezer', { per: 1000 }],
  ['Rice', 1, 'kg', 219, 'staples', 'pantry', { min: 3, paid: [219, 199, 199, 189] }],
  ['Salmon', 0, 'g', 699, 'meat_fish', 'fridge', { per: 300, thrownOut: [200, 2] }],
  ['Shampoo', 2, 'bottles', 329, 'toiletries', BATHROOM, { min: 1 }],
  ['Spinach', 1, 'bag', 179, 'produce', 'fridge', { packs: [[1, 1]], thrownOut: [1, 0] }],
  ['Strawberries', 400, 'g', 299, 'produce', 'fridge', { per: 400, age: 16, bought: true }],
  ['Toilet paper', 4, 'rolls', 549, 'toiletries', BATHROOM, { min: 6, per: 12 }],
  ['Toothpaste', 1, 'tube', 195, 'toiletries', BATHROOM, { min: 1 }],
  ['Yoghurt', 4, 'pots', 65, 'dairy', 'fridge', { packs: [[4, 5]], thrownOut: [2, 4], tags: ['kids'] }],
];

type Change = typeof stockChanges.$inferInsert;

/** A history that adds up to what is there now. */
function historyOf(
  writer: Writer,
  itemId: string,
  [, quantity, , price, , , extras = {}]: SampleItem,
): Change[] {
  const { paid, thrownOut, inUse, per = 1, age = inUse?.[0] ?? 9 } = extras;
  const change = (days: number, amount: number, reason: ChangeReason, at?: Money): Change => {
    const { today, now } = daysAgo(writer, days);
    const priced = at ? { price: at, priceQuantity: per * ONE } : {};
    return {
      id: writer.newId(),
      itemId,
      day: today,
      createdAt: now,
      amount: amount * ONE,
      reason,
      ...priced,
    };
  };
  if (paid) {
    return paid.flatMap((at, index) => {
      const bought = change(21 * index + 6, quantity, 'bought', at);
      return index === 0 ? [bought] : [bought, change(21 * index - 12, -quantity, 'used')];
    });
  }
  if (extras.bought) return [change(age, quantity, 'bought', price)];
  const [lost, lostOn] = thrownOut ?? [0, 0];
  const first = { ...change(age, quantity + lost, 'corrected'), id: itemId };
  return lost > 0 ? [first, change(lostOn, -lost, 'thrown_out', price)] : [first];
}

export async function addSampleStock(writer: Writer): Promise<void> {
  const { today, now } = writer;
  const stock = STOCK.map((sample) => {
    const [name, quantity, unit, price, categoryId, placeId, extras = {}] = sample;
    const { min, per = 1, inUse, favourite, tags = [] } = extras;
    const id = writer.newId();
    return {
      item: {
        ...{ id, name, unit, price, categoryId, placeId, favourite, tags },
        ...keyColumnsOf({ name, unit }),
        quantity: quantity * ONE,
        minStock: min && min * ONE,
        priceQuantity: per * ONE,
        purchaseDate: inUse && addDays(today, -inUse[0]),
        usageCount: inUse?.[1],
        searchText: searchTextFor(items, { name, unit, tags, note: null }),
        createdAt: now,
      },
      packs: (extras.packs ?? []).map(([part, days, state]) => ({
        itemId: id,
        quantity: part * ONE,
        expiryDate: addDays(today, days),
        placeId: state === 'frozen' ? 'freezer' : null,
        openedOn: state === 'opened' ? addDays(today, -2) : null,
      })),
      history: historyOf(writer, id, sample),
    };
  });
  await writer.db
    .insert(categories)
    .values({ id: BATHROOM, scope: 'place', name: 'Bathroom', icon: 'bathtub', sortOrder: 100 });
  await insertMany(
    writer,
    items,
    stock.map((one) => one.item),
  );
  await insertMany(
    writer,
    packs,
    stock.flatMap((one) => one.packs),
  );
  await insertMany(
    writer,
    stockChanges,
    stock.flatMap((one) => one.history),
  );
}
