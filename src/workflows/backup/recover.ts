import { DRAFT_FILE, LIVE_FILE } from '@/constants/files';
import type { BackupPreview, OnProgress } from '@/domain/backup/backup';
import type { Services } from '@/services/services';

import { inTurn } from './in-turn';
import { replaceLiveFile, whileIdle } from './live-file';
import { askForReminder, importStaged } from './restore';
import { withSafetyCopy } from './safety-copies';
import { consumeStaged } from './stage';

export const shareRawFile = (services: Services): Promise<void> =>
  inTurn(async () => {
    await whileIdle(services, () => services.backups.copy(LIVE_FILE, DRAFT_FILE));
    await services.backups.share(DRAFT_FILE, LIVE_FILE);
  });

/** Builds a new database from the backup that was previewed. Only then is the old file set aside. */
export async function rebuildFromBackup(
  services: Services,
  preview: BackupPreview,
  onProgress?: OnProgress,
): Promise<void> {
  // First, because afterwards the screens have no database until the app has started again.
  await askForReminder(services, preview);
  await consumeStaged(services, preview, () =>
    replaceLiveFile(
      services,
      (draft, writer) => importStaged(services, draft, writer, onProgress),
      () => withSafetyCopy(services, 'recovery'),
    ),
  );
}
