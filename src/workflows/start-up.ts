import { databaseOn } from '@/db/database';
import { furnish } from '@/db/first-run';
import { migrate } from '@/db/migrate';
import type { Services } from '@/services/services';

import { catchUp } from './catch-up';
import type { AppContext } from './context';

/** Opens the database and makes it ready for the first screen. */
export async function startUp(services: Services): Promise<AppContext> {
  const database = databaseOn(await services.database.open(), services);
  const app = { database, services };
  await database.exclusive((connection) => migrate(connection));
  await database.write(furnish, services.locale().currency);
  await catchUp(app);
  return app;
}
