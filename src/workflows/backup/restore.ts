import { STAGED_FILE } from '@/constants/files';
import { hasIncomingPhotos, listNamedPhotos, readIncomingPhoto } from '@/db/backup/format';
import { replaceRows } from '@/db/backup/replace';
import type { Writer } from '@/db/database';
import type { BackupPreview, OnProgress } from '@/domain/backup/backup';
import type { Connection } from '@/services/database';
import type { Services } from '@/services/services';

import { catchUp } from '../catch-up';
import type { AppContext } from '../context';
import { withSafetyCopy } from './safety-copies';
import { consumeStaged } from './stage';

/** Fills a database from the staged backup. Photos are written before the commit, so no row lacks its own. */
export async function importStaged(
  { backups, photos }: Services,
  connection: Connection,
  writer: Writer,
  onProgress?: OnProgress,
): Promise<void> {
  const written: string[] = [];

  const unpackPhotos = async (): Promise<void> => {
    if (!(await hasIncomingPhotos(connection))) return;
    // The names come from the live table, whose CHECK lets only bare ones in. A name is an id and a
    // photo never changes, so one that is already here is left alone.
    const present = new Set(await photos.list());
    const names = (await listNamedPhotos(connection)).filter((name) => !present.has(name));
    for (const [done, name] of names.entries()) {
      onProgress?.({ done, total: names.length });
      const bytes = await readIncomingPhoto(connection, name);
      if (!bytes) continue;
      await photos.write(name, bytes);
      written.push(name);
    }
  };

  try {
    await replaceRows(connection, writer, backups.pathOf(STAGED_FILE), unpackPhotos);
  } catch (error) {
    await Promise.allSettled(written.map((name) => photos.remove(name)));
    throw error;
  }
}

/** Replaces the household's data with the backup that was previewed. */
export const restoreBackup = (
  app: AppContext,
  preview: BackupPreview,
  onProgress?: OnProgress,
): Promise<void> =>
  consumeStaged(app.services, preview, async () => {
    await app.database.exclusive((connection, writer) =>
      withSafetyCopy(app.services, 'import', () =>
        importStaged(app.services, connection, writer, onProgress),
      ),
    );
    // The import is committed, so this may not fail it. It runs again on each return to the app.
    await catchUp(app).catch(() => undefined);
  });
