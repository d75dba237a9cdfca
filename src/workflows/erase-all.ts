import { DRAFT_FILE, STAGED_FILE } from '@/constants/files';
import { addDefaults } from '@/db/first-run';
import { refillTables } from '@/db/tables';
import type { Services } from '@/services/services';

import { inTurn } from './backup/in-turn';
import { listSafetyCopies } from './backup/safety-copies';
import type { AppContext } from './context';

async function removeCopies(services: Services): Promise<void> {
  const copies = (await listSafetyCopies(services)).map(({ file }) => file);
  for (const file of [...copies, STAGED_FILE, DRAFT_FILE]) await services.backups.remove(file);
}

async function removePhotos({ photos }: Services): Promise<void> {
  for (const name of await photos.list()) await photos.remove(name);
}

/**
 * Leaves the app as it was installed. If it throws, nothing was erased; if it gives false, the
 * records are gone but some of their traces are not.
 */
export const eraseAll = ({ database, services }: AppContext): Promise<boolean> =>
  inTurn(async () => {
    await database.exclusive((connection, writer) =>
      refillTables(connection, () => addDefaults(writer, services.locale().currency)),
    );
    const removals = await Promise.allSettled([
      services.reminders.cancelAll(),
      removeCopies(services),
      removePhotos(services),
      services.backups.clearTemporaryFiles(),
    ]);
    // Deleted rows stay readable in the file until it is rewritten, which may need the space just freed.
    const rewriting = await Promise.allSettled([
      database.exclusive((connection) => connection.exec('VACUUM')),
    ]);
    return [...removals, ...rewriting].every(({ status }) => status === 'fulfilled');
  });
