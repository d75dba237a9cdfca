import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import type { Day } from '@/utils/days';

import { DaySheet } from '../calendar/day-sheet';
import type { DayShortcuts } from '../calendar/day-shortcuts';
import { Input, type InputProps } from '../input';
import { FormRow } from './form-row';
import { ChoiceRow, type OptionsProps, PickerRow, type SelectProps, SelectRow, SwitchRow } from './rows';
import { type FieldProps, useField } from './use-field';

type TextOptions = Pick<
  InputProps,
  'placeholder' | 'inputMode' | 'autoFocus' | 'autoCapitalize' | 'onSubmitEditing' | 'keepsFocus'
>;

/** Text, or with `inputMode="numeric"` a whole number. */
export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Typed, string> & TextOptions): ReactElement {
  const [{ value, onChange, ...row }, focusTarget] = useField<Typed, string>({ form, name, label, hint });
  return (
    <FormRow {...row}>
      <Input
        {...input}
        ref={focusTarget}
        label={label}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
    </FormRow>
  );
}

/** A sum of money. One that is optional says so while it is blank. */
export function AmountField<Typed extends FieldValues>({
  optional,
  ...field
}: FieldProps<Typed, string> & { optional?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TextField
      {...field}
      inputMode="decimal"
      placeholder={optional ? t('fields.optional') : format.typedMoney(0)}
    />
  );
}

export function SelectField<Typed extends FieldValues, Value>(
  props: FieldProps<Typed, unknown> & SelectProps<Value>,
): ReactElement {
  const [field] = useField<Typed, Value>(props);
  return <SelectRow {...field} options={props.options} footer={props.footer} />;
}

export function ChoiceField<Typed extends FieldValues, Value>(
  props: FieldProps<Typed, unknown> & OptionsProps<Value>,
): ReactElement {
  const [field] = useField<Typed, Value>(props);
  return <ChoiceRow {...field} options={props.options} />;
}

export function SwitchField<Typed extends FieldValues>(props: FieldProps<Typed, boolean>): ReactElement {
  const [field] = useField<Typed, boolean>(props);
  return <SwitchRow {...field} />;
}

interface DayOptions {
  /** Can be cleared. */
  optional?: boolean;
  shortcuts?: DayShortcuts;
}

export function DayField<Typed extends FieldValues>(
  props: FieldProps<Typed, Day | null> & DayOptions,
): ReactElement {
  const [{ value, onChange, ...row }] = useField<Typed, Day | null>(props);
  const dayName = useDayName();
  return (
    <PickerRow
      {...row}
      shown={value && dayName(value)}
      onPress={() =>
        openSheet(<DaySheet title={row.label} value={value} shortcuts={props.shortcuts} onPick={onChange} />)
      }
      onClear={props.optional ? () => onChange(null) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexShrink: 1, flexBasis: 110, textAlign: 'right' },
});
