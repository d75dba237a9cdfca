import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CalendarCell } from '@/components/ui/calendar/calendar-cell';
import { Divider } from '@/components/ui/card';
import { Sheet } from '@/components/ui/overlay/sheet';
import { useFormat, useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { showFailure } from '@/hooks/use-write';
import { range } from '@/utils/collections';
import { twoDigits } from '@/utils/text';

const HOURS = range(24).map(twoDigits);
const MINUTES = range(12).map((step) => twoDigits(step * 5));

/** The reminder's time: every hour as the locale writes it, and minutes in steps of five. */
export function TimeSheet(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useSheet();
  const update = useUpdateSettings();
  const { reminderTime } = useSettings();
  const [time, setTime] = useState(reminderTime);
  const [hour, minute] = time.split(':');

  const save = (): void => void update.attempt({ reminderTime: time }).then(sheet.close, showFailure);

  const cell = (value: string, label: string): ReactElement => (
    <CalendarCell label={label} selected={value === time} onPress={() => setTime(value)} />
  );

  return (
    <Sheet
      title={t('settings.time')}
      changed={time !== reminderTime}
      footer={<Button label={t('actions.save')} onPress={save} />}
    >
      <View role="radiogroup" aria-label={t('settings.hour')} style={styles.grid}>
        {HOURS.map((each) => (
          <View key={each} style={styles.hour}>
            {cell(`${each}:${minute}`, format.time(`${each}:${minute}`))}
          </View>
        ))}
      </View>
      <Divider />
      <View role="radiogroup" aria-label={t('settings.minute')} style={styles.grid}>
        {MINUTES.map((each) => (
          <View key={each} style={styles.minute}>
            {cell(`${hour}:${each}`, `:${each}`)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { width: '25%' },
  minute: { width: '16.6%' },
});
