import type { Connection } from '@/services/database';

/** For tidying up after a job. It never throws, or its complaint would hide how the job went. */
export const execQuietly = (connection: Connection, statement: string): Promise<void> =>
  connection.exec(statement).catch(() => undefined);

/**
 * The caller must hold the queue. expo-sqlite's own helpers are unsafe: one lets transactions
 * overlap, and the other uses a second connection with foreign keys off.
 */
export async function inTransaction<Result>(
  connection: Connection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has already rolled back.
    await execQuietly(connection, 'ROLLBACK');
    throw error;
  }
}
