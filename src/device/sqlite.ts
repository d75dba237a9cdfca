import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, DatabaseService, SqlValue } from '@/services/database';

/** Four times SQLite's default, so bulk work takes a quarter of the reads and writes. Only a new file takes it. */
const PAGE_SIZE = 16_384;

function connectionTo(database: SQLiteDatabase): Connection {
  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // After a failure, finalizing throws the same error again in vaguer words.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

/** Never a cached connection: on Android, opening one a second time can kill its handle. */
export const openDatabase = (name: string, folder?: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(name, { useNewConnection: true }, folder);

export async function closingAfter<Result>(
  database: SQLiteDatabase,
  job: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  try {
    return await job(connectionTo(database));
  } finally {
    await database.closeAsync();
  }
}

/** Opens the database when it is first asked for, and again only after a failure or a close. */
export function openedOnce(open: () => Promise<SQLiteDatabase>): DatabaseService {
  let opening: Promise<{ database: SQLiteDatabase; connection: Connection }> | undefined;
  return {
    async open() {
      opening ??= open()
        .then(async (database) => {
          await database.execAsync(`PRAGMA page_size = ${PAGE_SIZE}`);
          return { database, connection: connectionTo(database) };
        })
        .catch((error: unknown) => {
          opening = undefined;
          throw error;
        });
      return (await opening).connection;
    },
    async close() {
      const opened = await opening;
      opening = undefined;
      await opened?.database.closeAsync();
    },
  };
}
