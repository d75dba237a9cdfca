import initSqlJs from 'sql.js';

let engine;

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
  return connectionTo(new Database(bytes && new Uint8Array(bytes)));
}

/** The file's bytes. sql.js reopens the database to get them, so its foreign keys are set again. */
export function bytesOf(raw) {
  const [[foreignKeys]] = raw.exec('PRAGMA foreign_keys')[0].values;
  const bytes = raw.export();
  raw.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

export const fakeDatabase = (connection) => ({ open: async () => connection, close: async () => {} });
