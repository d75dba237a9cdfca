import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-app';
import { leaveOverlays } from '@/hooks/use-leave-guard';

/** A tap on the reminder is not a link event, so this hands its link to the navigator's linking. */
export function ReminderTaps(): null {
  const { reminders, shell } = useServices();
  const linkTo = useLinkTo();

  const follow = useEffectEvent(async (link: string) => {
    const prefix = shell.linkTo('/');
    if (link.startsWith(prefix) && (await leaveOverlays())) linkTo(`/${link.slice(prefix.length)}`);
  });

  useEffect(() => reminders.onTap((link) => void follow(link)), [reminders]);
  return null;
}
