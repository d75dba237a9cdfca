import { addDueInstances } from '@/db/bills/instances';
import { purgeOldTrash } from '@/db/ledger/trash';
import { createTodaysTasks } from '@/db/records/chore-tasks';

import type { AppContext } from './context';

/** Brings the data up to today. Running it twice changes nothing. */
export function catchUp({ database }: AppContext): Promise<void> {
  return database.write(async (writer) => {
    await addDueInstances(writer);
    await purgeOldTrash(writer);
    await createTodaysTasks(writer);
  });
}
