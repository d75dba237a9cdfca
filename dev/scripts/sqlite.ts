import initSqlJs from 'sql.js';

import type { Connection } from '@/services/database';

/** A database in memory, empty or made from a file's bytes. */
export async function inMemory(bytes?: Uint8Array): Promise<Connection & { bytes(): Uint8Array }> {
  const file = new (await initSqlJs()).Database(bytes);
  return {
    exec: async (sql) => void file.exec(sql),
    query: async (sql, params) => file.exec(sql, params)[0]?.values ?? [],
    bytes: () => file.export(),
  };
}
