import type { Day } from '@/utils/days';

import type { Priced } from '../price';
import type { Quantity } from '../quantity';

export const STOCK_FILTERS = ['all', 'low', 'expiring', 'expired', 'favourites'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export const CHANGE_REASONS = ['bought', 'used', 'thrown_out', 'corrected'] as const;
export type ChangeReason = (typeof CHANGE_REASONS)[number];

export interface Item extends Priced {
  id: string;
  name: string;
  unit: string;
  quantity: Quantity;
  categoryId: string | null;
  placeId: string | null;
  minStock: Quantity | null;
  purchaseDate: Day | null;
  usageCount: number;
  favourite: boolean;
  tags: string[];
}

/** A dated part of an item's quantity. The rest of the quantity is undated. */
export interface Pack {
  quantity: Quantity;
  expiryDate: Day;
}
