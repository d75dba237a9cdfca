import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'aria-label' | 'onPress'> {
  /** The accessible name. Null says that the text inside is the name. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Every tappable thing: it has a name, fits a thumb and shows that it was pressed. */
export function Touchable({ label, onPress, style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
