import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type TextStyle, View } from 'react-native';

interface Props {
  /** The field's style, from which this takes its place in the row. */
  place: TextStyle;
  focused: boolean;
  onPress(): void;
  children: ReactNode;
}

/**
 * On Android a field whose text is not at the left thinks that it can scroll, and keeps every drag that
 * starts on it from the form. So until it has the focus, a cover takes its touches.
 */
export function DragThrough({ place, focused, onPress, children }: Props): ReactElement {
  const { flex, flexGrow, flexShrink, flexBasis, width } = place;
  return (
    <View style={{ flex, flexGrow, flexShrink, flexBasis, width, flexDirection: 'row' }}>
      {children}
      {!focused && (
        <Pressable
          testID="field-cover"
          accessible={false}
          focusable={false}
          importantForAccessibility="no"
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
