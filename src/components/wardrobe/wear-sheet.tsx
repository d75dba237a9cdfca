import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCalendar } from '@/components/ui/calendar/month-calendar';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { useToday } from '@/hooks/use-settings';
import { useAddWear, useDaysWorn, useRemoveWear } from '@/hooks/wardrobe/use-wear';
import { monthOf } from '@/utils/days';

/** The days on which a piece, or all pieces of an outfit, were worn. A tap adds or removes one. */
export function WearSheet({ name, pieceIds }: { name: string; pieceIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const worn = useDaysWorn(pieceIds, month) ?? [];
  const add = useAddWear(name);
  const remove = useRemoveWear(name);

  return (
    <Sheet title={name}>
      <Caption>{t('wear.hint')}</Caption>
      <MonthCalendar
        month={month}
        onTurn={setMonth}
        cellFor={(day) => {
          const selected = worn.includes(day);
          return {
            role: 'checkbox',
            selected,
            // A day that a wrong clock left in the future can still be removed.
            disabled: day > today && !selected,
            onPress: () => (selected ? remove : add).run({ pieceIds, day }),
          };
        }}
      />
    </Sheet>
  );
}
