import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/chip';
import { TextField } from '@/components/ui/form/fields';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { SPACE } from '@/constants/theme';
import { foldKey } from '@/utils/text';

/** Any unit can be typed, and the language's common ones are one tap. */
export function UnitField<Typed extends FieldValues>(
  props: Omit<FieldProps<Typed, string>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const field = { ...props, label: t('fields.unit') };
  const [{ value, onChange }] = useField<Typed, string>(field);
  const units = t('stock.units.common').split(',');
  const chosen = units.find((unit) => foldKey(unit) === foldKey(value)) ?? '';
  return (
    <View>
      <TextField {...field} placeholder={t('fields.optional')} autoCapitalize="none" />
      <View style={styles.offers}>
        <ChoiceChips
          scrolls
          label={t('stock.units.title')}
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={chosen}
          onChange={(unit) => onChange(unit === chosen ? '' : unit)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ offers: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs } });
