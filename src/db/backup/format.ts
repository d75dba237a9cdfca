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
  const names = new Set<string>();
  for (const column of PHOTO_COLUMNS) {
    const table = getTableName(column.table);
    const known = await connection.query(`SELECT name FROM pragma_table_info(?, 'main')`, [table]);
    if (!known.flat().includes(column.name)) continue;
    const rows = await connection.query(`SELECT "${column.name}" FROM main."${table}"`);
    for (const [name] of rows) if (name !== null) names.add(String(name));
  }
  return [...names];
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
