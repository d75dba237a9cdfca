import { FIRST_SEALED_FORMAT, type Seal } from '@/domain/backup/seal';
import { RuleError } from '@/domain/rule-error';
import type { Connection, SqlValue } from '@/services/database';

import { checkIntegrity, isDamage, isNotADatabase } from '../damage';
import { APPLICATION_ID, latestVersion, versionOf } from '../migrate';
import { isExported } from './format';

const pragma = async (connection: Connection, name: string): Promise<SqlValue | undefined> =>
  (await connection.query(`PRAGMA ${name}`))[0]?.[0];

/** The only damage that SQLite finds in a header is that it counts more pages than the file has. */
export function refuseHeader(error: unknown): never {
  if (isNotADatabase(error)) throw new RuleError('backup.refusals.notBackup');
  throw isDamage(error) ? new RuleError('backup.refusals.cutShort') : error;
}

/** Once the header is ours, anything that SQLite cannot do with the file is damage, unless the disk is full. */
export function refuseContent(error: unknown): never {
  if (error instanceof RuleError || /disk is full/.test(String(error))) throw error;
  throw new RuleError('backup.refusals.damaged');
}

export async function verifyHeader(backup: Connection): Promise<void> {
  if ((await pragma(backup, 'application_id')) !== APPLICATION_ID) {
    throw new RuleError('backup.refusals.otherApp');
  }
  const version = await versionOf(backup);
  if (version > latestVersion()) throw new RuleError('backup.refusals.newer');
  if (version < 1) throw new RuleError('backup.refusals.damaged');
}

/** Only a bare database, or a backup from before there were seals, may come without one. */
export async function verifyUnsealed(backup: Connection, size: number): Promise<void> {
  // SQLite fills a last page that was cut with zeros, and inside a photo nothing else would notice.
  if (size % Number(await pragma(backup, 'page_size')) !== 0) throw new RuleError('backup.refusals.cutShort');
  if ((await versionOf(backup)) >= FIRST_SEALED_FORMAT && (await isExported(backup))) {
    throw new RuleError('backup.refusals.changed');
  }
}

export async function verifyStructure(backup: Connection, seal: Seal): Promise<void> {
  // The file's own CHECKs could say anything. Those of the live tables judge its rows.
  await backup.exec('PRAGMA trusted_schema = OFF; PRAGMA ignore_check_constraints = ON');
  // Views, triggers and virtual tables are what has no pages.
  const [code] = await backup.query(
    `SELECT 1 FROM sqlite_schema WHERE type NOT IN ('table', 'index') OR NOT ifnull(rootpage, 0)`,
  );
  if (code) throw new RuleError('backup.refusals.altered');
  // The indexes are not imported. Comparing them only finds changed rows, which a seal rules out.
  await checkIntegrity(backup, seal === 'intact' ? 'quick_check' : 'integrity_check');
}
