import bundled from '@/db/migrations/bundle.json';
import { rebuildFromBackup, shareRawFile } from '@/workflows/backup/recover';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { stageBackup } from '@/workflows/backup/stage';
import { startUp } from '@/workflows/start-up';

import { memoryConnection } from '../../fakes/database';
import { fakeServices } from '../../fakes/services';
import { edited, exported, importInto, staged } from '../../support/backups';
import { openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

const RUBBISH = new Uint8Array(5000).fill(7);
const onFile = async (bytes) => fakeServices({ connection: await memoryConnection(bytes) });

async function rawFileOf(services) {
  await shareRawFile(services);
  return services.backups.shared.at(-1).bytes;
}

test('a database that will not open is not reset, and can be shared as it is', async () => {
  const services = await onFile(RUBBISH);
  await expect(startUp(services)).rejects.toThrow('not a database');
  expect(await rawFileOf(services)).toEqual(RUBBISH);
});

test('a backup takes its place, and the old file is set aside', async () => {
  const source = await openFullHousehold();
  const services = await onFile(RUBBISH);
  const preview = await staged(services, await exported(source));
  expect(preview.current).toBeNull();
  await rebuildFromBackup(services, preview);

  const reopened = await openHousehold({ connection: await services.database.open() });
  expect(await dump(reopened)).toEqual(await dump(source));
  expect(services.photos.files).toEqual(PHOTOS);
  expect(await listSafetyCopies(services)).toMatchObject([{ reason: 'recovery' }]);
});

test('a backup that is refused leaves the old file where it is', async () => {
  const services = await onFile(RUBBISH);
  const broken = await edited(await exported(await openFullHousehold()), 'UPDATE items SET quantity = -1');
  await expect(rebuildFromBackup(services, await staged(services, broken))).rejects.toThrow('brokenRule');
  expect(await rawFileOf(services)).toEqual(RUBBISH);
});

test('the raw file of a sound database can be imported', async () => {
  const [source, home] = [await openFullHousehold(), await openHousehold()];
  await importInto(home, await rawFileOf(source.services));
  expect(await dump(home)).toEqual(await dump(source));
});

test('a full disk skips the catch-up and says so, and the app opens', async () => {
  const home = await openFullHousehold();
  const before = await dump(home);
  await home.sql('PRAGMA max_page_count = 1');
  home.clock.set('2150-01-08');
  const skipped = [];
  await startUp(home.services, (error) => skipped.push(error.message));
  expect(skipped).toEqual(['database or disk is full']);
  expect(await dump(home)).toEqual(before);
});

describe('after an update with a migration', () => {
  const afterUpdate = async (job) => {
    bundled.push(`ALTER TABLE outfits ADD COLUMN season TEXT NOT NULL DEFAULT 'any'`);
    await job().finally(() => bundled.pop());
  };
  const seasons = (home) => home.sql('SELECT season FROM outfits');

  test('the first start keeps a copy in the old format, and later starts keep none', async () => {
    const home = await openFullHousehold();
    await afterUpdate(() => startUp(home.services).then(() => startUp(home.services)));
    expect(await seasons(home)).toEqual([['any']]);
    const copies = await listSafetyCopies(home.services);
    expect(copies).toMatchObject([{ reason: 'migration' }]);
    expect((await stageBackup(home.services, copies[0])).incoming.counts.ledger).toBe(6);
  });

  test('no room for that copy does not keep the app shut', async () => {
    const home = await openFullHousehold();
    jest.spyOn(home.services.backups, 'copy').mockRejectedValue(new Error('No space left on device'));
    await afterUpdate(() => startUp(home.services));
    expect(await seasons(home)).toEqual([['any']]);
  });

  test('an older backup is migrated on its way in', async () => {
    const backup = await exported(await openFullHousehold());
    const home = await openHousehold();
    await afterUpdate(async () => {
      await startUp(home.services);
      await importInto(home, backup);
      expect(await seasons(home)).toEqual([['any']]);
    });
  });
});
