import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SIZE, SPACE, wash } from '@/constants/theme';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { type Day, dayOfMonth, monthOf } from '@/utils/days';

/** A day as a page of a tear-off calendar. Decoration: words beside it must give the date. */
export function DayLeaf({ day, faded }: { day: Day; faded?: boolean }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={[styles.leaf, faded && styles.fadedLeaf]}>
      <Text
        variant="tick"
        tone={faded ? 'text' : 'onAccent'}
        align="center"
        style={[styles.month, faded && styles.fadedMonth]}
      >
        {format.monthName(monthOf(day), 'short')}
      </Text>
      <Text variant="section" align="center" tabular>
        {format.number(dayOfMonth(day))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  leaf: {
    minWidth: SIZE.iconSlot,
    paddingBottom: 1,
    borderRadius: RADIUS.key,
    overflow: 'hidden',
    backgroundColor: wash(theme.accentIcon, 'badge'),
  },
  fadedLeaf: { backgroundColor: wash(theme.secondary, 'badge') },
  month: { paddingHorizontal: SPACE.xxs, paddingVertical: 1, backgroundColor: theme.accent },
  fadedMonth: { backgroundColor: wash(theme.secondary, 'chosen') },
}));
