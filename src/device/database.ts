import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, DatabaseService, SqlValue } from '@/services/database';

export const DATABASE_NAME = 'cubbybook.db';

export function connectionTo(database: SQLiteDatabase): Connection {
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

// Opened once and never closed: a second open can kill the handle on Android, and closing in
// mid-query crashes iOS.
let opening: Promise<Connection> | undefined;

export const deviceDatabase: DatabaseService = {
  open() {
    opening ??= openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }).then(
      connectionTo,
      (error: unknown) => {
        opening = undefined;
        throw error;
      },
    );
    return opening;
  },
};
