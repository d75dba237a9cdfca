import { DRAFT_FILE } from '@/constants/files';
import { isDamage } from '@/db/damage';
import { type Folder, type FolderFailure, savedNameAt } from '@/domain/backup/automatic';
import type { OnProgress } from '@/domain/backup/backup';
import { RuleError } from '@/domain/rule-error';
import type { Services } from '@/services/services';

import type { AppContext } from '../context';
import { checkDraft, draftRows, finishBackup, type Moment, withDraft } from './draft';
import { noteBackedUp } from './export';
import { inTurn } from './in-turn';

export function folderFailureOf(error: unknown): FolderFailure {
  if (isDamage(error)) return 'damaged';
  const key = error instanceof RuleError && error.key;
  if (key === 'backup.folder.mismatch') return 'mismatch';
  const isFull =
    key === 'backup.folder.full' || /disk is full|no space left|enough space/i.test(String(error));
  return isFull ? 'full' : 'unreachable';
}

/** One that cannot be reached any more has to stay where it is. */
async function removeUnfinished({ folders, phoneState }: Services): Promise<void> {
  const { unfinishedBackup } = await phoneState.read();
  if (!unfinishedBackup) return;
  await folders
    .remove(unfinishedBackup)
    .then(() => phoneState.update({ unfinishedBackup: undefined }))
    .catch(() => undefined);
}

async function deliverDraft(services: Services, folder: Folder, name: string): Promise<string> {
  const { folders, phoneState } = services;
  try {
    await removeUnfinished(services);
    const uri = await folders.create(folder, name);
    await phoneState.update({ unfinishedBackup: uri });
    await folders.fill(uri, DRAFT_FILE);
    if ((await folders.checkSeal(uri)) !== 'intact') throw new RuleError('backup.folder.mismatch');
    return uri;
  } catch (error) {
    await removeUnfinished(services);
    throw new RuleError(`backup.folder.${folderFailureOf(error)}`);
  }
}

/** Adds a backup to the folder, and reads it back. The caller holds the turn, and clears `unfinishedBackup`. */
export const writeToFolder = (
  app: AppContext,
  folder: Folder,
  onProgress?: OnProgress,
): Promise<Moment & { uri: string }> =>
  withDraft(app.services, async () => {
    const moment = await draftRows(app);
    await checkDraft(app);
    await finishBackup(app.services, moment, onProgress);
    const name = savedNameAt(moment.now, app.services.clock.timeZone());
    return { ...moment, uri: await deliverDraft(app.services, folder, name) };
  });

/** Lets the user pick a folder, and saves a backup there. False if they cancel. */
export async function saveToFolder(app: AppContext, onProgress?: OnProgress): Promise<boolean> {
  const folder = await app.services.folders.pick();
  if (!folder) return false;
  await inTurn(async () => {
    const made = await writeToFolder(app, folder, onProgress);
    await app.services.phoneState.update({ unfinishedBackup: undefined });
    await noteBackedUp(app, made);
  });
  return true;
}
