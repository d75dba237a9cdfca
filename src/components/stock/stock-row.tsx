import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import type { Direction } from '@/components/ui/stepper';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { roomFor } from '@/components/ui/whole-words';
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

const ROOMY = { margin: SPACE.lg, picture: SIZE.iconSlot, gap: SPACE.md, type: 'row' } as const;
const NARROW = { margin: SPACE.sm, picture: 28, gap: SPACE.sm, type: 'chipActive' } as const;

export interface StockRowActions {
  open(item: ListedItem): void;
  step(item: ListedItem, direction: Direction): void;
  finish(item: ListedItem): void;
  setQuantity(item: ListedItem, quantity: Quantity): Promise<unknown>;
}

interface Props {
  item: ListedItem;
  places: string[];
  /** Only the name fits beside the stepper, so the caption runs under both. */
  narrow: boolean;
  actions: StockRowActions;
}

/** An item with its stepper. Its states, and what they call for, have a line of their own under it. */
export function StockRow({ item, places, narrow, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stateOf = useExpiryState();
  const { name, unit, quantity } = item;
  const expiryDate = expiryOf(item);
  const state = stateOf(expiryDate);
  const low = isLow(item);
  const listed = item.onList !== null;
  const until = item.packs[0]?.estimated ? 'stock.untilAbout' : 'stock.until';
  const facts = [low && t('stock.minimum', { quantity: format.quantity(item.minStock, unit) }), ...places];
  // Beside the stepper a date fills a line, and the next word would be cut in two.
  const caption = [
    expiryDate && t(until, { date: format.day(expiryDate) }),
    facts.filter(Boolean).join(' · '),
  ]
    .filter(Boolean)
    .join(narrow ? ' · ' : '\n');

  const { margin, picture, gap, type } = narrow ? NARROW : ROOMY;
  const indent = { paddingLeft: margin + picture + gap };
  const words = Math.max(roomFor(name, type), narrow ? 0 : roomFor(caption, 'caption'));
  return (
    <>
      <View style={styles.line}>
        <Touchable
          label={null}
          onPress={() => actions.open(item)}
          style={[styles.start, { gap, paddingLeft: margin, flexBasis: indent.paddingLeft + words }]}
        >
          <GoodPicture name={name} picture={item.picture} categoryId={item.categoryId} size={picture} />
          <View style={styles.words}>
            <Text variant={type}>{name}</Text>
            {caption && !narrow ? <Caption>{caption}</Caption> : null}
          </View>
        </Touchable>
        <View style={[styles.controls, !narrow && styles.roomyControls]}>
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
            tone="secondary"
            label={t('stock.finished.done', { name })}
            disabled={quantity === 0}
            onPress={() => actions.finish(item)}
          />
        </View>
      </View>
      {caption && narrow ? <Caption style={[styles.caption, indent]}>{caption}</Caption> : null}
      {(state !== null || low || listed || item.favourite) && (
        <View style={[styles.line, styles.states, indent]}>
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
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  start: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  words: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginVertical: SPACE.xs },
  roomyControls: { marginRight: SPACE.xs },
  caption: { marginTop: -SPACE.xs, paddingRight: SPACE.sm, paddingBottom: SPACE.sm },
  states: { marginTop: -SPACE.sm, paddingRight: SPACE.sm },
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
