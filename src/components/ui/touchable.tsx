import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/theme';

import { shieldFinger } from './double-tap-shield';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'aria-label' | 'onPress'> {
  /** The accessible name. Null says that the text inside is the name. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Every tappable thing: it has a name, fits a thumb and shows that it was pressed. */
export function Touchable({ label, onPress, style, ...props }: Props): ReactElement {
  const pressedAt = useRef(-Infinity);
  // If its press takes it away, the second half of a double tap would reach what takes its place.
  useLayoutEffect(() => () => shieldFinger(pressedAt.current), []);
  return (
    <Pressable
      role="button"
      {...props}
      aria-label={label ?? undefined}
      onPress={() => {
        pressedAt.current = performance.now();
        onPress();
      }}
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
