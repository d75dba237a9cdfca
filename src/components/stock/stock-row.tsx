import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import type { Direction } from '@/components/ui/stepper';
import { SIZE, SPACE } from '@/constants/theme';
import type { Quantity } from '@/domain/quantity';
import { expiryOf, isLow, type ListedItem } from '@/domain/stock/item';
import { useExpiryState } from '@/hooks/stock/use-stock';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { QuantityStepper } from './quantity-stepper';
import { RestockSheet } from './restock-sheet';
import { StockBadges } from './stock-badges';
import { ThrowOutSheet } from './throw-out-sheet';

export interface StockRowActions {
  open(item: ListedItem): void;
  step(item: ListedItem, direction: Direction): void;
  finish(item: ListedItem): void;
  setQuantity(item: ListedItem, quantity: Quantity): Promise<unknown>;
}

interface Props {
  item: ListedItem;
  places: string[];
  actions: StockRowActions;
}

/** An item with its stepper. Its states, and what they call for, have a line of their own under it. */
export function StockRow({ item, places, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stateOf = useExpiryState();
  const { name, unit, quantity } = item;
  const expiryDate = expiryOf(item);
  const state = stateOf(expiryDate);
  const low = isLow(item);
  const listed = item.onList !== null;
  return (
    <>
      <Row
        title={name}
        caption={[
          expiryDate &&
            t(item.packs[0]?.estimated ? 'stock.untilAbout' : 'stock.until', {
              date: format.day(expiryDate),
            }),
          low && t('stock.minimum', { quantity: format.quantity(item.minStock, unit) }),
          ...places,
        ]}
        icon={<GoodPicture name={name} picture={item.picture} categoryId={item.categoryId} />}
        onPress={() => actions.open(item)}
        trailing={
          <>
            <QuantityStepper
              allowsZero
              name={name}
              unit={unit}
              quantity={quantity}
              onStep={(direction) => actions.step(item, direction)}
              onSet={(typed) => actions.setQuantity(item, typed)}
            />
            <IconButton
              icon="checkmark-done"
              tone="accentIcon"
              label={t('stock.finished.done', { name })}
              disabled={quantity === 0}
              onPress={() => actions.finish(item)}
            />
          </>
        }
      />
      {(state !== null || low || listed || item.favourite) && (
        <View style={styles.states}>
          <View style={styles.badges}>
            <StockBadges item={item} />
            {item.favourite && <Badge icon="star" label={t('stock.fields.favourite')} />}
          </View>
          {state === 'expired' && (
            <Button
              variant="plain"
              label={t('stock.throwOut')}
              onPress={() => openSheet(<ThrowOutSheet item={item} />)}
            />
          )}
          {low && !listed && (
            <Button
              variant="plain"
              label={t('stock.addToList')}
              onPress={() => openSheet(<RestockSheet item={item} />)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  states: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -SPACE.sm,
    paddingLeft: SPACE.lg + SIZE.iconSlot + SPACE.md,
    paddingRight: SPACE.sm,
  },
  // If it could shrink, a phone would squeeze it beside the buttons rather than wrap them.
  badges: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
});
