import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useReminderPermission, useTurnReminderOn } from '@/hooks/reminder/use-reminder';
import { useServices } from '@/hooks/use-app';
import { useSettings } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';

/** Says so when the system would not show the reminder, and leads to where that is changed. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { reminderOn } = useSettings();
  const permission = useReminderPermission();
  const turnOn = useTurnReminderOn();

  if (permission === 'denied') {
    return (
      <Notice icon="notifications-off" message={t('settings.permission.denied')}>
        <Button
          variant="secondary"
          label={t('settings.permission.openSettings')}
          onPress={() => void reminders.openSystemSettings().catch(showFailure)}
        />
      </Notice>
    );
  }
  if (permission !== 'undetermined' || !reminderOn) return null;
  return (
    <Notice icon="notifications-off" message={t('settings.permission.needed')}>
      <Button variant="secondary" label={t('settings.permission.allow')} onPress={turnOn.run} />
    </Notice>
  );
}
