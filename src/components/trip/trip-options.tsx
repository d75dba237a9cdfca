import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { SPACE } from '@/constants/theme';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

// Both are settings, so they stay as they were left even if the trip is not saved.

export function UsualDates(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <FormGroup>
      <SwitchRow
        label={t('trip.usualDates')}
        hint={t('trip.usualDatesHint')}
        value={settings.usualDates}
        onChange={(usualDates) => update.run({ usualDates })}
      />
    </FormGroup>
  );
}

/** Whether prices are typed as the shelf gives them, or as the receipt does. */
export function PriceBasis(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <>
      <View style={styles.basis}>
        <ChoiceChips
          label={t('stock.fields.priceQuantity')}
          options={[
            { value: false, label: t('trip.unitPrices') },
            { value: true, label: t('trip.lineTotals') },
          ]}
          value={settings.lineTotals}
          onChange={(lineTotals) => update.run({ lineTotals })}
        />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ basis: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } });
