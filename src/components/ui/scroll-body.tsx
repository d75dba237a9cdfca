import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '@/constants/theme';
import { useFirstReadsDone } from '@/hooks/use-read';

interface Props {
  /** Keeps the focused field above the keyboard. */
  hasFields?: boolean;
  children: ReactNode;
}

/** A screen's cards, scrolling. They show once all have their data, so that nothing jumps. */
export function ScrollBody({ hasFields, children }: Props): ReactElement {
  const loaded = useFirstReadsDone();
  const shared = {
    keyboardShouldPersistTaps: 'handled',
    style: !loaded && styles.loading,
    contentContainerStyle: styles.content,
    children,
  } as const;
  return hasFields ? (
    <KeyboardAwareScrollView bottomOffset={SPACE.listEnd} {...shared} />
  ) : (
    <ScrollView {...shared} />
  );
}

const styles = StyleSheet.create({
  loading: { opacity: 0 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.listEnd },
});
