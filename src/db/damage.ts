import type { Connection } from '@/services/database';

export const isNotADatabase = (error: unknown): boolean => /not a database/.test(String(error));

/** Whether SQLite blames the file itself, rather than the statement or the disk. */
export const isDamage = (error: unknown): boolean =>
  isNotADatabase(error) ||
  /image is malformed|malformed database|unsupported file format/.test(String(error));

/**
 * Reads every page, and throws as SQLite does on meeting damage. The quick check does not compare the
 * indexes with their tables.
 */
export async function checkIntegrity(
  connection: Connection,
  check: 'integrity_check' | 'quick_check' = 'integrity_check',
): Promise<void> {
  const [row] = await connection.query(`PRAGMA main.${check}(1)`);
  if (row?.[0] !== 'ok') throw new Error(`database disk image is malformed: ${row?.[0]}`);
}

/** Whether a check finds no damage. Any other failure is thrown. */
export const passes = (checking: Promise<void>): Promise<boolean> =>
  checking.then(
    () => true,
    (error: unknown) => (isDamage(error) ? false : Promise.reject(error)),
  );
