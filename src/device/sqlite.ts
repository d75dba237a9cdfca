import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Connection, DatabaseService, SqlValue } from '@/services/database';

/** Four times SQLite's default, so bulk work takes a quarter of the reads and writes. Only a new file takes it. */
const PAGE_SIZE = 16_384;

/** Enough for what all the tabs read, and the everyday writes. */
const KEPT_STATEMENTS = 128;

type OpenConnection = Connection & { close(): Promise<void> };

const nativeCalls = new Mutex();

/**
 * Android looks statements up in one registry, for all connections and without a lock. While another
 * call adds to it, a lookup can fail with "already released".
 */
const alone = <Result>(calls: () => Promise<Result>): Promise<Result> =>
  Platform.OS === 'android' ? nativeCalls.runExclusive(calls) : calls();

/** After a failure, finalizing throws the same error again in vaguer words. */
const finalize = (statement: SQLiteStatement): Promise<void> =>
  statement.finalizeAsync().catch(() => undefined);

function connectionTo(database: SQLiteDatabase): OpenConnection {
  // Statements that ran to their end, the least recent first. Using one again saves two of five native calls.
  const kept = new Map<string, SQLiteStatement>();

  async function keepOnly(count: number): Promise<void> {
    for (const [sql, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(sql);
      await finalize(statement);
    }
  }

  async function query(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      const rows = await result.getAllAsync();
      // Two reads may have run the same SQL at once.
      if (kept.has(sql)) await finalize(statement);
      else kept.set(sql, statement);
      await keepOnly(KEPT_STATEMENTS);
      return rows;
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  }

  return {
    exec: (sql) => alone(() => database.execAsync(sql)),
    query: (sql, params = []) => alone(() => query(sql, params)),
    close: () => alone(() => keepOnly(0).then(() => database.closeAsync())),
  };
}

/** Never a cached connection: on Android, opening one a second time can kill its handle. */
export const openDatabase = (name: string, folder?: string): Promise<SQLiteDatabase> =>
  alone(() => openDatabaseAsync(name, { useNewConnection: true }, folder));

export async function closingAfter<Result>(
  database: SQLiteDatabase,
  job: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = connectionTo(database);
  try {
    return await job(connection);
  } finally {
    await connection.close();
  }
}

/** Opens the database when it is first asked for, and again only after a failure or a close. */
export function openedOnce(open: () => Promise<SQLiteDatabase>): DatabaseService {
  let opening: Promise<OpenConnection> | undefined;
  return {
    open() {
      opening ??= open()
        .then(async (database) => {
          const connection = connectionTo(database);
          await connection.exec(`PRAGMA page_size = ${PAGE_SIZE}`);
          return connection;
        })
        .catch((error: unknown) => {
          opening = undefined;
          throw error;
        });
      return opening;
    },
    async close() {
      const opened = await opening;
      opening = undefined;
      await opened?.close();
    },
  };
}
