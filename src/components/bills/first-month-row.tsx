import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSheet } from '@/components/ui/calendar/month-sheet';
import { PickerRow } from '@/components/ui/form/rows';
import type { Schedule } from '@/domain/bills/bill';
import { firstMonthAfterEdit } from '@/domain/bills/schedule';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { type Month, monthOf } from '@/utils/days';

interface Props {
  saved: Schedule | null;
  edited: Omit<Schedule, 'dayOfMonth'>;
  onPick(month: Month): void;
}

/** Shows the first month as it will be saved, and says what follows from one in the past. */
export function FirstMonthRow({ saved, edited, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const label = t('bills.fields.firstMonth');
  const month = firstMonthAfterEdit(saved, edited, today);

  const hint = (): string | undefined => {
    if (month !== edited.firstMonth) return t('bills.fields.noPastMonths');
    return !saved && month < monthOf(today) ? t('bills.fields.pastMonthsWait') : undefined;
  };

  return (
    <PickerRow
      label={label}
      hint={hint()}
      shown={format.month(month)}
      onPress={() => openSheet(<MonthSheet title={label} value={month} onPick={onPick} />)}
    />
  );
}
