import { updateSettings } from '@/db/settings';
import type { ReminderPermission } from '@/services/reminders';

import type { AppContext } from './context';

/** The reminder is on whatever the answer, so that allowing it later in the system's settings is enough. */
export async function turnReminderOn({ database, services }: AppContext): Promise<ReminderPermission> {
  const permission = await services.reminders.requestPermission();
  await database.write(updateSettings, { reminderOn: true, reminderOffered: true });
  return permission;
}
