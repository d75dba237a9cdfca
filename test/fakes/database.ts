import initSqlJs from 'sql.js';

let engine;

/** Real SQLite in memory, empty or made from a file's bytes. `raw` is the sql.js database. */
export async function memoryConnection(bytes?) {
  const { Database } = await (engine ??= initSqlJs());
  const raw = new Database(bytes);
  return {
    raw,
    exec: async (sql) => void raw.exec(sql),
    query: async (sql, params = []) => raw.exec(sql, params)[0]?.values ?? [],
  };
}
