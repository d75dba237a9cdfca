// Gathers drizzle-kit's SQL files into the JSON that the app bundles. drizzle-kit cannot write
// STRICT, so each table gets it here.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = 'src/db/migrations';

const migrations = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => {
    const path = join(FOLDER, name);
    const sql = readFileSync(path, 'utf8').replace(/^\);/gm, ') STRICT;');
    writeFileSync(path, sql);
    return sql;
  });

writeFileSync(join(FOLDER, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
