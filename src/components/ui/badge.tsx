import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PictureName } from '@/constants/pictures';
import { RADIUS, SPACE, wash } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Picture } from './picture';
import { Text } from './text';

export type StatusTone = 'positive' | 'warning' | 'negative' | 'accentText' | 'secondary';

interface Props {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  picture?: PictureName;
}

/** A state in a word, on a wash of its colour. */
export function Badge({ label, tone = 'secondary', icon, picture }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: wash(theme[tone], 'badge') }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      {picture && <Picture name={picture} size={18} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
