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
  const added: string[] = [];

  const unpackPhotos = async (): Promise<void> => {
    if (!(await hasIncomingPhotos(connection))) return;
    const present = new Set(await photos.list());
    // The names come from the live tables, whose CHECKs let only bare ones in.
    const names = await listNamedPhotos(connection);
    for (const [done, name] of names.entries()) {
      onProgress?.({ done, total: names.length });
      // A photo never changes, so one here that differs or cannot be read is damaged.
      const own = present.has(name) ? await photos.read(name).catch(() => null) : null;
      const bytes = await readIncomingPhoto(connection, name, own);
      if (!bytes) continue;
      await photos.write(name, bytes);
      if (!present.has(name)) added.push(name);
    }
  };

  try {
    await replaceRows(connection, writer, backups.pathOf(STAGED_FILE), unpackPhotos);
  } catch (error) {
    await Promise.allSettled(added.map((name) => photos.remove(name)));
    throw error;
  }
}

/** A backup brings the reminder's switch to a new phone, but not the permission. Home says if it is lacking. */
export async function askForReminder({ reminders }: Services, { reminderOn }: BackupPreview): Promise<void> {
  if (reminderOn) await reminders.requestPermission().catch(() => undefined);
}

/** Replaces the household's data with the backup that was previewed. */
export async function restoreBackup(
  app: AppContext,
  preview: BackupPreview,
  onProgress?: OnProgress,
): Promise<void> {
  const { database, services } = app;
  await consumeStaged(services, preview, async () => {
    await database.exclusive((connection, writer) =>
      withSafetyCopy(services, 'import', () => importStaged(services, connection, writer, onProgress)),
    );
    // The import is committed, so this may not fail it. It runs again on each return to the app.
    await catchUp(app).catch(() => undefined);
  });
  await askForReminder(services, preview);
}
