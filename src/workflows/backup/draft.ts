import { DRAFT_FILE } from '@/constants/files';
import { addPhoto, listNamedPhotos, markAsBackup } from '@/db/backup/format';
import { checkIntegrity } from '@/db/damage';
import type { Writer } from '@/db/database';
import { inTransaction } from '@/db/transaction';
import type { OnProgress } from '@/domain/backup/backup';
import type { Connection } from '@/services/database';
import type { PhotoStore } from '@/services/photos';
import type { Services } from '@/services/services';

import type { AppContext } from '../context';
import { isSoundFile } from './safety-copies';

// The steps of writing a database file. There is one draft, so the caller holds the turn.

export type Moment = Pick<Writer, 'now' | 'today'>;

/** The job finds no draft, and leaves none. */
export async function withDraft<Result>({ backups }: Services, job: () => Promise<Result>): Promise<Result> {
  await backups.remove(DRAFT_FILE);
  try {
    return await job();
  } finally {
    await backups.remove(DRAFT_FILE);
  }
}

/** Copies the rows as they are now, without the traces of deleted ones. */
export const draftRows = ({ database, services }: AppContext): Promise<Moment> =>
  database.readExclusive(async (connection, { now, today }) => {
    await connection.query('VACUUM INTO ?', [services.backups.pathOf(DRAFT_FILE)]);
    return { now, today };
  });

/** Throws if the draft is damaged. If it has that from the household's file, recovery follows. */
export async function checkDraft({ database, services }: AppContext): Promise<void> {
  if (await isSoundFile(services, DRAFT_FILE)) return;
  await database.readExclusive((connection) => checkIntegrity(connection));
  throw new Error('The copy differs from the database');
}

/** One at a time, so that they are never in memory together. */
async function packPhotos(backup: Connection, photos: PhotoStore, onProgress?: OnProgress): Promise<void> {
  const names = await listNamedPhotos(backup);
  for (const [done, name] of names.entries()) {
    onProgress?.({ done, total: names.length });
    const bytes = await photos.read(name);
    if (bytes?.length) await addPhoto(backup, name, bytes);
  }
}

/** Makes a backup of the drafted rows: adds the date and the photos, and seals the file. */
export async function finishBackup(
  { backups, photos }: Services,
  { now, today }: Moment,
  onProgress?: OnProgress,
): Promise<void> {
  await backups.open(DRAFT_FILE, async (backup) => {
    // A draft that is cut short is thrown away, so it needs no way back.
    await backup.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF');
    await inTransaction(backup, async () => {
      await markAsBackup(backup, now, today);
      await packPhotos(backup, photos, onProgress);
    });
  });
  await backups.seal(DRAFT_FILE);
}
