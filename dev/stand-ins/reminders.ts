import type { ReminderScheduler } from '@/services/reminders';

export const browserReminders = {} as ReminderScheduler;
