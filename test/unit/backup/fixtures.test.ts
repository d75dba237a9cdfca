import { readFileSync } from 'node:fs';

import { findViolations } from '@/db/invariants';
import { latestVersion } from '@/db/migrate';
import { range } from '@/utils/collections';

import { memoryConnection } from '../../fakes/database';
import { importInto } from '../../support/backups';
import { PHOTOS } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

// A format's files are made once, by `npm run fixture`, and never again: they stand for what is on users' phones.
describe.each(range(latestVersion(), 1))('format %d', (version) => {
  const fixture = (name) => readFileSync(`test/fixtures/format-${version}/${name}.db`);
  const openDatabase = async () => openHousehold({ connection: await memoryConnection(fixture('database')) });

  test('its database opens, with its figures and every rule intact', async () => {
    const home = await openDatabase();
    expect(await home.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(await home.read(findViolations)).toEqual([]);
    expect(await home.sql('SELECT count(*), sum(amount) FROM expenses')).toEqual([[7, 108_429]]);
    expect(await home.sql('SELECT sum(amount) FROM jar_moves')).toEqual([[13_650]]);
    expect(await home.sql('SELECT name, quantity FROM items')).toEqual([['Äpfel 牛乳', 3000]]);
  });

  test('its backup imports as the same rows, with its photos', async () => {
    const home = await openHousehold();
    await importInto(home, fixture('backup'));
    expect(await dump(home)).toEqual(await dump(await openDatabase()));
    expect(home.services.photos.files).toEqual(PHOTOS);
  });
});
