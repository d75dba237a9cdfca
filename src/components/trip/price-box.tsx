import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QuantitySheet } from '@/components/stock/quantity-sheet';
import { InputBox } from '@/components/ui/input-box';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { singularUnit } from '@/domain/paste/singular-unit';
import { ONE, type Quantity } from '@/domain/quantity';
import type { Goods } from '@/domain/stock/item';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

const CHARACTER_WIDTH = 11;
const USUAL_CHARACTERS = 14;

interface Props {
  line: Goods;
  price: string;
  priceQuantity: Quantity;
  onChangePrice(typed: string): void;
  onChangeQuantity(quantity: Quantity): void;
  /** Moves on to the following price. The last one has none. */
  onNext: (() => void) | undefined;
  ref: Ref<{ focus(): void }>;
}

/** A price, with the quantity that it is for beside it. A tap on that changes it, unless just one was bought. */
export function PriceBox({
  line,
  price,
  priceQuantity,
  onChangePrice,
  onChangeQuantity,
  onNext,
  ref,
}: Props): ReactElement {
  const { name, unit, quantity } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const forQuantity = priceQuantity === ONE ? singularUnit(unit) : format.quantity(priceQuantity, unit);
  const per = forQuantity ? t('trip.per', { quantity: forQuantity }) : t('trip.each');
  // A field has no width of its own, so a long price asks for its room.
  const flexBasis = Math.max(USUAL_CHARACTERS, price.length + per.length) * CHARACTER_WIDTH * fontScale;

  const askQuantity = (): void =>
    openSheet(
      <QuantitySheet
        title={t('stock.fields.priceQuantity')}
        unit={unit}
        quantity={priceQuantity}
        offers={[...new Set([ONE, quantity])].map((value) => ({
          value,
          label: format.quantity(value, unit),
        }))}
        onSave={async (chosen) => onChangeQuantity(chosen)}
      />,
    );

  return (
    <View style={[styles.box, { flexBasis }]}>
      <InputBox
        selectTextOnFocus
        inputMode="decimal"
        ref={ref}
        label={t('trip.priceOf', { name })}
        placeholder={t('fields.price')}
        value={price}
        onChangeText={onChangePrice}
        keepsFocus={!!onNext}
        enterKeyHint={onNext ? 'next' : 'done'}
        onSubmitEditing={onNext}
        trailing={
          quantity === ONE && priceQuantity === ONE ? (
            <View style={styles.per}>
              <Caption align="right">{per}</Caption>
            </View>
          ) : (
            <Touchable label={null} onPress={askQuantity} style={styles.per}>
              <Caption tone="accentText" align="right">
                {per}
              </Caption>
            </Touchable>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, marginBottom: SPACE.xxs },
  per: { justifyContent: 'center', maxWidth: '62%', paddingRight: SPACE.md },
});
