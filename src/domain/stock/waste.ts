import { groupBy, sumOf } from '@/utils/collections';

import type { Money } from '../money';
import { costOf, type Priced } from '../price';
import { found } from '../rule-error';
import { type Goods, itemKey } from './item';

/** How much of an item was thrown out at one price. */
interface ThrownOut extends Goods, Priced {
  /** Null once the item is deleted. */
  id: string | null;
}

interface WastedItem extends Goods {
  id: string | null;
  /** Null when its price is unknown. */
  cost: Money | null;
}

export interface Waste {
  /** The costliest first, and those with no price last. */
  items: WastedItem[];
  total: Money;
  unpriced: number;
}

export function wasteOf(thrownOut: readonly ThrownOut[]): Waste {
  const items = [...groupBy(thrownOut, itemKey).values()]
    .map((parts): WastedItem => {
      const { id, name, unit } = found(parts[0]);
      const priced = parts.some(({ price }) => price !== null);
      return {
        id,
        name,
        unit,
        quantity: sumOf(parts, ({ quantity }) => quantity),
        cost: priced ? costOf(parts) : null,
      };
    })
    .sort((a, b) => (b.cost ?? -1) - (a.cost ?? -1));
  return {
    items,
    total: sumOf(items, ({ cost }) => cost ?? 0),
    unpriced: items.filter(({ cost }) => cost === null).length,
  };
}
