import initSqlJs from 'sql.js';

let engine;

export const databaseOf = (Database, bytes) =>
  Object.assign(new Database(bytes && new Uint8Array(bytes)), { firstBytes: bytes });

/** A connection to a sql.js database, which is at hand as `raw`. */
export function connectionTo(raw) {
  const connection = {
    raw,
    exec: async (sql) => void connection.raw.exec(sql),
    query: async (sql, params = []) => connection.raw.exec(sql, params)[0]?.values ?? [],
  };
  return connection;
}

/** Real SQLite in memory, empty or made from a file's bytes. */
export async function memoryConnection(bytes?) {
  // Without sql.js's extra functions, which a phone does not have.
  const { Database } = await (engine ??= initSqlJs({ useOldExtensionFunctions: false }));
  return connectionTo(databaseOf(Database, bytes));
}

/** sql.js exports only what SQLite can read, and a file that it cannot read is still as it began. */
export function bytesOf(raw) {
  try {
    return raw.export();
  } catch {
    return raw.firstBytes;
  }
}

export const fakeDatabase = (connection) => ({ open: async () => connection, close: async () => {} });
