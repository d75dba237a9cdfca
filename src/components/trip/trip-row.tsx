import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/form/field-error';
import { useField } from '@/components/ui/form/use-field';
import { Caption, Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/theme';
import { costOf } from '@/domain/price';
import type { TripLine } from '@/domain/shopping/trip';
import { priceSoFar, type TypedTrip } from '@/domain/shopping/trip-form';
import { isWellAbove } from '@/domain/stock/prices';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

import { ExpiryChips } from './expiry-chips';
import { PriceBox } from './price-box';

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
  const path = `lines.${index}` as const;
  const typed = useWatch({ control: form.control, name: path });
  const [price, focusTarget] = useField<TypedTrip, string>({ form, name: `${path}.price`, label: name });
  const next = useWatch({
    control: form.control,
    name: 'lines',
    compute: (lines) => lines.findIndex(({ included }, other) => included && other > index),
  });
  const priced = priceSoFar(typed, useFieldRules());
  const cost = priced.price !== null && format.money(costOf([{ ...priced, quantity }]));
  // A first price is often copied from the receipt, which shows the whole line's.
  const mayBeForAll = line.price === null && priced.price !== null && typed.priceQuantity !== quantity;
  const caption = [format.quantity(quantity, unit), typed.included ? cost : t('trip.leftOut')];

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Checkbox
        label={name}
        checked={typed.included}
        onChange={(included) => form.set(`${path}.included`, included)}
      />
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="row" tone={typed.included ? 'text' : 'secondary'}>
              {name}
            </Text>
            <Caption>{caption.filter(Boolean).join(' · ')}</Caption>
          </View>
          {(typed.included || !!price.error) && (
            <PriceBox
              ref={focusTarget}
              line={line}
              price={price.value}
              priceQuantity={typed.priceQuantity}
              onChangePrice={price.onChange}
              onChangeQuantity={(chosen) => form.set(`${path}.priceQuantity`, chosen)}
              onNext={next < 0 ? undefined : () => form.focus(`lines.${next}.price`)}
            />
          )}
        </View>
        <FieldError message={price.error} />
        {typed.included && (
          <ChipRow>
            <ExpiryChips
              line={line}
              value={typed.expiryDate}
              onChange={(day) => form.set(`${path}.expiryDate`, day)}
            />
            {mayBeForAll && (
              <Chip
                label={t('trip.forAll', { quantity: format.quantity(quantity, unit) })}
                onPress={() => form.set(`${path}.priceQuantity`, quantity)}
              />
            )}
          </ChipRow>
        )}
        {typed.included && usualPrice && isWellAbove(priced, usualPrice) && (
          <Badge
            tone="warning"
            icon="trending-up"
            label={t('trip.aboveUsual', { price: priceWords(usualPrice, unit) })}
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
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  words: { flexGrow: 100, flexShrink: 1, minWidth: 110, justifyContent: 'center', minHeight: SIZE.touch },
});
