import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Caption, Text } from './text';

interface Props {
  title: string;
  note?: string;
  figure?: string;
}

/** The washed strip that opens a day or a group of rows. */
export function Band({ title, note, figure }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-level={2} style={styles.band}>
      <View style={styles.stub} />
      <Text variant="chipActive" style={styles.title}>
        {title}
      </Text>
      {note ? <Caption>{note}</Caption> : null}
      {figure ? (
        <Text variant="chipActive" tabular style={styles.figure}>
          {figure}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.lg + SPACE.md,
    paddingRight: SPACE.lg,
    paddingVertical: 7,
    backgroundColor: wash(theme.accent, 'band'),
  },
  stub: {
    position: 'absolute',
    left: SPACE.lg,
    top: 10,
    bottom: 10,
    width: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  },
  title: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
}));
