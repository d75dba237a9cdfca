import { CommonActions } from '@react-navigation/native';
import { z } from 'zod';

import { RuleError } from '@/domain/rule-error';
import type { ItemDraft } from '@/domain/stock/draft';
import { expiryOf, type ListedItem, MOST_USES } from '@/domain/stock/item';
import { pricedFor } from '@/domain/stock/prices';
import { ratioBetween } from '@/domain/stock/units';
import { type Form, useForm } from '@/hooks/use-form';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { i18n } from '@/i18n/i18n';
import { ask } from '@/store/dialog.store';

import { useMergeItem, useSaveItem } from './use-stock';

type TypedField = 'shop' | 'note' | 'quantity' | 'minStock' | 'price' | 'priceQuantity' | 'usageCount';
export type TypedItem = Omit<Required<ItemDraft>, 'id' | TypedField> & Record<TypedField, string>;

/** An item's form. Saving under another item's name and unit offers to merge the two. */
export function useItemForm(item: ListedItem, isNew: boolean): Form<TypedItem> {
  const navigator = useNavigator();
  const format = useFormat();
  const save = useSaveItem();
  const merge = useMergeItem();

  const confirmUnit = async (unit: string): Promise<void> => {
    if (isNew || ratioBetween(item.unit, unit)) return;
    const example = item.onList ?? item.lastBought ?? item.quantity;
    const agreed = await ask({
      title: i18n.t('stock.unitChange.title'),
      message: i18n.t('stock.unitChange.message', {
        before: format.quantity(example, item.unit),
        after: format.quantity(example, unit),
      }),
      confirmLabel: i18n.t('stock.unitChange.confirm'),
    });
    if (!agreed) throw new RuleError('stock.unitChange.declined', { field: 'unit' });
  };

  const saveOrMerge = async (draft: ItemDraft): Promise<void> => {
    await confirmUnit(draft.unit);
    const namesake = await save.attempt(draft);
    if (!namesake) return;
    const agreed = await ask({
      title: i18n.t('stock.merge.title', { name: namesake.name }),
      message: i18n.t('stock.merge.message', {
        name: namesake.name,
        total: format.quantity(namesake.quantity + draft.quantity, namesake.unit),
      }),
      confirmLabel: i18n.t('stock.merge.confirm'),
    });
    if (!agreed) throw new RuleError('stock.errors.nameTaken', { field: 'name' });
    await merge.attempt({ ...draft, name: namesake.name, unit: namesake.unit }, isNew);
    // The screen under this one showed the item that is now part of the other.
    const under = navigator.getState().routes.at(-2);
    if (under?.name === 'Item') {
      navigator.dispatch({ ...CommonActions.setParams({ id: namesake.id }), source: under.key });
    }
  };

  return useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        unit: rules.unit,
        quantity: rules.quantity,
        expiryDate: rules.optionalDay,
        minStock: rules.optionalQuantity,
        price: rules.optionalAmount,
        priceQuantity: rules.optionalPositiveQuantity,
        categoryId: z.string().nullable(),
        placeId: z.string().nullable(),
        shop: rules.optionalName,
        picture: z.string().nullable(),
        purchaseDate: rules.optionalDay,
        usageCount: rules.wholeNumber(0, MOST_USES),
        favourite: z.boolean(),
        tags: rules.tags,
        note: rules.memo,
        warrantyUntil: rules.optionalDay,
        photos: z.array(z.string()),
      }),
    initial: {
      ...item,
      shop: item.shop ?? '',
      note: item.note ?? '',
      quantity: format.quantity(item.quantity),
      expiryDate: expiryOf(item),
      minStock: format.quantity(item.minStock),
      price: format.typedMoney(item.price),
      priceQuantity: format.quantity(item.priceQuantity),
      usageCount: String(item.usageCount),
    },
    save: (values) =>
      saveOrMerge({
        ...values,
        ...pricedFor(values),
        id: item.id,
        expiryDate: values.expiryDate === expiryOf(item) ? undefined : values.expiryDate,
      }),
  });
}
