import type { Connection } from '@/services/database';

const CACHE_KIB = 32_000;

/**
 * With SQLite's 2 MB, a search or an import over years of records reads the same pages again and
 * again. The memory is taken only as it is needed.
 */
export const enlargePageCache = (connection: Connection): Promise<void> =>
  connection.exec(`PRAGMA cache_size = -${CACHE_KIB}`);
