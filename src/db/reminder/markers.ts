import { eq } from 'drizzle-orm';

import type { Lead } from '@/domain/reminder/summary';
import type { Day } from '@/utils/days';

import type { Writer } from '../database';
import { cravings } from '../schema/savings';
import { namedCravings } from '../schema/settings';
import { getSettings, updateSettings } from '../settings';

// No code of ours runs when a reminder fires. So what the next one says is noted when it is planned,
// and counts as said once its time has passed.

export async function noteNextReminder(
  writer: Writer,
  at: number | null,
  leads: readonly Lead[],
): Promise<void> {
  const named = leads
    .filter(({ topic }) => topic === 'cravings')
    .map(({ id, count }) => ({ cravingId: id, thoughtCount: count }));
  // Most queries read the settings, and would all be read again.
  if ((await getSettings(writer)).nextReminderAt !== at) await updateSettings(writer, { nextReminderAt: at });
  await writer.db.delete(namedCravings);
  if (named.length > 0) await writer.db.insert(namedCravings).values(named);
}

export async function noteReminderGiven(writer: Writer, day: Day): Promise<void> {
  await writer.db
    .update(cravings)
    .set({ lastRemindedCount: namedCravings.thoughtCount })
    .from(namedCravings)
    .where(eq(cravings.id, namedCravings.cravingId));
  await updateSettings(writer, { remindedOn: day });
  await noteNextReminder(writer, null, []);
}
