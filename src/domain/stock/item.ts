import { type Day, daysBetween } from '@/utils/days';
import { foldKey } from '@/utils/text';

import type { Priced } from '../price';
import type { Quantity } from '../quantity';
import { type Holding, type Portion, portionsOf } from './holding';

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
  /** A serial number, or a filter's size. */
  note: string | null;
  warrantyUntil: Day | null;
  photos: string[];
}

export interface StockItem extends Item, Holding {
  /** The days that it keeps once opened, as last given. */
  keepsOpened: number | null;
  /** When the user last said that it is still there. */
  checkedOn: Day | null;
  /** The user wants no guess at its category or place. */
  leftUnfiled: boolean;
}

/** An item as the Stock screens show it. */
export interface ListedItem extends StockItem {
  /** How much of it is open on the shopping list. */
  onList: Quantity | null;
  lastBought: Quantity | null;
}

/** Where an item would be filed. */
export type Filing = Pick<Item, 'id' | 'name' | 'categoryId' | 'placeId'>;

/** One row of an item's history. */
export interface StockChange extends Priced {
  id: string;
  day: Day;
  /** Negative when stock went down. */
  amount: Quantity;
  reason: ChangeReason;
  shop: string | null;
}

/** What narrows the Stock list besides its filter chip. An absent id is any, and null is none. */
export interface StockSearch {
  text: string;
  categoryId?: string | null;
  placeId?: string | null;
  /** Whether it is at zero with no minimum. Absent is either. */
  finished?: boolean;
}

export function reasonsFor({ amount }: StockChange): ChangeReason[] {
  if (amount === 0) return ['corrected'];
  return amount > 0 ? ['bought', 'corrected'] : ['used', 'thrown_out', 'corrected'];
}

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
  note: null,
  warrantyUntil: null,
  photos: [],
  keepsOpened: null,
  checkedOn: null,
  leftUnfiled: false,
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

export const placeOf = (item: Item, portion: Portion): string | null => portion.placeId ?? item.placeId;

/** Every place that holds some of it. With none in stock, that is its own. */
export const placesOf = (item: StockItem): (string | null)[] =>
  item.quantity === 0 ? [item.placeId] : [...new Set(portionsOf(item).map((one) => placeOf(item, one)))];

export type ExpiryState = 'expired' | 'expiring' | null;

export function expiryState(expiryDate: Day | null, day: Day, windowDays: number): ExpiryState {
  if (expiryDate === null) return null;
  if (expiryDate < day) return 'expired';
  return daysBetween(day, expiryDate) <= windowDays ? 'expiring' : null;
}

/** Null with no purchase date, or one that is still to come. */
export const daysInUse = ({ purchaseDate }: Pick<Item, 'purchaseDate'>, today: Day): number | null =>
  purchaseDate === null || purchaseDate > today ? null : daysBetween(purchaseDate, today);
