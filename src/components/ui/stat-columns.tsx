import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Figure } from './figure';
import { Caption } from './text';
import { Touchable } from './touchable';
import { wholeWords } from './whole-words';

interface Stat {
  label: string;
  figure: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Two or three labelled figures side by side, split by hairlines. With large text they stand under each other. */
export function StatColumns({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const labels = stats.map(({ label }) => label).join(' ');
  const style = [styles.column, wholeWords(labels, 'caption', 2 * SPACE.md)];
  return (
    <View style={styles.frame}>
      <View style={styles.columns}>
        {stats.map(({ label, figure, tone, onPress }) => {
          const content = (
            <>
              <Caption>{label}</Caption>
              <Figure tone={tone}>{figure}</Figure>
            </>
          );
          return onPress ? (
            <Touchable key={label} label={null} onPress={onPress} style={style}>
              {content}
            </Touchable>
          ) : (
            <View key={label} accessible role="group" aria-label={`${label} ${figure}`} style={style}>
              {content}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // The hairline of a column that starts a line lies outside the frame.
  frame: { overflow: 'hidden' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, marginHorizontal: -SPACE.md },
  column: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: theme.muted,
  },
}));
