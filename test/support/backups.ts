import { exportBackup } from '@/workflows/backup/export';
import { restoreBackup } from '@/workflows/backup/restore';
import { stageBackup } from '@/workflows/backup/stage';

import { memoryConnection } from '../fakes/database';

/** Exports a backup, and gives the file's bytes. */
export async function exported(home) {
  await exportBackup(home);
  return home.services.backups.shared.at(-1).bytes;
}

export const staged = (services, bytes) => stageBackup(services, services.files.offer('backup.db', bytes));

export const importInto = async (home, bytes) => restoreBackup(home, await staged(home.services, bytes));

/** The file after someone has run SQL on it, heedless of its CHECKs. */
export async function edited(bytes, statements, params = undefined) {
  const { raw } = await memoryConnection(bytes);
  try {
    raw.exec('PRAGMA ignore_check_constraints = ON');
    raw.exec(statements, params);
    return raw.export();
  } finally {
    raw.close();
  }
}

/** The file with its own types and NOT NULLs taken out, so that any value can be put in any column. */
export const loosened = (bytes) =>
  edited(
    bytes,
    `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql =
      replace(replace(replace(sql, ' STRICT', ''), 'text NOT NULL', 'text'), 'integer NOT NULL', 'integer')`,
  );
