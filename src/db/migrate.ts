import { RuleError } from '@/domain/rule-error';
import type { Connection } from '@/services/database';

import bundled from './migrations/bundle.json';
import latest from './migrations/latest.json';
import { inTransaction } from './transaction';

/** "Cuby" in ASCII. It marks our databases and backups. */
export const APPLICATION_ID = 0x43756279;

export const latestVersion = (): number => bundled.length;

/** How many migrations the database has had. 0 is a new, empty one. */
export async function versionOf(connection: Connection): Promise<number> {
  const [row] = await connection.query('PRAGMA user_version');
  return Number(row?.[0]);
}

/** Whether it holds data that `migrate` would change. */
export async function isOutdated(connection: Connection): Promise<boolean> {
  const version = await versionOf(connection);
  return version > 0 && version < latestVersion();
}

/** SQLite reads an unknown name in double quotes as a string. In backticks it is an error. */
const withStrictNames = (sql: string): string =>
  sql.replace(/--.*|'[^']*'|"([^"]*)"/g, (whole, name?: string) => (name ? `\`${name}\`` : whole));

/** Commits the SQL together with the number of the format that it leads to. */
const advance = (connection: Connection, sql: string, version: number): Promise<void> =>
  inTransaction(connection, async () => {
    await connection.exec(withStrictNames(sql));
    const [orphan] = await connection.query('PRAGMA foreign_key_check');
    if (orphan) throw new Error(`Migration ${version} breaks a foreign key of ${orphan[0]}`);
    await connection.exec(`PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${version}`);
  });

/** Runs those that the database has not had, committing one at a time, and turns foreign keys on. */
export async function applyMigrations(connection: Connection, migrations: readonly string[]): Promise<void> {
  const version = await versionOf(connection);
  if (version > migrations.length) throw new RuleError('errors.newerData');

  // A migration may rebuild a table, and with foreign keys on the drop would delete its children.
  await connection.exec('PRAGMA foreign_keys = OFF');
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) await advance(connection, migration, index + 1);
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}

/** Brings a database up to date. A new one takes the latest format at once, which is ten times quicker. */
export async function migrate(connection: Connection): Promise<void> {
  if ((await versionOf(connection)) === 0) await advance(connection, latest.join(';'), latestVersion());
  await applyMigrations(connection, bundled);
}
