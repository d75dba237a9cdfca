import { useTranslation } from 'react-i18next';

import { singularUnit } from '@/domain/paste/singular-unit';
import type { Priced } from '@/domain/price';
import { ONE } from '@/domain/quantity';
import { useFormat } from '@/hooks/use-settings';

/** "€1.29 per 500 g", "€1.19 per L" or "€0.40 each". Null with no price. */
export function usePriceWords(): (priced: Priced, unit: string) => string | null {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ price, priceQuantity }, unit) => {
    if (price === null) return null;
    const values = {
      price: format.money(price),
      unit: singularUnit(unit),
      quantity: format.quantity(priceQuantity, unit),
    };
    if (priceQuantity !== ONE) return t('stock.price.perQuantity', values);
    return unit === '' ? t('stock.price.each', values) : t('stock.price.perUnit', values);
  };
}
