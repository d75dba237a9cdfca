import { LIVE_FILE } from '@/constants/files';
import { keepWeeklyCopy } from '@/workflows/backup/upkeep';
import { eraseAll } from '@/workflows/erase-all';
import { startUp } from '@/workflows/start-up';

import { exported, importInto } from '../../support/backups';
import { openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump } from '../../support/household';

/** Nothing that follows the deletion of the records happens. */
async function interruptedErase(home) {
  const { backups, photos, database } = home.services;
  const connection = await database.open();
  const { exec } = connection;
  const killed = () => Promise.reject(new Error('killed'));
  jest.spyOn(backups, 'remove').mockImplementation(killed);
  jest.spyOn(photos, 'remove').mockImplementation(killed);
  jest.spyOn(connection, 'exec').mockImplementation((sql) => (sql === 'VACUUM' ? killed() : exec(sql)));
  expect(await eraseAll(home)).toBe(false);
  jest.restoreAllMocks();
}

test('an interrupted Erase all is finished by the next start, and by no later one', async () => {
  const home = await openFullHousehold();
  const { backups, photos } = home.services;
  await keepWeeklyCopy(home);
  await interruptedErase(home);
  expect(photos.files).toEqual(PHOTOS);

  await startUp(home.services);
  expect([await backups.list(), await photos.list()]).toEqual([[LIVE_FILE], []]);
  expect(Buffer.from(backups.bytesOf(LIVE_FILE)).includes('Birthday money')).toBe(false);

  const clear = jest.spyOn(backups, 'clearTemporaryFiles');
  await startUp(home.services);
  expect(clear).not.toHaveBeenCalled();
});

test('finishing late spares what was added or restored since', async () => {
  const home = await openFullHousehold();
  const backup = await exported(home);
  const before = await dump(home);
  await interruptedErase(home);
  await importInto(home, backup);
  await startUp(home.services);
  expect(await dump(home)).toEqual(before);
  expect(home.services.photos.files).toEqual(PHOTOS);
});
