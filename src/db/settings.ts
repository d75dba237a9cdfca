import { found } from '@/domain/rule-error';
import type { Settings } from '@/domain/settings';

import type { Reader, Writer } from './database';
import { settings } from './schema/settings';

export async function getSettings({ db }: Reader): Promise<Settings> {
  return found(await db.select().from(settings).get());
}

/** The currency is left out, because changing it rescales every amount. */
export async function updateSettings(
  { db }: Writer,
  changes: Partial<Omit<Settings, 'currency'>>,
): Promise<void> {
  await db.update(settings).set(changes);
}
