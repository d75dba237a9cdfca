import { DRAFT_FILE, LIVE_FILE } from '@/constants/files';
import { checkIntegrity, passes } from '@/db/damage';
import { databaseOn, type Writer } from '@/db/database';
import { migrate } from '@/db/migrate';
import type { Connection } from '@/services/database';
import type { Services } from '@/services/services';

import type { AppContext } from '../context';
import { withDraft } from './draft';

// These work on the household's file as a whole, since nothing in it can be relied on.

/** Whether its rows can be replaced in place. SQLite would not notice all damage, and would keep some. */
export const isLiveFileSound = ({ database }: AppContext): Promise<boolean> =>
  database.readExclusive((connection) => passes(checkIntegrity(connection, 'quick_check')));

/** Holds the queue, if the database got as far as having one. */
export const whileIdle = (services: Services, job: () => Promise<void>): Promise<void> =>
  services.database.open().then((connection) => databaseOn(connection, services).exclusive(job), job);

/** Lets `fill` fill a new database, which only then takes the old one's place. Start the app again after it. */
export const replaceLiveFile = (
  services: Services,
  fill: (connection: Connection, writer: Writer) => Promise<void>,
  beforeReplacing?: () => Promise<void>,
): Promise<void> =>
  withDraft(services, async () => {
    await services.backups.open(DRAFT_FILE, async (draft) => {
      await migrate(draft);
      await databaseOn(draft, services).exclusive(fill);
    });
    await whileIdle(services, async () => {
      await beforeReplacing?.();
      await services.database.close();
      await services.backups.move(DRAFT_FILE, LIVE_FILE);
    });
  });
