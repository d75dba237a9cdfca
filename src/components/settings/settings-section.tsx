import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack>
      <Caption role="heading" aria-level={2} style={styles.title}>
        {title}
      </Caption>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
