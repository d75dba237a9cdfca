import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthPicker } from '@/components/ui/calendar/month-picker';
import { Pager } from '@/components/ui/calendar/pager';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/overlay/sheet';
import { SPACE } from '@/constants/theme';
import { type Period, shifted } from '@/domain/stats/period';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { periodName } from '@/i18n/stats-text';
import { openSheet } from '@/store/sheets.store';
import { firstDayOf, isDay } from '@/utils/days';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

/** Steps through months or years, and switches between the two. */
export function PeriodBar({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wholeYear = period.unit === 'year';

  const stepBy = (count: number): (() => void) | undefined => {
    const next = shifted(period, count);
    return isDay(firstDayOf(next.month)) ? () => onChange(next) : undefined;
  };

  return (
    <View style={styles.bar}>
      <View style={styles.pager}>
        <Pager
          title={periodName(format, period)}
          unit={period.unit}
          onPrevious={stepBy(-1)}
          onNext={stepBy(1)}
          onPressTitle={() => openSheet(<MonthSheet period={period} onChange={onChange} />)}
        />
      </View>
      <Chip
        label={t('stats.year')}
        selected={wholeYear}
        onPress={() => onChange({ ...period, unit: wholeYear ? 'month' : 'year' })}
      />
    </View>
  );
}

function MonthSheet({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  return (
    <Sheet title={t('stats.chooseMonth')}>
      <MonthPicker
        value={period.month}
        onPick={(month) => {
          close();
          onChange({ unit: 'month', month });
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.xs, paddingRight: SPACE.lg },
  // It fills the room, so the arrows hold still while the month's name changes.
  pager: { flex: 1 },
});
