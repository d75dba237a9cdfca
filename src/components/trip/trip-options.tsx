import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/form/rows';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

// Both are settings, so they stay as they were left even if the trip is not saved.

export function UsualDates(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <SwitchRow
      label={t('trip.usualDates')}
      hint={t('trip.usualDatesHint')}
      value={settings.usualDates}
      onChange={(usualDates) => update.run({ usualDates })}
    />
  );
}

/** Whether prices are typed as the receipt gives them, and not as the shelf does. */
export function LineTotals(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <SwitchRow
      label={t('trip.lineTotals')}
      hint={t('trip.lineTotalsHint')}
      value={settings.lineTotals}
      onChange={(lineTotals) => update.run({ lineTotals })}
    />
  );
}
