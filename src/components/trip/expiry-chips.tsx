import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { DaySheet } from '@/components/ui/calendar/day-sheet';
import { Chip } from '@/components/ui/chip';
import type { TripLine } from '@/domain/shopping/trip';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { addDays, type Day } from '@/utils/days';

interface Props {
  line: TripLine;
  value: Day | null;
  onChange(day: Day | null): void;
}

/** An optional expiry date. The last shelf life is one tap away, and is never applied unasked. */
export function ExpiryChips({ line: { name, boughtOn, shelfLife }, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('stock.fields.expiryDate');
  const choose = (): void =>
    openSheet(<DaySheet title={name} value={value} shortcuts="ahead" onPick={onChange} />);

  if (value !== null) {
    return (
      <>
        <Chip icon="checkmark" label={t('trip.expires', { date: format.day(value) })} onPress={choose} />
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('actions.clearNamed', { name: label })}
          onPress={() => onChange(null)}
        />
      </>
    );
  }
  return (
    <>
      <Chip icon="calendar-outline" label={label} onPress={choose} />
      {boughtOn !== null && shelfLife !== null && (
        <Chip
          label={t('trip.shelfLife', { count: shelfLife })}
          onPress={() => onChange(addDays(boughtOn, shelfLife))}
        />
      )}
    </>
  );
}
