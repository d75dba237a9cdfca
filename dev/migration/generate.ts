// Writes the migration from the last released format to the schema, and the SQL that the app bundles.
// A format is released once it has a fixture. Until then its migration is written anew each time.
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { applyMigrations } from '@/db/migrate';
import { SCHEMA } from '@/db/schema/all';

import { migrationFor, statementsBetween, type Structure, structureOf } from './rebuild';
import { inMemory } from '../scripts/sqlite';

const FOLDER = 'src/db/migrations';
const FIXTURES = 'test/fixtures';

const sqlIn = (folder: string): string[] =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));

/** drizzle-kit only spells the tables out. Its own rebuilds copy columns that the old table lacks. */
async function wantedStructure(): Promise<Structure> {
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(SCHEMA),
  );
  const database = await inMemory();
  await database.exec(statements.join('\n').replace(/^\);/gm, ') STRICT;'));
  return structureOf(database);
}

async function generate(): Promise<void> {
  const formats = readdirSync(FIXTURES).filter((name) => name.startsWith('format-'));
  const released = sqlIn(FOLDER).slice(0, formats.length);
  const database = await inMemory();
  await applyMigrations(database, released);
  const wanted = await wantedStructure();
  const next = await migrationFor(database, wanted, sqlIn(`${FOLDER}/next`));
  const migrations = next ? [...released, `${next}\n`] : released;

  for (const format of formats) {
    await applyMigrations(await inMemory(readFileSync(`${FIXTURES}/${format}/database.db`)), migrations);
  }

  const file = `${FOLDER}/${String(formats.length).padStart(4, '0')}_format_${formats.length + 1}.sql`;
  if (next) writeFileSync(file, `${next}\n`);
  else rmSync(file, { force: true });
  const latest = statementsBetween({ tables: new Map(), indexes: [] }, wanted);
  for (const [name, sql] of Object.entries({ bundle: migrations, latest })) {
    writeFileSync(`${FOLDER}/${name}.json`, `${JSON.stringify(sql, null, 2)}\n`);
  }
}

void generate();
