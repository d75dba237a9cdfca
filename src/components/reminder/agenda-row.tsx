import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillIcon } from '@/components/bills/bill-icon';
import { DayLeaf } from '@/components/dates/day-leaf';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { AgendaEntry } from '@/domain/reminder/agenda';
import { useNavigator, useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { amountText } from '@/i18n/ledger-text';

export function AgendaRow({ entry }: { entry: AgendaEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigator = useNavigator();
  const openSegment = useOpenSegment();
  const { id, day } = entry;

  // What can be dealt with now opens where that is done, and the rest opens its record.
  switch (entry.kind) {
    case 'date':
      return (
        <Row
          icon={<DayLeaf day={day} />}
          title={entry.date.title}
          caption={[
            entry.date.years > 0
              ? t('dates.years', { count: entry.date.years })
              : t('reminder.upcoming.date'),
            entry.date.time && format.time(entry.date.time),
          ]}
          onPress={() => navigator.navigate('DateEditor', { id })}
        />
      );
    case 'bill':
      return (
        <Row
          icon={<BillIcon {...entry.bill} />}
          title={entry.bill.name}
          caption={
            day < today
              ? t('reminder.upcoming.wasDue', { day: format.day(day) })
              : t(entry.bill.income ? 'bills.kinds.income' : 'reminder.upcoming.bill')
          }
          figure={amountText(format, entry.bill)}
          onPress={() => (day <= today ? openSegment('bills') : navigator.navigate('Bill', { id }))}
        />
      );
    case 'warranty':
      return (
        <Row
          icon={<IconDisc name="shield-checkmark" tone="warning" />}
          title={entry.warranty.name}
          caption={t('warranty.ends', { day: format.day(entry.warranty.until) })}
          onPress={() => navigator.navigate('Item', { id })}
        />
      );
    case 'expiry':
      return (
        <Row
          icon={<IconDisc name="hourglass" tone="warning" />}
          title={entry.item.name}
          caption={[t('reminder.upcoming.expiry'), format.quantity(entry.item.quantity, entry.item.unit)]}
          onPress={() => navigator.navigate('Item', { id })}
        />
      );
    case 'chore':
      return (
        <Row
          icon={
            <IconDisc
              name={entry.chore.cycle === 'once' ? 'flag' : 'repeat'}
              tone={day < today ? 'warning' : 'positive'}
            />
          }
          title={entry.chore.title}
          caption={[
            entry.turn && t('turns.whose', { name: entry.turn.name }),
            day < today
              ? t('reminder.upcoming.wasDue', { day: format.day(day) })
              : t(entry.chore.cycle === 'daily' ? 'reminder.upcoming.dailyChore' : 'reminder.upcoming.chore'),
          ]}
          onPress={() => (day <= today ? openSegment('chores') : navigator.navigate('ChoreEditor', { id }))}
        />
      );
  }
}
