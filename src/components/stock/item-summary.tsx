import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoodPicture } from '@/components/pictures/good-picture';
import { TagList } from '@/components/tags/tag-list';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { isLow, type ListedItem, placesOf } from '@/domain/stock/item';
import { useFinishItem, useSetItemQuantity, useStepItem } from '@/hooks/stock/use-stock-quantities';
import { useCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { QuantityStepper } from './quantity-stepper';
import { RestockSheet } from './restock-sheet';
import { StockBadges } from './stock-badges';
import { ThrowOutSheet } from './throw-out-sheet';

/** The top of an item's screen: what it is, how much there is, and what to do about it. */
export function ItemSummary({ item }: { item: ListedItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const category = useCategories('item')?.find(({ id }) => id === item.categoryId);
  const places = useCategories('place')?.filter(({ id }) => placesOf(item).includes(id)) ?? [];
  const finish = useFinishItem();
  const step = useStepItem();
  const setQuantity = useSetItemQuantity();
  const { id, name, unit, quantity, minStock } = item;
  return (
    <Card padded>
      <Inline nowrap gap="md">
        <GoodPicture name={name} picture={item.picture} categoryId={item.categoryId} size={52} />
        <Stack fill gap="xxs">
          <Text role="heading" aria-level={2} variant="tile">
            {name}
          </Text>
          <Caption>{[category, ...places].map((one) => categoryName(t, one)).join(' · ')}</Caption>
        </Stack>
      </Inline>
      <TagList tags={item.tags} />
      <Divider />
      <QuantityStepper
        large
        allowsZero
        name={name}
        unit={unit}
        quantity={quantity}
        onStep={(direction) => step.run(id, direction)}
        onSet={(typed) => setQuantity.attempt(id, typed)}
      />
      <Inline gap="xs">
        <Badge
          label={
            minStock === null
              ? t('stock.noMinimum')
              : t('stock.minimum', { quantity: format.quantity(minStock, unit) })
          }
        />
        <StockBadges item={item} />
      </Inline>
      <Inline>
        <Button
          grow
          variant="secondary"
          icon="checkmark-done"
          label={t('stock.finished.button')}
          disabled={quantity === 0}
          onPress={() => finish.run(item)}
        />
        <Button
          grow
          variant="secondary"
          icon="trash-bin-outline"
          label={t('stock.throwOut')}
          disabled={quantity === 0}
          onPress={() => openSheet(<ThrowOutSheet item={item} />)}
        />
        <Button
          grow
          variant={isLow(item) && item.onList === null ? 'primary' : 'secondary'}
          icon="cart-outline"
          label={t('stock.addToList')}
          onPress={() => openSheet(<RestockSheet item={item} />)}
        />
      </Inline>
    </Card>
  );
}
