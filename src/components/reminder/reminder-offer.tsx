import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useHasAnythingAhead, useTurnReminderOn } from '@/hooks/reminder/use-reminder';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import type { ReminderPermission } from '@/services/reminders';
import { showToast } from '@/store/toast.store';

/** Offers the reminder once there is something to be reminded of, until it is answered. */
export function ReminderOffer(): ReactElement | null {
  const { reminderOn, reminderOffered } = useSettings();
  return reminderOn || reminderOffered ? null : <Offer />;
}

function Offer(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const time = useFormat().time(useSettings().reminderTime);
  const update = useUpdateSettings();
  const turnOn = useTurnReminderOn();
  if (!useHasAnythingAhead()) return null;

  // Without permission, the banner in Settings says what to do.
  const report = (permission: ReminderPermission): void =>
    permission === 'granted'
      ? showToast({ message: t('reminder.offer.done', { time }) })
      : navigator.navigate('Settings');

  return (
    <Notice tone="accentText" icon="notifications" message={t('reminder.offer.message', { time })}>
      <Button
        label={t('reminder.offer.accept')}
        onPress={() => void turnOn.attempt().then(report, showFailure)}
      />
      <Button
        variant="plain"
        label={t('reminder.offer.decline')}
        onPress={() => update.run({ reminderOffered: true })}
      />
    </Notice>
  );
}
