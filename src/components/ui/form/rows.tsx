import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { openSheet } from '@/store/sheets.store';

import { IconButton } from '../button';
import { ChoiceChips } from '../chip';
import { Icon } from '../icon';
import type { Option } from '../option';
import { OptionSheet } from '../overlay/option-sheet';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FormRow, type FormRowProps } from './form-row';

// Rows that take a value and report a change. `fields.tsx` binds them to a form.

interface Controlled<Value> extends FormRowProps {
  value: Value;
  onChange(value: Value): void;
}

interface PickerRowProps extends FormRowProps {
  /** The value in words, or null for none. */
  shown: string | null;
  onPress(): void;
  onClear?: () => void;
}

/** A value that is changed somewhere else: in a sheet, or on a screen of its own. */
export function PickerRow({ shown, onPress, onClear, ...row }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const words = shown ?? t('fields.none');
  const clearable = onClear && shown !== null;
  const picker = (
    <Touchable
      label={`${row.label}: ${words}`}
      onPress={onPress}
      style={[styles.picker, !clearable && styles.grow]}
    >
      <Text align="right" tone={shown === null ? 'secondary' : 'text'} style={styles.value}>
        {words}
      </Text>
      {!clearable && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
  if (!clearable) return <FormRow {...row}>{picker}</FormRow>;
  return (
    <FormRow {...row}>
      <View style={[styles.picker, styles.grow]}>
        {picker}
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('actions.clearNamed', { name: row.label })}
          onPress={onClear}
        />
      </View>
    </FormRow>
  );
}

export interface OptionsProps<Value> {
  options: readonly Option<Value>[];
}

export interface SelectProps<Value> extends OptionsProps<Value> {
  /** Under the options in the sheet. */
  footer?: ReactNode;
}

/** One choice from a list, in a sheet. */
export function SelectRow<Value>({
  options,
  footer,
  value,
  onChange,
  ...row
}: Controlled<Value> & SelectProps<Value>): ReactElement {
  return (
    <PickerRow
      {...row}
      shown={options.find((option) => option.value === value)?.label ?? null}
      onPress={() =>
        openSheet(
          <OptionSheet title={row.label} options={options} footer={footer} value={value} onPick={onChange} />,
        )
      }
    />
  );
}

/** One choice among a few, all in view. */
export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...row
}: Controlled<Value> & OptionsProps<Value>): ReactElement {
  return (
    <FormRow stacked {...row}>
      <ChoiceChips label={row.label} options={options} value={value} onChange={onChange} />
    </FormRow>
  );
}

export function SwitchRow({ value, onChange, ...row }: Controlled<boolean>): ReactElement {
  const theme = useTheme();
  const thumb = theme.dark ? theme.text : theme.card;
  return (
    <FormRow {...row}>
      <Switch
        // A phone's switch does not read `aria-label`.
        accessibilityLabel={row.label}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACE.sm}
        trackColor={{ false: theme.outline, true: theme.accentIcon }}
        thumbColor={thumb}
        // The browser's switch has a colour of its own for the thumb when on.
        {...{ activeThumbColor: thumb }}
        style={styles.toggle}
      />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  // On a phone, a view with a growing child measures as wide as the line, and would drop under the label.
  grow: { flexGrow: 1 },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xxs,
  },
  value: { flexShrink: 1 },
  toggle: { marginLeft: 'auto', marginVertical: SPACE.xs },
});
