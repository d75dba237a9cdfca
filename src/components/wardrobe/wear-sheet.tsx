import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarCell } from '@/components/ui/calendar/calendar-cell';
import { MonthGrid } from '@/components/ui/calendar/month-grid';
import { MonthPicker } from '@/components/ui/calendar/month-picker';
import { Pager } from '@/components/ui/calendar/pager';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { SIZE } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks/use-settings';
import { useAddWear, useDaysWorn, useRemoveWear } from '@/hooks/wardrobe/use-wear';
import { addMonths, dayOfMonth, FIRST_DAY, monthOf } from '@/utils/days';

/** The days on which a piece, or all pieces of an outfit, were worn. A tap adds or removes one. */
export function WearSheet({ name, pieceIds }: { name: string; pieceIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [zoomedOut, setZoomedOut] = useState(false);
  const worn = useDaysWorn(pieceIds, month) ?? [];
  const add = useAddWear(name);
  const remove = useRemoveWear(name);
  return (
    <Sheet title={name}>
      <Caption>{t('wear.hint')}</Caption>
      <View style={styles.calendar}>
        {zoomedOut ? (
          <MonthPicker
            value={month}
            onPick={(picked) => {
              setMonth(picked);
              setZoomedOut(false);
            }}
          />
        ) : (
          <>
            <Pager
              title={format.month(month)}
              unit="month"
              onPrevious={month > monthOf(FIRST_DAY) ? () => setMonth(addMonths(month, -1)) : undefined}
              onNext={month < monthOf(today) ? () => setMonth(addMonths(month, 1)) : undefined}
              onPressTitle={() => setZoomedOut(true)}
            />
            <MonthGrid
              month={month}
              renderDay={(day) => (
                <CalendarCell
                  label={String(dayOfMonth(day))}
                  spokenLabel={format.fullDay(day)}
                  selected={worn.includes(day)}
                  current={day === today}
                  onPress={() => (worn.includes(day) ? remove : add).run({ pieceIds, day })}
                />
              )}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 7 * SIZE.touch + 26 },
});
