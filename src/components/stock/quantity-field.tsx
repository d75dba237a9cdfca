import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { SPACE, TYPE } from '@/constants/theme';

const INPUT_WIDTH = 96;

interface Props<Typed extends FieldValues>
  extends FieldProps<Typed, string>, Pick<InputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  unit: string;
}

/** A typed quantity, followed by its unit. */
export function QuantityField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  unit,
  ...input
}: Props<Typed>): ReactElement {
  const [{ value, onChange, ...row }, focusTarget] = useField<Typed, string>({ form, name, label, hint });
  const { fontScale } = useWindowDimensions();
  // Without a width of its own, a phone would stretch it over the line and so put it under the label.
  const flexBasis = INPUT_WIDTH + unit.length * TYPE.body.fontSize * fontScale;
  return (
    <FormRow {...row}>
      <View style={[styles.value, { flexBasis }]}>
        <Input
          {...input}
          selectTextOnFocus
          inputMode="decimal"
          ref={focusTarget}
          label={label}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        {unit.trim() ? (
          <Text tone="secondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: { flexGrow: 1, width: INPUT_WIDTH, textAlign: 'right' },
  unit: { flexShrink: 1 },
});
