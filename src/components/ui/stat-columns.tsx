import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Figure } from './figure';
import { Caption } from './text';
import { Touchable } from './touchable';

interface Stat {
  label: string;
  figure: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Two or three labelled figures side by side, split by hairlines. */
export function StatColumns({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {stats.map(({ label, figure, tone, onPress }, index) => {
        const content = (
          <>
            <Caption>{label}</Caption>
            <Figure tone={tone}>{figure}</Figure>
          </>
        );
        return (
          <Fragment key={label}>
            {index > 0 && <View style={styles.hairline} />}
            {onPress ? (
              <Touchable label={null} onPress={onPress} style={styles.column}>
                {content}
              </Touchable>
            ) : (
              <View accessible role="group" aria-label={`${label} ${figure}`} style={styles.column}>
                {content}
              </View>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1, justifyContent: 'space-between' },
  hairline: { width: StyleSheet.hairlineWidth, backgroundColor: theme.muted },
}));
