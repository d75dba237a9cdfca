import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimeSheet } from '@/components/ui/calendar/time-sheet';
import { FormRow } from '@/components/ui/form/form-row';
import { PickerRow } from '@/components/ui/form/rows';
import { useField } from '@/components/ui/form/use-field';
import { Input } from '@/components/ui/input';
import { SPACE } from '@/constants/theme';
import type { TypedDate } from '@/domain/records/date-fields';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import type { Time } from '@/utils/local-time';

export function TimeField({ form }: { form: Form<TypedDate> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ value, onChange, ...row }] = useField<TypedDate, Time | null>({
    form,
    name: 'time',
    label: t('dates.time'),
  });
  return (
    <PickerRow
      {...row}
      shown={value && format.time(value)}
      onPress={() => openSheet(<TimeSheet title={row.label} first={value ?? '12:00'} onSave={onChange} />)}
      onClear={() => onChange(null)}
    />
  );
}

export function NoteField({ form }: { form: Form<TypedDate> }): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, ...row }, focusTarget] = useField<TypedDate, string>({
    form,
    name: 'note',
    label: t('fields.note'),
  });
  return (
    <FormRow stacked {...row}>
      <Input
        multiline
        ref={focusTarget}
        label={row.label}
        placeholder={t('fields.optional')}
        value={value}
        onChangeText={onChange}
        style={styles.note}
      />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, maxHeight: 240, paddingVertical: SPACE.sm, textAlignVertical: 'top' },
});
