import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/form/field-error';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { roomFor } from '@/components/ui/whole-words';
import { SIZE, SPACE } from '@/constants/theme';
import { costOf, type Priced } from '@/domain/price';
import type { LineEdit, TripLine } from '@/domain/shopping/trip';
import type { TypedTrip } from '@/domain/shopping/trip-form';
import { isOldPrice, priceOf, priceQuantityOf } from '@/domain/shopping/trip-prices';
import { isWellAbove } from '@/domain/stock/prices';
import { useUsualPrice } from '@/hooks/shopping/use-trip';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat, useSettings } from '@/hooks/use-settings';

import { ExpiryChips } from './expiry-chips';
import { PriceBox } from './price-box';

const PICTURE = 28;

/** The price fields that are mounted, by their line's id. */
export type PriceFields = Map<string, { focus(): void } | null>;

interface Props {
  form: Form<TypedTrip>;
  line: TripLine;
  priceFields: PriceFields;
  /** Moves on to the following price. The last line has none. */
  onNext: ((line: TripLine) => void) | undefined;
}

/** One bought line: whether it belongs to this trip, what it cost and until when it keeps. */
export function TripRow({ form, line, priceFields, onNext }: Props): ReactElement {
  const { id, name, unit, quantity, itemId } = line;
  const { control } = form;
  const { t } = useTranslation();
  const format = useFormat();
  const { lineTotals } = useSettings();
  const { isSubmitted } = useFormState({ control });
  const date = useWatch({ control, name: 'date' });
  const edit = useWatch({ control, name: `edits.${id}`, exact: true });
  const change = (changes: LineEdit): void => form.set(`edits.${id}`, { ...edit, ...changes });

  const included = !edit?.leftOut;
  const { problem, ...priced } = priceOf(line, edit, { rules: useFieldRules(), lineTotals });
  const priceQuantity = priceQuantityOf(line, edit, lineTotals);
  const price =
    edit?.price ?? format.typedMoney(line.price && costOf([{ ...line, quantity: priceQuantity }]));
  const cost = priced.price !== null && format.money(costOf([{ ...priced, quantity }]));
  const costWords = isOldPrice(line, edit) ? t('trip.atLastPrice', { amount: cost }) : cost;
  // A first price is often copied from the receipt, which shows the whole line's.
  const mayBeForAll = line.price === null && priced.price !== null && priceQuantity !== quantity;
  const caption = [format.quantity(quantity, unit), included ? costWords : t('trip.leftOut')];

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Checkbox label={name} checked={included} onChange={(checked) => change({ leftOut: !checked })} />
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={[styles.words, { flexBasis: PICTURE + SPACE.sm + roomFor(name, 'row') }]}>
            <GoodPicture name={name} picture={line.picture} categoryId={line.categoryId} size={PICTURE} />
            <Stack fill gap="xxs">
              <Text variant="row" tone={included ? 'text' : 'secondary'}>
                {name}
              </Text>
              <Caption>{caption.filter(Boolean).join(' · ')}</Caption>
            </Stack>
          </View>
          {included && (
            <PriceBox
              ref={(field) => void priceFields.set(id, field)}
              line={line}
              price={price}
              priceQuantity={priceQuantity}
              onChangePrice={(typed) => change({ price: typed })}
              onChangeQuantity={(chosen) => change({ price, priceQuantity: chosen })}
              onNext={onNext && (() => onNext(line))}
            />
          )}
        </View>
        <FieldError message={included && isSubmitted ? problem : undefined} />
        {included && date && (
          <ChipRow>
            <ExpiryChips
              line={line}
              boughtOn={date}
              chosen={edit?.expiryDate}
              onChange={(expiryDate) => change({ expiryDate })}
            />
            {mayBeForAll && (
              <Chip
                label={t('trip.forAll', { quantity: format.quantity(quantity, unit) })}
                onPress={() => change({ priceQuantity: quantity })}
              />
            )}
          </ChipRow>
        )}
        {included && itemId && priced.price !== null && (
          <AboveUsual {...priced} itemId={itemId} unit={unit} />
        )}
      </View>
    </View>
  );
}

function AboveUsual({
  itemId,
  unit,
  ...priced
}: Priced & { itemId: string; unit: string }): ReactElement | null {
  const { t } = useTranslation();
  const priceWords = usePriceWords();
  const usual = useUsualPrice(itemId);
  if (!usual || !isWellAbove(priced, usual)) return null;
  return (
    <Badge
      tone="warning"
      icon="trending-up"
      label={t('trip.aboveUsual', { price: priceWords(usual, unit) })}
    />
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
  words: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.touch,
  },
});
