import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { likelyCategories } from '@/db/shopping/filing';
import type { Quantity } from '@/domain/quantity';
import type { Item } from '@/domain/stock/item';
import { converted, converts, ratioBetween } from '@/domain/stock/units';
import type { Form } from '@/hooks/use-form';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';

import { useGoods } from './use-goods';
import type { TypedItem } from './use-item-form';

type Follower = 'quantity' | 'minStock' | 'priceQuantity' | 'categoryId' | 'placeId';

/** Keeps a field at a value that follows from others, until the user gives it another. Undefined leaves it. */
function useFollowing(form: Form<TypedItem>, name: Follower, value: string | null | undefined): void {
  const shown = useWatch({ control: form.control, name });
  const followed = useRef(shown);
  useEffect(() => {
    if (value === undefined || value === shown || shown !== followed.current) return;
    followed.current = value;
    form.set(name, value);
  }, [form, name, value, shown]);
}

/** Files a new item as its name is typed, as a line on the list is. */
export function useFiledByName(form: Form<TypedItem>, isNew: boolean): void {
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const unit = useWatch({ control: form.control, name: 'unit' });
  const typed = isNew && name ? [{ name, unit }] : [];
  const goods = useGoods();
  useFollowing(form, 'categoryId', useRead(likelyCategories, typed)?.[0]);
  useFollowing(
    form,
    'placeId',
    typed.length > 0 ? goods?.placeId(goods.find({ name, unit })?.place) : undefined,
  );
}

/** Shows 500 g as 0.5 once the unit is kg. */
export function useQuantitiesInUnit(form: Form<TypedItem>, item: Item): void {
  const format = useFormat();
  const ratio = ratioBetween(item.unit, useWatch({ control: form.control, name: 'unit' }));
  const inUnit = (quantity: Quantity | null): string =>
    format.quantity(quantity && ratio && converts(quantity, ratio) ? converted(quantity, ratio) : quantity);
  useFollowing(form, 'quantity', inUnit(item.quantity));
  useFollowing(form, 'minStock', inUnit(item.minStock));
  useFollowing(form, 'priceQuantity', inUnit(item.priceQuantity));
}
