import type { Connection } from '@/services/database';

import { ERASING_TABLE } from './tables';

/** The files that an Erase all has to remove. They are named, so that finishing late spares newer ones. */
export interface Traces {
  copies: string[];
  photos: string[];
  /** In the app's own folder of automatic backups. */
  backups: string[];
}

/** Run it in the transaction that deletes the records: an erase has then either not begun or will be finished. */
export async function noteTraces(connection: Connection, traces: Traces): Promise<void> {
  await connection.exec(
    `DROP TABLE IF EXISTS ${ERASING_TABLE}; CREATE TABLE ${ERASING_TABLE} (id INTEGER PRIMARY KEY, traces TEXT)`,
  );
  await connection.query(`INSERT INTO ${ERASING_TABLE} VALUES (1, ?)`, [JSON.stringify(traces)]);
}

export const isErasing = async (connection: Connection): Promise<boolean> =>
  (await connection.query('SELECT 1 FROM sqlite_schema WHERE name = ?', [ERASING_TABLE])).length > 0;

export async function readTraces(connection: Connection): Promise<Traces> {
  const [row] = await connection.query(`SELECT traces FROM ${ERASING_TABLE}`);
  return JSON.parse(String(row?.[0]));
}

export const forgetTraces = (connection: Connection): Promise<void> =>
  connection.exec(`DROP TABLE ${ERASING_TABLE}`);
