import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryField } from '@/components/categories/category-field';
import { TripSharing } from '@/components/people/trip-sharing';
import { PhotosField } from '@/components/photos/photos-field';
import { ChoiceChips } from '@/components/ui/chip';
import { AmountField, DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { MoreFields } from '@/components/ui/form/more-fields';
import { SPACE } from '@/constants/theme';
import type { TripLine } from '@/domain/shopping/trip';
import type { TypedTrip } from '@/domain/shopping/trip-form';
import type { Form } from '@/hooks/use-form';
import { useSettings } from '@/hooks/use-settings';

import { LineTotals, UsualDates } from './trip-options';
import { TripTotal } from './trip-total';

const MOST_SHOPS = 6;

interface Props {
  form: Form<TypedTrip>;
  lines: TripLine[];
  shops: string[];
}

/** All that most trips need: the total, the day, the shop and the category. */
export function TripDetails({ form, lines, shops }: Props): ReactElement {
  const { t } = useTranslation();
  const [shop, recordsExpense, note, photos] = useWatch({
    control: form.control,
    name: ['shop', 'recordsExpense', 'note', 'photos'],
  });
  // A switch that was left on stays in sight, and does not move when it is pressed.
  const [{ usualDates, lineTotals }] = useState(useSettings());
  return (
    <>
      <FormGroup>
        <TripTotal form={form} lines={lines} />
        <AmountField optional form={form} name="receipt" label={t('trip.receipt')} />
        <DayField form={form} name="date" label={t('fields.date')} />
        <View>
          <TextField form={form} name="shop" label={t('trip.shop')} placeholder={t('fields.optional')} />
          {shops.length > 0 && (
            <View style={styles.shops}>
              <ChoiceChips
                scrolls
                label={t('trip.usualShops')}
                options={shops.slice(0, MOST_SHOPS).map((value) => ({ value, label: value }))}
                value={shop}
                onChange={(chosen) => form.set('shop', chosen === shop ? '' : chosen)}
              />
            </View>
          )}
        </View>
        {recordsExpense && <CategoryField form={form} name="categoryId" scope="expense" />}
        {usualDates && <UsualDates />}
        {lineTotals && <LineTotals />}
      </FormGroup>
      {recordsExpense && <TripSharing form={form} lines={lines} />}
      <MoreFields form={form} names={['note']} open={!recordsExpense || note !== '' || photos.length > 0}>
        {!usualDates && <UsualDates />}
        {!lineTotals && <LineTotals />}
        <SwitchField form={form} name="recordsExpense" label={t('trip.recordExpense')} />
        {recordsExpense && (
          <TextField form={form} name="note" label={t('fields.note')} placeholder={t('fields.optional')} />
        )}
        {recordsExpense && <PhotosField form={form} name="photos" label={t('photos.receipt')} />}
      </MoreFields>
    </>
  );
}

const styles = StyleSheet.create({
  shops: { marginTop: -SPACE.xs, paddingLeft: SPACE.lg, paddingBottom: SPACE.xs },
});
