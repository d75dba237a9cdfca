import { DRAFT_FILE } from '@/constants/files';
import { addPhoto, listNamedPhotos, markAsBackup } from '@/db/backup/format';
import { updateSettings } from '@/db/settings';
import { inTransaction } from '@/db/transaction';
import type { OnProgress } from '@/domain/backup/backup';
import type { Connection } from '@/services/database';
import type { PhotoStore } from '@/services/photos';

import type { AppContext } from '../context';
import { inTurn } from './in-turn';

/** One at a time, so that they are never in memory together. */
async function packPhotos(backup: Connection, photos: PhotoStore, onProgress?: OnProgress): Promise<void> {
  const names = await listNamedPhotos(backup);
  for (const [done, name] of names.entries()) {
    onProgress?.({ done, total: names.length });
    const bytes = await photos.read(name);
    if (bytes?.length) await addPhoto(backup, name, bytes);
  }
}

/** Writes everything into one file and hands it to the share sheet. */
export const exportBackup = ({ database, services }: AppContext, onProgress?: OnProgress): Promise<void> =>
  inTurn(async () => {
    const { backups, photos } = services;
    await backups.remove(DRAFT_FILE);
    try {
      const { now, today } = await database.readExclusive(async (connection, moment) => {
        await connection.query('VACUUM INTO ?', [backups.pathOf(DRAFT_FILE)]);
        return moment;
      });
      await backups.open(DRAFT_FILE, (backup) =>
        inTransaction(backup, async () => {
          await markAsBackup(backup, now, today);
          await packPhotos(backup, photos, onProgress);
        }),
      );
      await backups.share(DRAFT_FILE, `cubbybook-${today}.db`);
      await database.write(updateSettings, { exportedOn: today });
    } finally {
      await backups.remove(DRAFT_FILE);
    }
  });
