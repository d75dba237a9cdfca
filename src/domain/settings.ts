import type { Day } from '@/utils/days';
import type { Time } from '@/utils/local-time';

import type { HomeCard } from './home';
import type { Language } from './language';

export const EXPIRY_WINDOWS = [3, 7, 14, 30] as const;
export const MAX_LOOK_AHEAD = 30;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** What the daily reminder can speak of. */
export const REMINDER_SUBJECTS = [
  'expiring',
  'low',
  'bills',
  'dates',
  'chores',
  'budgets',
  'cravings',
  'repairs',
] as const;
export type ReminderSubject = (typeof REMINDER_SUBJECTS)[number];

export interface Settings {
  reminderOn: boolean;
  reminderTime: Time;
  mutedSubjects: ReminderSubject[];
  /** Whether the user has answered Home's offer of the reminder. */
  reminderOffered: boolean;
  /** The instant of the next reminder that is planned. */
  nextReminderAt: number | null;
  /** The day of the last one whose time has passed. */
  remindedOn: Day | null;
  lookAheadDays: number;
  expiryWindow: (typeof EXPIRY_WINDOWS)[number];
  /** Whether Finish trip dates fresh goods by how long they keep. */
  usualDates: boolean;
  /** Whether a price typed in Finish trip is for the whole line. */
  lineTotals: boolean;
  /** Off for a family with one purse. It means nothing until there are two people. */
  splitsCosts: boolean;
  currency: string;
  /** The day on which the household's month begins, from 1 to 31. */
  monthStart: number;
  /** Null follows the system. */
  locale: Language | null;
  theme: (typeof THEME_CHOICES)[number];
  /** Empty until the user moves a card. */
  cardOrder: HomeCard[];
  hiddenCards: HomeCard[];
  showsWelcome: boolean;
  /** The day of the first start. */
  startedOn: Day;
  exportedOn: Day | null;
  /** The day on which Home's suggestion to export was last put off. */
  exportSnoozedOn: Day | null;
}

export const defaultSettings = (currency: string, startedOn: Day): Settings => ({
  reminderOn: false,
  reminderTime: '09:00',
  mutedSubjects: [],
  reminderOffered: false,
  nextReminderAt: null,
  remindedOn: null,
  lookAheadDays: 3,
  expiryWindow: 7,
  usualDates: false,
  lineTotals: false,
  splitsCosts: true,
  currency,
  monthStart: 1,
  locale: null,
  theme: 'system',
  cardOrder: [],
  hiddenCards: [],
  showsWelcome: true,
  startedOn,
  exportedOn: null,
  exportSnoozedOn: null,
});
