import type { Connection } from '@/services/database';

import { putBack } from '../put-back';

const LARGE_KIB = 24_000;
const USUAL_KIB = 2000;

/** For a job that visits every page many times, and would otherwise keep reading them from the disk. */
export async function withLargeCache<Result>(
  connection: Connection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.exec(`PRAGMA main.cache_size = -${LARGE_KIB}`);
  try {
    return await job();
  } finally {
    await putBack(connection, `PRAGMA main.cache_size = -${USUAL_KIB}`);
  }
}
