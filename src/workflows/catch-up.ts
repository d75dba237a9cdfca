import { addDueInstances } from '@/db/bills/instances';
import { createTodaysTasks } from '@/db/records/chore-tasks';
import { ageTrash } from '@/db/trash-dates';
import { withDaySeen } from '@/domain/wrong-clock';

import type { AppContext } from './context';

/** Brings the data up to today. Running it twice changes nothing. */
export async function catchUp({ database, services: { phoneState } }: AppContext): Promise<void> {
  const { seenDays = [] } = await phoneState.read();
  const today = await database.write(async (writer) => {
    await addDueInstances(writer);
    if (writer.today !== seenDays.at(-1)) await ageTrash(writer, seenDays);
    await createTodaysTasks(writer);
    return writer.today;
  });
  if (today !== seenDays.at(-1)) await phoneState.update({ seenDays: withDaySeen(seenDays, today) });
}
