import { LIVE_FILE } from '@/constants/files';
import { findViolations } from '@/db/invariants/violations';
import { exportBackup } from '@/workflows/backup/export';
import { restoreBackup } from '@/workflows/backup/restore';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { discardStaged } from '@/workflows/backup/stage';
import { keepWeeklyCopy } from '@/workflows/backup/upkeep';
import { catchUp } from '@/workflows/catch-up';
import { eraseAll } from '@/workflows/erase-all';

import { addSampleHousehold } from '../../../dev/sample/household';
import { bytesOf } from '../../fakes/database';
import { edited, exported, importInto, staged } from '../../support/backups';
import { columnsOf, openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

test('with every table and column filled, export, erase and import gives equal rows and photo bytes', async () => {
  const home = await openFullHousehold();
  const unfilled = [];
  for (const [table, column] of await columnsOf(home)) {
    const [[filled]] = await home.sql(`SELECT count("${column}") FROM ${table}`);
    if (filled === 0) unfilled.push(`${table}.${column}`);
  }
  expect(unfilled).toEqual([]);

  const before = await dump(home);
  const backup = await exported(home);
  await eraseAll(home);
  expect(home.services.photos.files.size).toBe(0);
  await importInto(home, backup);

  expect(await dump(home)).toEqual(before);
  expect(home.services.photos.files).toEqual(PHOTOS);
});

test('the sample household keeps every rule and arrives equal on another phone', async () => {
  const [home, other] = [await openHousehold(), await openHousehold({ currency: 'JPY' })];
  await home.write(addSampleHousehold);
  await catchUp(home);
  expect(await home.read(findViolations)).toEqual([]);
  await importInto(other, await exported(home));
  expect(await dump(other)).toEqual(await dump(home));
});

test('an import leaves the schema and the connection as they were', async () => {
  const home = await openFullHousehold();
  const state = async () => [
    await home.sql('SELECT name, sql FROM sqlite_schema ORDER BY name'),
    await home.sql('SELECT * FROM pragma_foreign_keys, pragma_journal_mode, pragma_cache_size'),
    await home.sql(`SELECT name FROM pragma_database_list WHERE name <> 'temp'`),
  ];
  const before = await state();
  await importInto(home, await exported(home));
  expect(await state()).toEqual(before);
});

test('the preview gives the date, the currency and the counts of both sides, and changes nothing', async () => {
  const source = await openFullHousehold();
  source.clock.set('2027-01-08T18:30:00Z');
  const backup = await exported(source);
  expect(source.services.backups.shared[0].name).toBe('cubbybook-2027-01-08.db');

  const home = await openHousehold({ currency: 'JPY' });
  const before = await dump(home);
  const preview = await staged(home.services, backup);
  expect(preview).toMatchObject({
    madeAt: Date.parse('2027-01-08T18:30:00Z'),
    incoming: { currency: 'EUR', counts: { ledger: 6, shopping: 1, wardrobe: 2 } },
    current: { currency: 'JPY', counts: { ledger: 0, shopping: 0, wardrobe: 0 } },
  });
  await discardStaged(home.services, preview);
  expect(await dump(home)).toEqual(before);
  expect(await home.services.backups.list()).toEqual([LIVE_FILE]);
});

test('a restore fired twice at once has one effect', async () => {
  const home = await openFullHousehold();
  const preview = await staged(home.services, await exported(home));
  await Promise.all([restoreBackup(home, preview), restoreBackup(home, preview)]);
  expect(await listSafetyCopies(home.services)).toHaveLength(1);
});

test('an old backup is caught up to today', async () => {
  const home = await openHousehold({ now: '2027-03-10' });
  await importInto(home, await exported(await openFullHousehold()));
  expect(await home.sql(`SELECT due_date FROM bill_instances WHERE status = 'pending' ORDER BY 1`)).toEqual([
    ['2027-02-05'],
    ['2027-03-05'],
  ]);
});

test('keys are worked out from the names, whatever the file says', async () => {
  const home = await openFullHousehold();
  const before = await dump(home);
  await importInto(
    home,
    await edited(
      await exported(home),
      `UPDATE items SET name_key = 'x'; UPDATE list_lines SET unit_key = id`,
    ),
  );
  expect(await dump(home)).toEqual(before);
});

describe('photos', () => {
  /** Logs each step of progress, and each photo once it has been read or written. */
  function watch(photos, method) {
    const events = [];
    const original = photos[method];
    photos[method] = (name, bytes) => original(name, bytes).finally(() => events.push(name));
    return [events, ({ done, total }) => events.push(`${done}/${total}`)];
  }

  test('they go out and come in one at a time, with progress', async () => {
    const [home, other] = [await openFullHousehold(), await openHousehold()];
    const [reads, onRead] = watch(home.services.photos, 'read');
    await exportBackup(home, onRead);
    const [writes, onWrite] = watch(other.services.photos, 'write');
    await restoreBackup(other, await staged(other.services, home.services.backups.shared[0].bytes), onWrite);
    expect(reads).toEqual(['0/2', 'coat.jpg', '1/2', 'scarf.jpg']);
    expect(writes).toEqual(reads);
  });

  test('one that is missing stops neither the export nor the import', async () => {
    const [home, other] = [await openFullHousehold(), await openHousehold()];
    await home.services.photos.remove('coat.jpg');
    await importInto(other, await exported(home));
    expect(await other.services.photos.list()).toEqual(['scarf.jpg']);
  });

  test('one that no piece names is not unpacked', async () => {
    const home = await openHousehold();
    const backup = await exported(await openFullHousehold());
    await importInto(home, await edited(backup, `INSERT INTO backup_photos VALUES ('../x.jpg', x'01')`));
    expect(home.services.photos.files).toEqual(PHOTOS);
  });

  test('one that cannot be written leaves the old data and no new files, and a retry works', async () => {
    const home = await openHousehold();
    const { photos } = home.services;
    const before = await dump(home);
    const preview = await staged(home.services, await exported(await openFullHousehold()));
    const { write } = photos;
    jest
      .spyOn(photos, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('No space left'));

    await expect(restoreBackup(home, preview)).rejects.toThrow('No space left');
    expect(await dump(home)).toEqual(before);
    expect(await photos.list()).toEqual([]);
    expect(await listSafetyCopies(home.services)).toEqual([]);

    await restoreBackup(home, preview);
    expect(photos.files).toEqual(PHOTOS);
  });
});

describe('Erase all', () => {
  test('it leaves a new household, with no trace in the file and no other files or reminders', async () => {
    const home = await openFullHousehold();
    const { backups, database, photos, reminders } = home.services;
    const cancelAll = jest.spyOn(reminders, 'cancelAll');
    await keepWeeklyCopy(home);
    await staged(home.services, await exported(home));

    expect(await eraseAll(home)).toBe(true);

    const funds = [expect.arrayContaining(['nest_egg']), expect.arrayContaining(['reward'])];
    expect(await dump(home)).toEqual({ ...(await dump(await openHousehold())), jars: funds });
    expect(Buffer.from(bytesOf((await database.open()).raw)).includes('Birthday money')).toBe(false);
    expect([await backups.list(), backups.shared, await photos.list()]).toEqual([[LIVE_FILE], [], []]);
    expect(cancelAll).toHaveBeenCalled();
  });

  test('it says so when files are left, and still removes the rest', async () => {
    const home = await openFullHousehold();
    await keepWeeklyCopy(home);
    jest.spyOn(home.services.photos, 'remove').mockRejectedValueOnce(new Error('busy'));
    expect(await eraseAll(home)).toBe(false);
    expect(await listSafetyCopies(home.services)).toEqual([]);
    expect(await eraseAll(home)).toBe(true);
  });
});
