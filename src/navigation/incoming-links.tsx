import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/hooks/use-app';
import { leaveOverlays } from '@/hooks/use-leave-guard';
import { restartSegment } from '@/store/segments.store';

import { segmentAt } from './links';

/**
 * Starts afresh the segment that a link or a reminder opens. A tap on the reminder is not a link event,
 * so this also hands its link to the navigator.
 */
export function IncomingLinks(): null {
  const { reminders, shell } = useServices();
  const linkTo = useLinkTo();
  const prefix = shell.linkTo('/');
  const pathOf = (link: string): string => `/${link.slice(prefix.length)}`;

  const restart = useEffectEvent((link: string) => {
    const segment = link.startsWith(prefix) && segmentAt(pathOf(link));
    if (segment) restartSegment(segment);
  });

  const follow = useEffectEvent(async (link: string) => {
    if (!link.startsWith(prefix) || !(await leaveOverlays())) return;
    restart(link);
    linkTo(pathOf(link));
  });

  useEffect(() => reminders.onTap((link) => void follow(link)), [reminders]);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => restart(url));
    return () => subscription.remove();
  }, []);
  return null;
}
