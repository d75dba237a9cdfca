import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Divided, Surface } from '../card';

/** One rounded group of a form's rows. */
export function FormGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const colour = use(Surface) === 'page' ? 'card' : 'page';
  return (
    <View style={[styles.group, styles[colour]]}>
      <Surface value={colour}>
        <Divided inset="text">{children}</Divided>
      </Surface>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { borderRadius: RADIUS.card, overflow: 'hidden' },
  card: { backgroundColor: theme.card },
  page: { backgroundColor: theme.page },
}));
