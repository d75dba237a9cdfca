import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { findViolations } from '@/db/invariants/violations';
import { applyMigrations, versionOf } from '@/db/migrate';
import bundled from '@/db/migrations/bundle.json';
import { nextCopy } from '@/domain/backup/safety-copy';
import { restoreBackup } from '@/workflows/backup/restore';
import { stageBackup } from '@/workflows/backup/stage';

import { bytesOf, memoryConnection } from '../../fakes/database';
import { importInto } from '../../support/backups';
import { cellsOf, openHousehold } from '../../support/household';

// A format's files are made once, by `npm run fixture`, and never again: they stand for what is on users' phones.
describe.each(readdirSync('test/fixtures').filter((name) => name.startsWith('format-')))('%s', (format) => {
  const fixture = (name) => readFileSync(`test/fixtures/${format}/${name}.db`);

  /**
   * Every cell that the file must have once it is opened. Each module in `upgrades/<format>/` is given
   * the tables, and says what becomes of some. All that none of them mentions must stay as it was.
   */
  async function intendedCells(name) {
    const { backup_info, backup_photos, ...tables } = await cellsOf(await memoryConnection(fixture(name)));
    const folder = `${__dirname}/upgrades/${format}`;
    const upgrades = existsSync(folder) ? readdirSync(folder) : [];
    for (const file of upgrades)
      Object.assign(tables, jest.requireActual(`${folder}/${file}`).upgrade(tables));
    return tables;
  }

  async function expectWhole(home, name) {
    const cells = await cellsOf(await home.services.database.open());
    const newTables = Object.fromEntries(Object.keys(cells).map((table) => [table, []]));
    expect(cells).toStrictEqual({ ...newTables, ...(await intendedCells(name)) });
    expect(await home.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(await home.read(findViolations)).toEqual([]);
  }

  test('its database opens, cell for cell', async () => {
    await expectWhole(
      await openHousehold({ connection: await memoryConnection(fixture('database')) }),
      'database',
    );
  });

  test('its backup imports, cell for cell and with its photos', async () => {
    const home = await openHousehold();
    await importInto(home, fixture('backup'));
    await expectWhole(home, 'backup');
    const photos = await (
      await memoryConnection(fixture('backup'))
    ).query('SELECT name, bytes FROM backup_photos');
    expect(photos.length).toBeGreaterThan(1);
    expect(home.services.photos.files).toEqual(new Map(photos));
  });

  test('its safety copy restores, cell for cell', async () => {
    const home = await openHousehold();
    const { backups, files, clock } = home.services;
    const copy = nextCopy([], 'weekly', clock.now());
    await backups.receive(files.offer(copy.file, fixture('database')), copy.file);
    await restoreBackup(home, await stageBackup(home.services, copy));
    await expectWhole(home, 'database');
  });

  describe('a migration that is cut short leaves it whole', () => {
    // The last stands for a later format, so that the newest has one to go through as well.
    const migrations = [
      ...bundled,
      `CREATE TABLE later (note TEXT);\nINSERT INTO later SELECT hex(zeroblob(20000)) FROM expenses;\nDELETE FROM packs;\n`,
    ];

    async function start() {
      const connection = await memoryConnection(fixture('database'));
      const [version, cells] = [await versionOf(connection), await cellsOf(connection)];
      return { connection, version, cells, next: migrations.slice(0, version + 1) };
    }

    test('by a kill at any statement', async () => {
      const { version, cells, next } = await start();
      for (let lifespan = 0; ; lifespan++) {
        const connection = await memoryConnection(fixture('database'));
        const { exec } = connection;
        let left = lifespan;
        // Once killed, not even a ROLLBACK runs.
        connection.exec = async (script) => {
          for (const statement of script.split(/;$/m)) {
            if (left-- <= 0) throw new Error('killed');
            await exec(statement);
          }
        };
        const failure = await applyMigrations(connection, next).catch(String);
        const reopened = await memoryConnection(bytesOf(connection.raw));
        if ((await versionOf(reopened)) > version) return expect(lifespan).toBeGreaterThan(4);
        expect(failure).toBe('Error: killed');
        expect(await cellsOf(reopened)).toEqual(cells);
      }
    });

    test('by a disk that fills at any page', async () => {
      const { connection, version, cells, next } = await start();
      const [[pages]] = await connection.query('PRAGMA page_count');
      for (let room = 0; ; room++) {
        await connection.exec(`PRAGMA max_page_count = ${pages + room}`);
        const failure = await applyMigrations(connection, next).catch(String);
        if (!failure) return expect(room).toBeGreaterThan(0);
        expect(failure).toMatch('disk is full');
        expect([await versionOf(connection), await cellsOf(connection)]).toEqual([version, cells]);
      }
    });
  });
});
