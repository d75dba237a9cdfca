import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Figure } from './figure';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type Direction = 1 | -1;

interface Props {
  figure: string;
  /** Small words under the figure. */
  unit?: string;
  /** What screen readers call the three buttons. */
  labels: { less: string; figure: string; more: string };
  /** Cannot go lower. */
  atFloor: boolean;
  /** Fills a card, as its screen's one large figure. */
  large?: boolean;
  onStep(direction: Direction): void;
  onPressFigure(): void;
}

/** A figure between a minus and a plus. */
export function Stepper({
  figure,
  unit,
  labels,
  atFloor,
  large,
  onStep,
  onPressFigure,
}: Props): ReactElement {
  const styles = useStyles();
  const disc = (icon: 'remove' | 'add'): ReactElement => (
    <View style={[styles.disc, large && styles.largeDisc]}>
      <Icon name={icon} size={large ? 24 : 18} tone="text" />
    </View>
  );
  return (
    <View style={styles.stepper}>
      <Touchable label={labels.less} disabled={atFloor} onPress={() => onStep(-1)} style={styles.target}>
        {disc('remove')}
      </Touchable>
      <Touchable
        label={labels.figure}
        onPress={onPressFigure}
        style={large ? styles.largeFigure : styles.figure}
      >
        {large ? (
          <Figure variant="hero" align="center">
            {figure}
          </Figure>
        ) : (
          <Text tabular variant="row" align="center">
            {figure}
          </Text>
        )}
        {unit ? (
          <Text variant={large ? 'chip' : 'tick'} tone="secondary" align="center">
            {unit}
          </Text>
        ) : null}
      </Touchable>
      <Touchable label={labels.more} onPress={() => onStep(1)} style={styles.target}>
        {disc('add')}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  target: { alignItems: 'center', justifyContent: 'center' },
  figure: { flexShrink: 1, justifyContent: 'center' },
  largeFigure: { flex: 1 },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.dark ? theme.muted : theme.page,
  },
  largeDisc: { width: SIZE.row, height: SIZE.row },
}));
