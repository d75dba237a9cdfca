import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quantity } from '@/domain/quantity';
import type { ListedItem } from '@/domain/stock/item';
import { clearingAmount, likelyAmounts, restockAmount } from '@/domain/stock/restock';
import { useAddLines } from '@/hooks/shopping/use-shopping';
import { useRecordId } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

import { QuantitySheet } from './quantity-sheet';

/** Picks how much of an item goes on the shopping list. */
export function RestockSheet({ item }: { item: ListedItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addLines = useAddLines();
  const lineId = useRecordId(undefined);
  const { name, unit, minStock, onList } = item;
  const amount = restockAmount(item);
  const labelOf = (value: Quantity): string => {
    const quantity = format.quantity(value, unit);
    if (value === item.lastBought) return t('stock.restock.asLastTime', { quantity });
    return value > amount && value === clearingAmount(item)
      ? t('stock.restock.clears', { quantity })
      : quantity;
  };
  const facts = [
    t('stock.restock.atHome', { quantity: format.quantity(item.quantity, unit) }),
    minStock !== null && t('stock.minimum', { quantity: format.quantity(minStock, unit) }),
    onList !== null && t('stock.onList', { quantity: format.quantity(onList, unit) }),
  ];
  return (
    <QuantitySheet
      title={name}
      unit={unit}
      quantity={amount}
      hint={facts.filter(Boolean).join(' · ')}
      offers={likelyAmounts(item).map((value) => ({ value, label: labelOf(value) }))}
      saveLabel={t('stock.addToList')}
      onSave={(quantity) => addLines.attempt([{ name, unit, quantity, lineId }])}
    />
  );
}
