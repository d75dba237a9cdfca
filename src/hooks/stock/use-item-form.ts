import { z } from 'zod';

import { RuleError } from '@/domain/rule-error';
import type { ItemDraft } from '@/domain/stock/draft';
import { expiryOf, MOST_USES, type StockItem } from '@/domain/stock/item';
import { pricedFor } from '@/domain/stock/prices';
import { type Form, useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { i18n } from '@/i18n/i18n';
import { ask } from '@/store/dialog.store';

import { useMergeItem, useSaveItem } from './use-stock';

type NumberField = 'quantity' | 'minStock' | 'price' | 'priceQuantity' | 'usageCount';
type TypedItem = Omit<Required<ItemDraft>, 'id' | NumberField> & Record<NumberField, string>;

/** An item's form. Saving under another item's name and unit offers to merge the two. */
export function useItemForm(item: StockItem): Form<TypedItem> {
  const format = useFormat();
  const save = useSaveItem();
  const merge = useMergeItem();

  const saveOrMerge = async (draft: ItemDraft): Promise<void> => {
    const namesake = await save.attempt(draft);
    if (!namesake) return;
    const agreed = await ask({
      title: i18n.t('stock.merge.title', { name: namesake.name }),
      message: i18n.t('stock.merge.message', {
        total: format.quantity(namesake.quantity + draft.quantity, namesake.unit),
      }),
      confirmLabel: i18n.t('stock.merge.confirm'),
    });
    if (!agreed) throw new RuleError('stock.errors.nameTaken', { field: 'name' });
    await merge.attempt(draft);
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
        purchaseDate: rules.optionalDay,
        usageCount: rules.wholeNumber(0, MOST_USES),
        favourite: z.boolean(),
        tags: rules.tags,
      }),
    initial: {
      ...item,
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
