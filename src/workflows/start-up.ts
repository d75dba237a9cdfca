import { isDamage } from '@/db/damage';
import { databaseOn, enlargePageCache } from '@/db/database';
import { isErasing } from '@/db/erasing';
import { addDefaults } from '@/db/first-run';
import { isOutdated, migrate } from '@/db/migrate';
import { RuleError } from '@/domain/rule-error';
import type { Services } from '@/services/services';

import { withSafetyCopy } from './backup/safety-copies';
import { catchUp } from './catch-up';
import type { AppContext } from './context';
import { finishErasing } from './erase-all';

/**
 * Opens the database and makes it ready for the first screen. A step that the app can open without,
 * as it must on a full disk, reports its failure to `onSkipped`.
 */
export async function startUp(services: Services, onSkipped?: (error: unknown) => void): Promise<AppContext> {
  const skip = (error: unknown): void => {
    if (isDamage(error)) throw error;
    onSkipped?.(error);
  };
  const database = databaseOn(await services.database.open(), services);
  const app = { database, services };
  const erasing = await database.exclusive(async (connection) => {
    if (await isOutdated(connection)) await withSafetyCopy(services, 'migration').catch(skip);
    await migrate(connection);
    const [unfinished] = await Promise.all([isErasing(connection), enlargePageCache(connection)]);
    return unfinished;
  });
  if (erasing && !(await finishErasing(app))) skip(new RuleError('backup.erase.incomplete'));
  await database.write(addDefaults, services.locale().currency);
  await catchUp(app).catch(skip);
  return app;
}
