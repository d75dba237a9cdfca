import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuantitySheet } from '@/components/stock/quantity-sheet';
import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { useField } from '@/components/ui/form/use-field';
import { InputBox } from '@/components/ui/input-box';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { costOf } from '@/domain/price';
import { ONE } from '@/domain/quantity';
import type { TripLine } from '@/domain/shopping/trip';
import { priceSoFar, type TypedTrip } from '@/domain/shopping/trip-form';
import { isWellAbove } from '@/domain/stock/prices';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { usePriceWords } from '@/hooks/use-price-words';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { ExpiryChips } from './expiry-chips';

interface Props {
  form: Form<TypedTrip>;
  index: number;
  line: TripLine;
}

/** One bought line: whether it belongs to this trip, what it cost and until when it keeps. */
export function TripRow({ form, index, line }: Props): ReactElement {
  const { name, unit, quantity, usualPrice } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const priceWords = usePriceWords();
  const typed = useWatch({ control: form.control, name: `lines.${index}` });
  const [{ label, value, error, onChange }, focusTarget] = useField<TypedTrip, string>({
    form,
    name: `lines.${index}.price`,
    label: t('shopping.trip.priceOf', { name }),
  });
  const priced = priceSoFar(typed, useFieldRules());
  const cost = priced.price !== null && format.money(costOf([{ ...priced, quantity }]));
  const forQuantity = typed.priceQuantity === ONE ? unit : format.quantity(typed.priceQuantity, unit);
  const per = forQuantity ? t('shopping.trip.per', { quantity: forQuantity }) : t('shopping.trip.each');

  const askPriceQuantity = (): void =>
    openSheet(
      <QuantitySheet
        title={t('stock.fields.priceQuantity')}
        unit={unit}
        quantity={typed.priceQuantity}
        offers={[...new Set([ONE, quantity])].map((offer) => ({
          value: offer,
          label: format.quantity(offer, unit),
        }))}
        onSave={async (chosen) => form.set(`lines.${index}.priceQuantity`, chosen)}
      />,
    );

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Checkbox
        label={name}
        checked={typed.included}
        onChange={(included) => form.set(`lines.${index}.included`, included)}
      />
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="row" tone={typed.included ? 'text' : 'secondary'}>
              {name}
            </Text>
            <Caption tabular>
              {[format.quantity(quantity, unit), typed.included ? cost : t('shopping.trip.leftOut')]
                .filter(Boolean)
                .join(' · ')}
            </Caption>
          </View>
          {(typed.included || !!error) && (
            <View style={styles.price}>
              <InputBox
                selectTextOnFocus
                inputMode="decimal"
                ref={focusTarget}
                label={label}
                placeholder={t('fields.price')}
                value={value}
                onChangeText={onChange}
                trailing={
                  <Touchable label={null} onPress={askPriceQuantity} style={styles.per}>
                    <Caption tone="accentText" align="right">
                      {per}
                    </Caption>
                  </Touchable>
                }
              />
            </View>
          )}
        </View>
        {error ? (
          <Caption role="alert" tone="negative">
            {error}
          </Caption>
        ) : null}
        {typed.included && (
          <ExpiryChips
            line={line}
            value={typed.expiryDate}
            onChange={(day) => form.set(`lines.${index}.expiryDate`, day)}
          />
        )}
        {typed.included && usualPrice && isWellAbove(priced, usualPrice) && (
          <Badge
            tone="warning"
            icon="trending-up"
            label={t('shopping.trip.aboveUsual', { price: priceWords(usualPrice, unit) })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingRight: SPACE.md,
  },
  body: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACE.sm },
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 130, justifyContent: 'center', minHeight: SIZE.touch },
  price: { flexGrow: 1, flexBasis: 160 },
  per: { justifyContent: 'center', maxWidth: '60%', paddingRight: SPACE.md },
});
