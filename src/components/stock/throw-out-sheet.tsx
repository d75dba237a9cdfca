import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { stepFor } from '@/domain/quantity';
import { expiredQuantity } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { useThrowOut } from '@/hooks/stock/use-stock-quantities';
import { useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { QuantitySheet } from './quantity-sheet';

/** Asks how much goes in the bin. It offers what has expired, or else all of it. */
export function ThrowOutSheet({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const throwOut = useThrowOut();
  const changeId = useRecordId(undefined);
  const likeliest = expiredQuantity(item, today) || item.quantity;
  const amounts = new Set([Math.min(stepFor(item.unit), likeliest), likeliest, item.quantity]);
  return (
    <QuantitySheet
      title={item.name}
      unit={item.unit}
      quantity={likeliest}
      offers={[...amounts].map((value) => ({ value, label: format.quantity(value, item.unit) }))}
      hint={item.packs.length > 1 ? t('stock.packs.earliestFirst') : undefined}
      saveLabel={t('stock.throwOut')}
      onSave={(amount) => throwOut.attempt(item.id, amount, changeId)}
    />
  );
}
