import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useSheet } from '@/hooks/use-sheet';

import { Divided } from '../card';
import { Icon } from '../icon';
import type { Option } from '../option';
import { Picture } from '../picture';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Sheet } from './sheet';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onPick(value: Value): void;
  footer?: ReactNode;
}

/** One choice from a list. One tap picks and closes. */
export function OptionSheet<Value>({ title, options, value, onPick, footer }: Props<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <Sheet title={title} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        <Divided inset="edge">
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={option.value === value}
              onPress={() => {
                sheet.close();
                onPick(option.value);
              }}
              style={styles.option}
            >
              {option.icon && <Icon name={option.icon} />}
              {option.picture && <Picture name={option.picture} size={32} />}
              <Text style={styles.label}>{option.label}</Text>
              {option.value === value && <Icon name="checkmark" tone="accentIcon" />}
            </Touchable>
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
});
