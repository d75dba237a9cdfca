import { checkSeal, readableOf } from '@/domain/backup/seal';
import { exportBackup, noteBackedUp } from '@/workflows/backup/export';
import { restoreBackup } from '@/workflows/backup/restore';
import { stageBackup } from '@/workflows/backup/stage';

import { sha256, withSeal } from '../fakes/backups';
import { memoryConnection } from '../fakes/database';

/** Exports a backup, says that it arrived, and gives the file's bytes. */
export async function exported(home) {
  await noteBackedUp(home, await exportBackup(home));
  return home.services.backups.shared.at(-1).bytes;
}

export const staged = (services, bytes) => stageBackup(services, services.files.offer('backup.db', bytes));

export const importInto = async (home, bytes) => restoreBackup(home, await staged(home.services, bytes));

export const withoutSeal = (bytes) => bytes.slice(0, bytes.length - (bytes.length % 512));

/** The file after someone has run SQL on it, heedless of its CHECKs, and has renewed any seal. */
export async function edited(bytes, statements, params = undefined) {
  const isSealed = bytes && (await checkSeal(readableOf(bytes), sha256)) !== 'none';
  const { raw } = await memoryConnection(isSealed ? withoutSeal(bytes) : bytes);
  try {
    raw.exec('PRAGMA ignore_check_constraints = ON');
    raw.exec(statements, params);
    return isSealed ? await withSeal(raw.export()) : raw.export();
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
