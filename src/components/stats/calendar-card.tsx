import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MonthGrid } from '@/components/ui/calendar/month-grid';
import { Card, CardHeader } from '@/components/ui/card';
import { fittedSize } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE, wash } from '@/constants/theme';
import { shadeDays, type Stats } from '@/domain/stats/stats';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { compactAmount } from '@/i18n/compact-amount';
import { type Day, dayOfMonth } from '@/utils/days';

const MARGIN = 1;
const BORDER = 1;

/** The month's days, shaded by what each cost. A day opens its entries. */
export function CalendarCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const navigator = useNavigator();
  const { fontScale } = useWindowDimensions();
  // One measurement serves all the days.
  const [width = Infinity, onLayout] = useWidth();
  const room = width / 7 - 2 * (MARGIN + BORDER);
  const shaded = shadeDays(stats.days);

  const renderDay = (day: Day): ReactElement => {
    const { total = 0, shade = 'none' } = shaded.get(day) ?? {};
    const tone = shade === 'heavy' ? 'onAccent' : 'text';
    const amount = total === 0 ? '\u00a0' : compactAmount(format, total);
    return (
      <Touchable
        label={`${format.fullDay(day)} ${format.money(total)}`}
        onPress={() => navigator.navigate('Entries', { day })}
        style={[styles.day, styles[shade], day === today && styles.today]}
      >
        <Text variant={total === 0 ? 'chip' : 'chipActive'} tone={total === 0 ? 'secondary' : tone}>
          {dayOfMonth(day)}
        </Text>
        <Text
          tabular
          variant="tick"
          align="center"
          tone={total < 0 ? 'positive' : tone}
          style={{ fontSize: fittedSize(amount, 'tick', room, fontScale) }}
        >
          {amount}
        </Text>
      </Touchable>
    );
  };

  return (
    <Card>
      <CardHeader title={t('stats.byDay')} />
      <View style={styles.grid} onLayout={onLayout}>
        <MonthGrid month={stats.period.month} span={stats.span} renderDay={renderDay} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { marginHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    minHeight: SIZE.header,
    margin: MARGIN,
    borderRadius: RADIUS.field,
    borderWidth: BORDER,
    borderColor: theme.card,
  },
  none: {},
  light: { backgroundColor: wash(theme.accent, 'badge') },
  medium: { backgroundColor: wash(theme.accent, 'chosen') },
  heavy: { backgroundColor: theme.accent },
  today: { borderColor: theme.text },
}));
