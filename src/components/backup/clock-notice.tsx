import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormat, useSettings, useToday, useUpdateSettings } from '@/hooks/use-settings';

/** For a date before the household began. It may be the first start's date that was wrong. */
export function ClockNotice(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { startedOn } = useSettings();
  const update = useUpdateSettings();
  return (
    <Notice
      icon="time"
      message={t('backup.clock.notice', { today: format.fullDay(today), start: format.fullDay(startedOn) })}
    >
      <Button
        variant="secondary"
        label={t('backup.clock.right')}
        onPress={() => update.run({ startedOn: today })}
      />
    </Notice>
  );
}
