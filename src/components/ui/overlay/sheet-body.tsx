import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPACE } from '@/constants/theme';

/** The part of a sheet that scrolls. When the keyboard shortens it, the focused field stays in view. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const typing = useKeyboardState((state) => state.height > 0);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!typing || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + SPACE.xs - layout.height) }),
    );
  };

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealField}>
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
