import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n/i18n';
import type { Reminder, ReminderPermission, ReminderScheduler, ReminderSummary } from '@/services/reminders';
import { instantOf } from '@/utils/instant';
import { localTimeAt, type Time } from '@/utils/local-time';

import { deviceClock } from './clock';

const CHANNEL = 'reminder';
/** iOS throws at a time that has passed by the moment the request reaches it. */
const LEAD_MS = 2000;
/** Android's alarms are inexact, and may go off up to an hour after their time. */
const MOST_LATE_MS = 3_600_000;

type Request = Notifications.NotificationRequestInput & { identifier: string };

const idOf = (name: string): string => `reminder-${name}`;

const identifierOf = ({ identifier }: { identifier: string }): string => identifier;

const requestFor = (
  name: string,
  time: Time,
  { title, body, link }: Reminder,
  trigger: Notifications.DailyTriggerInput | Notifications.DateTriggerInput,
): Request => ({
  identifier: idOf(name),
  content: { title, body, sound: true, data: { link, time } },
  trigger: { ...trigger, channelId: CHANNEL },
});

function requestsFor(time: Time, summary: ReminderSummary): Request[] {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if ('daily' in summary) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    return [requestFor('daily', time, summary.daily, { type: DAILY, hour, minute })];
  }
  return summary.dated
    .filter(({ at }) => at > Date.now() + LEAD_MS)
    .map((reminder) => requestFor(reminder.day, time, reminder, { type: DATE, date: reminder.at }));
}

/**
 * The pending request whose time has just passed, which would be lost if it were touched. A dated one is
 * pending only until it shows. The repeating one always is, so it gives way to a new text or time.
 */
function lateAmong(pending: Notifications.NotificationRequest[], wanted: Request[]): string | undefined {
  const [now, timeZone] = [deviceClock.now() + LEAD_MS, deviceClock.timeZone()];
  const days = [now, now - MOST_LATE_MS].map((instant) => localTimeAt(instant, timeZone).day);
  const daily = wanted.find(({ identifier }) => identifier === idOf('daily'))?.content;

  return pending.find(({ identifier, content: { body, data } }) => {
    const time = data?.time;
    if (typeof time !== 'string') return false;
    const repeats = identifier === idOf('daily') && daily?.body === body && daily.data?.time === time;
    return days
      .filter((day) => repeats || identifier === idOf(day))
      .map((day) => now - instantOf({ day, time }, timeZone))
      .some((lateBy) => lateBy >= 0 && lateBy <= MOST_LATE_MS);
  })?.identifier;
}

/** Android asks for permission only once there is a channel. Setting it again renames it. */
const setChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('reminder.name'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** On Android 13 and later, "never asked" reads as denied with `canAskAgain`. */
async function permissionOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  // Android also lets the user turn off the channel alone.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Without a handler, a notification that comes while the app is open is dropped. */
const showInForeground = (): void =>
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

/** What this run of the app last scheduled. A start knows of none, since Android drops a stopped app's alarms. */
let scheduled = new Set<string>();

export const deviceReminders: ReminderScheduler = {
  async schedule(time, summary) {
    showInForeground();
    await setChannel();
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const wanted = requestsFor(time, summary);
    const late = lateAmong(pending, wanted);
    const [pendingIds, wantedIds] = [pending.map(identifierOf), wanted.map(identifierOf)];
    // Android fixes a repeating alarm's next instant by the time zone in which it was scheduled.
    const stands = (request: Request): boolean =>
      request.identifier !== idOf('daily') &&
      pendingIds.includes(request.identifier) &&
      scheduled.has(JSON.stringify(request));
    const requests = wanted.filter(({ identifier }) => identifier !== late);
    const changed = requests.filter((request) => !stands(request));
    const stale = pendingIds.filter((identifier) => identifier !== late && !wantedIds.includes(identifier));
    scheduled = new Set();

    // Cancelling first would leave nothing if the app were killed, and cancelling last could pass
    // the 64 that iOS keeps. So one stale reminder goes after each new one.
    for (const request of changed) {
      await Notifications.scheduleNotificationAsync(request);
      const replaced = stale.pop();
      if (replaced) await Notifications.cancelScheduledNotificationAsync(replaced);
    }
    for (const identifier of stale) await Notifications.cancelScheduledNotificationAsync(identifier);
    scheduled = new Set(requests.map((request) => JSON.stringify(request)));
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await setChannel();
    return permissionOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  openSystemSettings: () => openSettings(),

  onTap(handler) {
    const deliver = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      const link = response.notification.request.content.data?.link;
      if (typeof link === 'string') handler(link);
      Notifications.clearLastNotificationResponse();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
