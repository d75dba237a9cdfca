import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

interface Props {
  /** From 0 to 1; beyond either end it is held there. */
  share: number;
  /** The accent unless given. */
  colour?: string;
  /** A tick across the bar, from 0 to 1. */
  mark?: number;
  thin?: boolean;
}

const percent = (share: number): `${number}%` => `${Math.min(1, Math.max(0, share || 0)) * 100}%`;

/** Decoration: words beside it must say the same. */
export function ProgressBar({ share, colour, mark, thin }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.track, thin && styles.thin]}>
      <View style={[styles.fill, { width: percent(share), backgroundColor: colour ?? theme.accent }]} />
      {mark !== undefined && <View style={[styles.mark, { left: percent(mark) }]} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 14, borderRadius: RADIUS.pill, backgroundColor: theme.muted },
  thin: { height: 6 },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -2, backgroundColor: theme.text },
}));
