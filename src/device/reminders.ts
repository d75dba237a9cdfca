import type { ReminderScheduler } from '@/services/reminders';

export const deviceReminders = {} as ReminderScheduler;
