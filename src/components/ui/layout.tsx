import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props {
  gap?: keyof typeof SPACE;
  /** With a card's padding. */
  padded?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  children: ReactNode;
}

/** Things under each other. */
export function Stack({ gap = 'sm', padded, fill, children }: Props): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, padded && styles.padded, fill && styles.fill]}>{children}</View>;
}

interface InlineProps extends Props {
  /** Pushes the first and last apart. */
  spread?: boolean;
  /** Keeps to one line; one child should then `fill`. */
  nowrap?: boolean;
}

/** Things beside each other. They wrap when long words or large text leave no room. */
export function Inline({ gap = 'sm', padded, fill, spread, nowrap, children }: InlineProps): ReactElement {
  return (
    <View
      style={[
        styles.inline,
        { gap: SPACE[gap] },
        !nowrap && styles.wrap,
        spread && styles.spread,
        padded && styles.padded,
        fill && styles.fill,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  padded: { padding: SPACE.lg },
  fill: { flex: 1 },
});
