import { LIVE_FILE } from '@/constants/files';
import { openDatabase, openedOnce } from '@/device/sqlite';
import type { Connection, DatabaseService } from '@/services/database';

import { withPhotosAsText } from './bytes';

/** The last page's worker can outlive it and hold the files a moment longer. Only a new worker can try again. */
function reloadIfHeld(error: unknown): Promise<never> {
  if (!String(error).includes('NoModificationAllowedError')) throw error;
  location.reload();
  return new Promise(() => undefined);
}

const database = openedOnce(() => openDatabase(LIVE_FILE).catch(reloadIfHeld));
const adapted = new WeakMap<Connection, Connection>();

export const browserDatabase: DatabaseService = {
  async open() {
    const opened = await database.open();
    const connection = adapted.get(opened) ?? withPhotosAsText(opened);
    adapted.set(opened, connection);
    return connection;
  },
  close: database.close,
};
