import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Reminder, ReminderPermission, ReminderScheduler } from '@/services/reminders';
import type { Day } from '@/utils/days';
import type { Time } from '@/utils/local-time';

interface PlannedReminder extends Reminder {
  /** Null on the one that repeats. */
  day: Day | null;
  time: Time;
}

interface NotificationCentre {
  permission: ReminderPermission;
  planned: PlannedReminder[];
  /** The link of a tap that the app has not taken yet. */
  tapped: string | null;
  systemSettingsOpened: boolean;
}

/** What a phone's system would hold. It lasts across reloads. */
export const useNotificationCentre = create<NotificationCentre>()(
  persist(
    (): NotificationCentre => ({
      permission: 'undetermined',
      planned: [],
      tapped: null,
      systemSettingsOpened: false,
    }),
    { name: 'notifications' },
  ),
);

const { getState, setState, subscribe } = useNotificationCentre;
let restarting = false;

export const browserReminders: ReminderScheduler = {
  async schedule(time, summary) {
    const reminders = 'daily' in summary ? [{ ...summary.daily, day: null }] : summary.dated;
    setState({ planned: reminders.map((reminder) => ({ ...reminder, time })) });
  },
  cancelAll: async () => void setState({ planned: [] }),
  getPermission: async () => getState().permission,
  async requestPermission() {
    if (getState().permission === 'undetermined') setState({ permission: 'granted' });
    return getState().permission;
  },
  openSystemSettings: async () => void setState({ systemSettingsOpened: true }),
  onTap(handler) {
    const deliver = ({ tapped }: NotificationCentre): void => {
      if (tapped === null) return;
      setState({ tapped: null });
      handler(tapped);
    };
    deliver(getState());
    return subscribe((state) => !restarting && deliver(state));
  },
};

export const reminderControls = {
  plannedReminders: (): PlannedReminder[] => getState().planned,
  systemSettingsOpened: (): boolean => getState().systemSettingsOpened,
  /** As in the system's settings: the app learns of it when it is next resumed. */
  setReminderPermission: (permission: ReminderPermission): void =>
    void setState({ permission, systemSettingsOpened: false }),
  tapReminder: (link: string): void => void setState({ tapped: link }),
  /** Closes the app, and starts it by that tap. */
  startByReminder(link: string): void {
    restarting = true;
    setState({ tapped: link });
    location.assign('/');
  },
};
