import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import type { ListFilter, ShopCount } from '@/domain/shopping/line';
import { useFormat } from '@/hooks/use-settings';

interface Props {
  shops: readonly ShopCount[];
  value: ListFilter['shop'];
  onChange(shop: ListFilter['shop']): void;
}

/** Narrows the list to one shop. It is not there until a line has one. */
export function ShopChips({ shops, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!shops.some(({ shop }) => shop)) return null;
  return (
    <ChoiceChips
      scrolls
      label={t('shopping.shops.field')}
      options={[
        { value: undefined, label: t('shopping.shops.all') },
        ...shops.map(({ shop, open }) => ({
          value: shop,
          label: `${shop ?? t('shopping.shops.none')} ${format.number(open)}`,
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
