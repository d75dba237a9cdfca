import { type Day, daysBetween } from '@/utils/days';
import { foldKey } from '@/utils/text';

import type { Priced } from '../price';
import type { Quantity } from '../quantity';
import type { Holding } from './holding';

export const STOCK_FILTERS = ['all', 'low', 'expiring', 'expired', 'favourites'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export const CHANGE_REASONS = ['bought', 'used', 'thrown_out', 'corrected'] as const;
export type ChangeReason = (typeof CHANGE_REASONS)[number];

export const MOST_USES = 1_000_000;

/** What makes an item itself: "Milk L" and "Milk bottle" are two. */
export interface Named {
  name: string;
  unit: string;
}

export interface Goods extends Named {
  quantity: Quantity;
}

export interface Item extends Goods, Priced {
  id: string;
  categoryId: string | null;
  placeId: string | null;
  shop: string | null;
  /** The picture that the user chose, if any. */
  picture: string | null;
  minStock: Quantity | null;
  purchaseDate: Day | null;
  usageCount: number;
  favourite: boolean;
  tags: string[];
}

export type StockItem = Item & Holding;

/** An item as the Stock screens show it. */
export interface ListedItem extends StockItem {
  /** How much of it is open on the shopping list. */
  onList: Quantity | null;
}

/** One row of an item's history. */
export interface StockChange extends Priced {
  id: string;
  day: Day;
  /** Negative when stock went down. */
  amount: Quantity;
  reason: ChangeReason;
}

/** What narrows the Stock list besides its filter chip. An absent id is any, and null is none. */
export interface StockSearch {
  text: string;
  categoryId?: string | null;
  placeId?: string | null;
}

export const reasonsFor = ({ amount }: StockChange): ChangeReason[] =>
  amount > 0 ? ['bought', 'corrected'] : ['used', 'thrown_out', 'corrected'];

export const blankItem = (id: string, { name, unit }: Named): StockItem => ({
  id,
  name,
  unit,
  quantity: 0,
  packs: [],
  categoryId: null,
  placeId: null,
  shop: null,
  picture: null,
  minStock: null,
  purchaseDate: null,
  price: null,
  priceQuantity: null,
  usageCount: 0,
  favourite: false,
  tags: [],
});

export const keyColumnsOf = ({ name, unit }: Named): { nameKey: string; unitKey: string } => ({
  nameKey: foldKey(name),
  unitKey: foldKey(unit),
});

/** Equal for two spellings of the same item. */
export const itemKey = ({ name, unit }: Named): string => `${foldKey(name)}\n${foldKey(unit)}`;

export const isLow = ({ quantity, minStock }: Pick<Item, 'quantity' | 'minStock'>): boolean =>
  minStock !== null && quantity <= minStock;

/** An item's expiry date is its earliest pack's. */
export const expiryOf = ({ packs }: Holding): Day | null => packs[0]?.expiryDate ?? null;

export type ExpiryState = 'expired' | 'expiring' | null;

export function expiryState(expiryDate: Day | null, day: Day, windowDays: number): ExpiryState {
  if (expiryDate === null) return null;
  if (expiryDate < day) return 'expired';
  return daysBetween(day, expiryDate) <= windowDays ? 'expiring' : null;
}

/** Null with no purchase date, or one that is still to come. */
export const daysInUse = ({ purchaseDate }: Pick<Item, 'purchaseDate'>, today: Day): number | null =>
  purchaseDate === null || purchaseDate > today ? null : daysBetween(purchaseDate, today);
