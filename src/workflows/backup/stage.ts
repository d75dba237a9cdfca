import { STAGED_FILE } from '@/constants/files';
import { getContents } from '@/db/backup/contents';
import { isReminderOn, readMadeAt } from '@/db/backup/format';
import {
  refuseContent,
  refuseHeader,
  verifyHeader,
  verifyStructure,
  verifyUnsealed,
} from '@/db/backup/verify';
import { databaseOn, enlargePageCache } from '@/db/database';
import { migrate } from '@/db/migrate';
import { type BackupPreview, brokenRule, checkFileSize, type Contents } from '@/domain/backup/backup';
import type { SafetyCopy } from '@/domain/backup/safety-copy';
import type { Seal } from '@/domain/backup/seal';
import { isCurrency } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';
import type { Connection } from '@/services/database';
import type { PickedFile } from '@/services/files';
import type { Services } from '@/services/services';

import { inTurn } from './in-turn';
import { isLiveFileSound } from './live-file';

export type BackupSource = PickedFile | SafetyCopy;

/** The preview of what the staged file holds now. */
const staged = new WeakMap<Services, BackupPreview>();

async function takeIn({ backups }: Services, source: BackupSource): Promise<Seal> {
  if ('file' in source) return backups.copy(source.file, STAGED_FILE).then(() => 'none');
  checkFileSize(source.size, await backups.freeSpace());
  return backups.receive(source, STAGED_FILE);
}

async function readCurrentContents(services: Services): Promise<Contents | null> {
  const database = databaseOn(await services.database.open(), services);
  return (await isLiveFileSound({ database, services })) ? database.read(getContents) : null;
}

async function examine(
  services: Services,
  backup: Connection,
  source: BackupSource,
  seal: Seal,
): Promise<BackupPreview> {
  if (seal === 'none' && 'size' in source) await verifyUnsealed(backup, source.size);
  await enlargePageCache(backup);
  await verifyStructure(backup, seal);
  await migrate(backup);
  const incoming = await databaseOn(backup, services).read(getContents);
  if (!isCurrency(incoming.currency)) throw brokenRule('settings', 'currency_known');
  return {
    madeAt: 'madeAt' in source ? source.madeAt : await readMadeAt(backup),
    incoming,
    current: await readCurrentContents(services).catch(() => null),
    reminderOn: await isReminderOn(backup),
  };
}

/** A staged file that cannot be removed now goes at the next start. */
async function unstage(services: Services): Promise<void> {
  staged.delete(services);
  await services.backups.remove(STAGED_FILE).catch(() => undefined);
}

/** Checks a copy of the backup and brings it up to date. The household's own data is only read. */
export const stageBackup = (services: Services, source: BackupSource): Promise<BackupPreview> =>
  inTurn(async () => {
    try {
      const seal = await takeIn(services, source).catch(refuseHeader);
      if (seal === 'broken') throw new RuleError('backup.refusals.damaged');
      const preview = await services.backups.open(STAGED_FILE, async (backup) => {
        await verifyHeader(backup).catch(refuseHeader);
        return examine(services, backup, source, seal).catch(refuseContent);
      });
      staged.set(services, preview);
      return preview;
    } catch (error) {
      await unstage(services);
      throw error;
    }
  });

/** Runs the job on the staged backup, which is then used up: done twice, it has one effect. */
export const consumeStaged = (
  services: Services,
  preview: BackupPreview,
  job?: () => Promise<void>,
): Promise<void> =>
  inTurn(async () => {
    if (staged.get(services) !== preview) return;
    await job?.();
    await unstage(services);
  });

export const discardStaged = (services: Services, preview: BackupPreview): Promise<void> =>
  consumeStaged(services, preview);
