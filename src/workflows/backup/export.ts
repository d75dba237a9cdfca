import { DRAFT_FILE } from '@/constants/files';
import { checkIntegrity } from '@/db/damage';
import { updateSettings } from '@/db/settings';
import type { OnProgress } from '@/domain/backup/backup';

import type { AppContext } from '../context';
import { draftRows, finishBackup, type Moment, withDraft } from './draft';
import { inTurn } from './in-turn';

/**
 * Writes everything into one file and hands it to the share sheet, which does not tell whether it
 * arrived. So it does not count as a backup until `noteBackedUp` is given the result.
 */
export const exportBackup = (app: AppContext, onProgress?: OnProgress): Promise<Moment> =>
  inTurn(() =>
    withDraft(app.services, async () => {
      const moment = await draftRows(app);
      await finishBackup(app.services, moment, onProgress);
      await app.services.backups.share(DRAFT_FILE, `cubbybook-${moment.today}.db`);
      // SQLite copies some damage unawares. The share sheet need not wait for this, but the result must.
      await app.database.readExclusive((connection) => checkIntegrity(connection));
      return moment;
    }),
  );

export async function noteBackedUp({ database, services }: AppContext, made: Moment): Promise<void> {
  await database.write(updateSettings, { exportedOn: made.today });
  await services.phoneState.update({ backedUpAt: made.now });
}
