import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { DaySheet } from '@/components/ui/calendar/day-sheet';
import { Chip } from '@/components/ui/chip';
import type { TripLine } from '@/domain/shopping/trip';
import { usualDateOf } from '@/domain/shopping/trip-stock';
import { useFormat, useSettings } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { addDays, type Day } from '@/utils/days';

interface Props {
  line: TripLine;
  boughtOn: Day;
  /** Undefined until the user chooses a date, or none. */
  chosen: Day | null | undefined;
  onChange(day: Day | null): void;
}

/** A line's expiry date: the chosen one, or else its usual one if those are switched on. */
export function ExpiryChips({ line, boughtOn, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { usualDates } = useSettings();
  const label = t('stock.fields.expiryDate');
  const value = chosen === undefined && usualDates ? usualDateOf(line, boughtOn) : (chosen ?? null);
  const shelfLife = line.item?.shelfLife;
  const choose = (): void =>
    openSheet(<DaySheet title={line.name} value={value} shortcuts="ahead" onPick={onChange} />);

  if (value !== null) {
    return (
      <>
        <Chip
          icon={chosen ? 'checkmark' : 'hourglass-outline'}
          label={t(chosen ? 'trip.expires' : 'stock.untilAbout', { date: format.day(value) })}
          onPress={choose}
        />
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
      {shelfLife ? (
        <Chip
          label={t('trip.shelfLife', { count: shelfLife })}
          onPress={() => onChange(addDays(boughtOn, shelfLife))}
        />
      ) : null}
    </>
  );
}
