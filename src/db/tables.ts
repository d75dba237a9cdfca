import type { Connection } from '@/services/database';

import { execQuietly, inTransaction } from './transaction';

/** Outside the schema: it exists only while an Erase all is unfinished. */
export const ERASING_TABLE = 'erasing';

export interface Table {
  name: string;
  columns: string[];
}

/** Read from the database itself, so that a table added later cannot be left out. */
async function listTables(connection: Connection): Promise<Table[]> {
  const rows = await connection.query(`
    SELECT name, (SELECT json_group_array(name) FROM pragma_table_info(own.name, 'main'))
    FROM main.sqlite_schema AS own WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> '${ERASING_TABLE}'`);
  return rows.map(([name, columns]) => ({ name: String(name), columns: JSON.parse(String(columns)) }));
}

/**
 * Empties every table and lets the job fill them, in one transaction. The caller holds the queue.
 * Foreign keys are off meanwhile, so tables empty at once and fill in any order.
 */
export async function refillTables(
  connection: Connection,
  fill: (tables: Table[]) => Promise<void>,
): Promise<void> {
  const tables = await listTables(connection);
  await connection.exec('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(connection, async () => {
      await connection.exec(tables.map(({ name }) => `DELETE FROM main."${name}"`).join(';'));
      await fill(tables);
    });
  } finally {
    await execQuietly(connection, 'PRAGMA foreign_keys = ON');
  }
}
