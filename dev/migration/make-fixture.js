// Writes a full database and a backup of the current format, which every later version must open.
// Run it once, to release the format. Its migration then holds its steps for good.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { latestVersion } from '@/db/migrate';

import { bytesOf } from '../../test/fakes/database';
import { exported } from '../../test/support/backups';
import { openFullHousehold } from '../../test/support/full-household';

async function makeFixture() {
  const folder = `test/fixtures/format-${latestVersion()}`;
  const home = await openFullHousehold();
  const backup = await exported(home);
  const database = bytesOf((await home.services.database.open()).raw);
  mkdirSync(folder, { recursive: true });
  // `wx` refuses to overwrite: a released format's files must stay as they are.
  writeFileSync(`${folder}/database.db`, database, { flag: 'wx' });
  writeFileSync(`${folder}/backup.db`, backup, { flag: 'wx' });
  rmSync('src/db/migrations/next', { recursive: true, force: true });
  console.log(`Wrote ${folder}`);
}

void makeFixture();
