import { getTableName } from 'drizzle-orm';

import type { Connection } from '@/services/database';
import { type Day, LAST_DAY, utcDateOf } from '@/utils/days';

import { PHOTO_COLUMNS } from '../schema/all';

// A backup is the household's database with two more tables and a seal. A safety copy, or the bare
// file that the recovery screen shares, has none of them.

/** The name under which a backup is attached while it is imported. */
export const INCOMING = 'incoming';

async function hasTable(connection: Connection, schema: string, name: string): Promise<boolean> {
  return (await connection.query(`SELECT 1 FROM ${schema}.sqlite_schema WHERE name = ?`, [name])).length > 0;
}

export async function markAsBackup(backup: Connection, now: number, today: Day): Promise<void> {
  await backup.exec(`
    CREATE TABLE backup_info (made_at INTEGER NOT NULL) STRICT;
    CREATE TABLE backup_photos (name TEXT PRIMARY KEY, bytes BLOB NOT NULL) STRICT`);
  await backup.query('INSERT INTO backup_info VALUES (?)', [now]);
  await backup.query('UPDATE settings SET exported_on = ?', [today]);
}

export const isExported = (file: Connection): Promise<boolean> => hasTable(file, 'main', 'backup_info');

export async function readMadeAt(backup: Connection): Promise<number | null> {
  if (!(await isExported(backup))) return null;
  const [row] = await backup.query(
    `SELECT made_at FROM backup_info WHERE typeof(made_at) = 'integer' AND made_at BETWEEN 0 AND ? LIMIT 1`,
    [utcDateOf(LAST_DAY).getTime()],
  );
  return row ? Number(row[0]) : null;
}

/** In plain SQL, since the rest of the file's settings have not been judged yet. */
export const isReminderOn = async (backup: Connection): Promise<boolean> =>
  (await backup.query('SELECT 1 FROM settings WHERE reminder_on = 1')).length > 0;

/** The photos that a database's rows name. One of an earlier format may lack some of the columns. */
export async function listNamedPhotos(connection: Connection): Promise<string[]> {
  const present = await connection.query(
    `SELECT own.name || '.' || field.name
    FROM main.sqlite_schema AS own, pragma_table_info(own.name, 'main') AS field
    WHERE own.type = 'table' AND field.name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(PHOTO_COLUMNS.map(({ name }) => name))],
  );
  const selects = PHOTO_COLUMNS.flatMap(({ table, name, dataType }) => {
    if (!present.flat().includes(`${getTableName(table)}.${name}`)) return [];
    const rows = `main."${getTableName(table)}"`;
    return dataType === 'json'
      ? `SELECT entry.value FROM ${rows}, json_each("${name}") AS entry WHERE "${name}" <> '[]'`
      : `SELECT "${name}" FROM ${rows} WHERE "${name}" IS NOT NULL`;
  });
  const names = selects.length > 0 ? await connection.query(selects.join(' UNION ALL ')) : [];
  return [...new Set(names.flat().map(String))];
}

export async function addPhoto(backup: Connection, name: string, bytes: Uint8Array): Promise<void> {
  await backup.query('INSERT INTO backup_photos VALUES (?, ?)', [name, bytes]);
}

export const hasIncomingPhotos = (connection: Connection): Promise<boolean> =>
  hasTable(connection, INCOMING, 'backup_photos');

/** Null if the backup lacks the photo, or holds the very bytes that are `present`. */
export async function readIncomingPhoto(
  connection: Connection,
  name: string,
  present: Uint8Array | null,
): Promise<Uint8Array | null> {
  const [row] = await connection.query(
    `SELECT bytes FROM ${INCOMING}.backup_photos WHERE name = ? AND typeof(bytes) = 'blob' AND bytes IS NOT ?`,
    [name, present?.length ? present : null],
  );
  return ArrayBuffer.isView(row?.[0]) ? row[0] : null;
}
