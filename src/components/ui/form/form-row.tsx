import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

import { Caption, Text } from '../text';
import { FieldError } from './field-error';

export interface FormRowProps {
  label: string;
  /** A line of help under the row. An error takes its place. */
  hint?: string;
  error?: string;
}

interface Props extends FormRowProps {
  /** Puts the control under the label, at full width. */
  stacked?: boolean;
  children: ReactNode;
}

/** Label left and control right, or one over the other when they do not fit. */
export function FormRow({ label, hint, error, stacked, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={!stacked && styles.line}>
        {/* The control carries the same name, so a screen reader would hear it twice. */}
        <Text aria-hidden style={stacked ? styles.labelAbove : styles.label}>
          {label}
        </Text>
        {children}
      </View>
      <FieldError message={error} style={styles.under} />
      {hint && !error ? <Caption style={styles.under}>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  line: {
    minHeight: SIZE.touch,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  label: { flexShrink: 1, paddingVertical: SPACE.xs },
  labelAbove: { paddingTop: 10, paddingBottom: SPACE.xxs },
  under: { paddingBottom: SPACE.sm },
});
