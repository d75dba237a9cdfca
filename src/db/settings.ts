import { found } from '@/domain/rule-error';
import type { Settings } from '@/domain/settings';

import { remembered, type Writer } from './database';
import { settings } from './schema/settings';

export const getSettings = remembered(async ({ db }): Promise<Settings> =>
  found(await db.select().from(settings).get()),
);

/** The currency is left out, because changing it rescales every amount. */
export async function updateSettings(
  { db }: Writer,
  changes: Partial<Omit<Settings, 'currency'>>,
): Promise<void> {
  await db.update(settings).set(changes);
}
