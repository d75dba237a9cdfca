import type { Day } from '@/utils/days';

import type { Quantity } from '../quantity';
import { combine, type Holding, type Portion, takePortions, undated } from './holding';
import type { Goods, Item } from './item';

export type Doubted = Goods & Pick<Item, 'id' | 'categoryId' | 'picture'>;

/** Some of an item's stock, of which the user is asked whether it is still there. */
export interface Doubt {
  item: Doubted;
  portions: Portion[];
  /** The quantity of which they are a part. */
  whole: Quantity;
}

export interface Answer {
  itemId: string;
  /** What is gone. Nothing confirms that it is all still there. */
  gone: Portion[];
  /** The item's quantity when the user was asked. */
  outOf: Quantity;
}

export const answerTo = ({ item, portions }: Doubt, isGone: boolean): Answer => ({
  itemId: item.id,
  gone: isGone ? portions : [],
  outOf: item.quantity,
});

export const passedEstimates = (portions: readonly Portion[], today: Day): Portion[] =>
  portions.filter(({ estimated, expiryDate }) => estimated && expiryDate !== null && expiryDate < today);

/** What is confirmed has outlived its estimated date, and so loses it. */
export function answered(holding: Holding, { gone }: Answer, today: Day): Holding {
  if (gone.length > 0) return takePortions(holding, ...gone).left;
  const { taken, left } = takePortions(holding, ...passedEstimates(holding.packs, today));
  return combine(left, undated(taken.quantity));
}
