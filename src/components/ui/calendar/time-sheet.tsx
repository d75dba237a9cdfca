import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { showFailure } from '@/hooks/use-write';
import { range } from '@/utils/collections';
import type { Time } from '@/utils/local-time';
import { twoDigits } from '@/utils/text';

import { Button } from '../button';
import { Divider } from '../card';
import { CalendarCell } from './calendar-cell';
import { Sheet } from '../overlay/sheet';

const HOURS = range(24).map(twoDigits);
const MINUTES = range(12).map((step) => twoDigits(step * 5));

interface Props {
  title: string;
  first: Time;
  onSave(time: Time): unknown;
}

/** Every hour as the locale writes it, and minutes in steps of five. */
export function TimeSheet({ title, first, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useSheet();
  const [time, setTime] = useState(first);
  const [hour, minute] = time.split(':');

  const save = (): void => void Promise.resolve(onSave(time)).then(sheet.close, showFailure);

  const cell = (value: string, label: string): ReactElement => (
    <CalendarCell label={label} selected={value === time} onPress={() => setTime(value)} />
  );

  return (
    <Sheet
      title={title}
      changed={time !== first}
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
