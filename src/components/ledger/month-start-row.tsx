import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarCell } from '@/components/ui/calendar/calendar-cell';
import { PickerRow } from '@/components/ui/form/rows';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { useMonthTitle, useThisMonth } from '@/hooks/use-months';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { openSheet } from '@/store/sheets.store';
import { range } from '@/utils/collections';

/** The setting for the day on which the household's month begins. */
export function MonthStartRow(): ReactElement {
  const { t } = useTranslation();
  const { monthStart } = useSettings();
  const month = useMonthTitle()(useThisMonth());
  return (
    <PickerRow
      label={t('ledger.monthStart.label')}
      hint={monthStart === 1 ? undefined : t('ledger.monthStart.thisMonth', { month })}
      shown={t('ledger.monthStart.day', { day: monthStart })}
      onPress={() => openSheet(<MonthStartSheet />)}
    />
  );
}

function MonthStartSheet(): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const settings = useSettings();
  const update = useUpdateSettings();
  const pick = (monthStart: number): void => {
    close();
    update.run({ monthStart });
  };
  return (
    <Sheet title={t('ledger.monthStart.label')}>
      <Caption>{t('ledger.monthStart.explanation')}</Caption>
      <View role="radiogroup" aria-label={t('ledger.monthStart.label')} style={styles.grid}>
        {range(31, 1).map((day) => (
          <View key={day} style={styles.cell}>
            <CalendarCell
              label={String(day)}
              selected={day === settings.monthStart}
              onPress={() => pick(day)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
});
