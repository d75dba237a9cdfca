import { DRAFT_FILE, STAGED_FILE } from '@/constants/files';
import { listNamedPhotos } from '@/db/backup/format';
import type { Writer } from '@/db/database';
import { forgetTraces, noteTraces, readTraces, type Traces } from '@/db/erasing';
import { addDefaults } from '@/db/first-run';
import { refillTables } from '@/db/tables';
import type { Connection } from '@/services/database';
import type { Services } from '@/services/services';

import { inTurn } from './backup/in-turn';
import { replaceLiveFile } from './backup/live-file';
import { listSafetyCopies } from './backup/safety-copies';
import type { AppContext } from './context';

async function eraseRecords(services: Services, connection: Connection, writer: Writer): Promise<void> {
  const traces: Traces = {
    copies: (await listSafetyCopies(services)).map(({ file }) => file),
    photos: await services.photos.list(),
    backups: (await services.folders.listOwn()).map(({ name }) => name),
  };
  await refillTables(connection, async () => {
    await addDefaults(writer, services.locale().currency);
    await noteTraces(connection, traces);
  });
}

/** Tries every step, whatever becomes of the others. Gives whether all worked. */
async function removeTraces(services: Services, traces: Traces): Promise<boolean> {
  const { backups, folders, phoneState, photos, reminders } = services;
  const ownBackups = (await folders.listOwn()).filter(({ name }) => traces.backups.includes(name));
  const steps = [
    () => reminders.cancelAll(),
    () => phoneState.update({ automatic: undefined, backedUpAt: undefined }),
    ...[...traces.copies, STAGED_FILE, DRAFT_FILE].map((file) => () => backups.remove(file)),
    ...ownBackups.map((file) => () => folders.remove(file.uri)),
    ...traces.photos.map((name) => () => photos.remove(name)),
    () => backups.clearTemporaryFiles(),
  ];
  let complete = true;
  for (const step of steps) await step().catch(() => (complete = false));
  return complete;
}

/** All that follows the deletion of the records. Until it gives true, each start runs it again. */
export async function finishErasing({ database, services }: AppContext): Promise<boolean> {
  try {
    const traces = await database.readExclusive(readTraces);
    // A backup may have been restored since, with photos of the same names.
    const inUse = new Set(await database.readExclusive(listNamedPhotos));
    const complete = await removeTraces(services, {
      ...traces,
      photos: traces.photos.filter((name) => !inUse.has(name)),
    });
    await database.exclusive(async (connection) => {
      // Deleted rows stay readable in the file until it is rewritten, which may need the space just freed.
      await connection.exec('VACUUM');
      if (complete) await forgetTraces(connection);
    });
    return complete;
  } catch {
    return false;
  }
}

/**
 * Leaves the app as it was installed. If it throws, nothing was erased; if it gives false, the
 * records are gone but some of their traces are not.
 */
export const eraseAll = (app: AppContext): Promise<boolean> =>
  inTurn(async () => {
    await app.database.exclusive((connection, writer) => eraseRecords(app.services, connection, writer));
    return finishErasing(app);
  });

/** Erase all for a damaged file, whose rows cannot be deleted. Start the app again, which finishes it. */
export const eraseDamagedFile = (services: Services): Promise<void> =>
  inTurn(() => replaceLiveFile(services, (draft, writer) => eraseRecords(services, draft, writer)));
