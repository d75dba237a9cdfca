import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** One of several tabs or segments that lie on top of each other. A hidden one keeps its state and its layout. */
export function Pane({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      testID="pane"
      aria-hidden={!shown}
      collapsable={false}
      style={[styles.pane, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...StyleSheet.absoluteFill, pointerEvents: 'auto' },
  // `contentVisibility` is the browser's word for neither drawing nor focusing what is inside.
  hidden: { opacity: 0, zIndex: -1, ...{ contentVisibility: 'hidden' } },
});
