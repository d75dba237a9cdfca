import type { Day } from '@/utils/days';
import type { Time } from '@/utils/local-time';

/** `denied` means that the system will not ask again, so only its settings can allow it. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface Reminder {
  title: string;
  body: string;
  /** What a tap opens. */
  link: string;
}

export interface DatedReminder extends Reminder {
  day: Day;
  /** The reminder's time on that day, in milliseconds since the epoch. */
  at: number;
}

/** The coming days: one text for them all, or one for each day that has something. */
export type ReminderSummary = { daily: Reminder } | { dated: DatedReminder[] };

/** Local notifications. Their text is fixed when they are scheduled. */
export interface ReminderScheduler {
  /** Replaces whatever was planned, except a reminder that is due and that the system is late with. */
  schedule(time: Time, summary: ReminderSummary): Promise<void>;
  cancelAll(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Hands over each tap's link once, beginning with a tap that started the app. Returns the way to stop. */
  onTap(handler: (link: string) => void): () => void;
}
