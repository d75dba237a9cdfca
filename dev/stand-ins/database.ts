import { LIVE_FILE } from '@/constants/files';
import { openDatabase, openedOnce } from '@/device/sqlite';

/** The last page's worker can outlive it and hold the files a moment longer. Only a new worker can try again. */
function reloadIfHeld(error: unknown): Promise<never> {
  if (!String(error).includes('NoModificationAllowedError')) throw error;
  location.reload();
  return new Promise(() => undefined);
}

export const browserDatabase = openedOnce(() => openDatabase(LIVE_FILE).catch(reloadIfHeld));
