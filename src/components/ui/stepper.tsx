import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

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
  atLeast: boolean;
  onStep(direction: Direction): void;
  onPressFigure(): void;
}

/** A figure between a minus and a plus. */
export function Stepper({ figure, unit, labels, atLeast, onStep, onPressFigure }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Touchable label={labels.less} disabled={atLeast} onPress={() => onStep(-1)} style={styles.target}>
        <View style={styles.disc}>
          <Icon name="remove" size={18} tone="text" />
        </View>
      </Touchable>
      <Touchable label={labels.figure} onPress={onPressFigure} style={styles.figure}>
        <Text tabular variant="row" align="center">
          {figure}
        </Text>
        {unit ? (
          <Text variant="tick" tone="secondary" align="center">
            {unit}
          </Text>
        ) : null}
      </Touchable>
      <Touchable label={labels.more} onPress={() => onStep(1)} style={styles.target}>
        <View style={styles.disc}>
          <Icon name="add" size={18} tone="text" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  target: { alignItems: 'center', justifyContent: 'center' },
  figure: { flexShrink: 1, justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.dark ? theme.muted : theme.page,
  },
}));
