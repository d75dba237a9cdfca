import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, type Tone, wash } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for a chart series. */
  colour?: string;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'secondary', colour }: Props): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? theme[tone]} />;
}

/** An icon on a disc tinted with its own colour. `size` is the disc's. */
export function IconDisc({ name, size = SIZE.iconSlot, tone = 'accentIcon', colour }: Props): ReactElement {
  const theme = useTheme();
  const tint = colour ?? theme[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: wash(tint, 'badge') }]}>
      <Icon name={name} size={Math.round(size * 0.52)} colour={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
