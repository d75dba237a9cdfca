import { DRAFT_FILE, LIVE_FILE } from '@/constants/files';
import { databaseOn } from '@/db/database';
import { migrate } from '@/db/migrate';
import type { BackupPreview, OnProgress } from '@/domain/backup/backup';
import type { Services } from '@/services/services';

import { inTurn } from './in-turn';
import { importStaged } from './restore';
import { withSafetyCopy } from './safety-copies';
import { consumeStaged } from './stage';

// These work on the household's file as a whole, since nothing in it can be relied on.

/** Holds the queue, if the database got as far as having one. */
const whileIdle = (services: Services, job: () => Promise<void>): Promise<void> =>
  services.database.open().then((connection) => databaseOn(connection, services).exclusive(job), job);

export const shareRawFile = (services: Services): Promise<void> =>
  inTurn(async () => {
    await whileIdle(services, () => services.backups.copy(LIVE_FILE, DRAFT_FILE));
    await services.backups.share(DRAFT_FILE, LIVE_FILE);
  });

/** Builds a new database from the backup that was previewed. Only then is the old file set aside. */
export const rebuildFromBackup = (
  services: Services,
  preview: BackupPreview,
  onProgress?: OnProgress,
): Promise<void> =>
  consumeStaged(services, preview, async () => {
    const { backups, database } = services;
    await backups.remove(DRAFT_FILE);
    await backups.open(DRAFT_FILE, async (draft) => {
      await migrate(draft);
      await databaseOn(draft, services).exclusive((_, writer) =>
        importStaged(services, draft, writer, onProgress),
      );
    });
    await whileIdle(services, async () => {
      await withSafetyCopy(services, 'recovery');
      await database.close();
      await backups.move(DRAFT_FILE, LIVE_FILE);
    });
  });
