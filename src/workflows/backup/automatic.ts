import { countRecords, hasRecords } from '@/db/backup/contents';
import { fingerprintOf } from '@/db/backup/fingerprint';
import { type AutomaticBackup, surplusBackups } from '@/domain/backup/automatic';
import type { OnProgress } from '@/domain/backup/backup';
import { found } from '@/domain/rule-error';
import type { PickedFile } from '@/services/files';
import type { Services } from '@/services/services';
import { localTimeAt } from '@/utils/local-time';

import type { AppContext } from '../context';
import { noteBackedUp } from './export';
import { folderFailureOf, writeToFolder } from './folder';
import { inTurn } from './in-turn';

async function saveIfDue(
  app: AppContext,
  { folder, saved }: AutomaticBackup,
  onProgress?: OnProgress,
): Promise<boolean> {
  const { database, services } = app;
  const { clock, folders, phoneState } = services;
  const { day } = localTimeAt(clock.now(), clock.timeZone());
  if (saved[0]?.day === day || !(await database.read(hasRecords))) return false;
  // Taken before the copy, so that a change made meanwhile is never thought to be in it.
  const fingerprint = await fingerprintOf(database, services.sha256);
  if (saved[0]?.fingerprint === fingerprint) return false;

  const records = await database.read(countRecords);
  const made = await writeToFolder(app, found(folder ?? folders.own()), onProgress);
  const all = [{ uri: made.uri, day, records, fingerprint }, ...saved];
  const surplus = surplusBackups(all);
  // Each file is on the list for as long as it exists, so a kill leaves none behind for good.
  await phoneState.update({ automatic: { folder, saved: all }, unfinishedBackup: undefined });
  for (const { uri } of surplus) await folders.remove(uri);
  await phoneState.update({ automatic: { folder, saved: all.filter((each) => !surplus.includes(each)) } });
  await noteBackedUp(app, made);
  return true;
}

/**
 * Saves a backup if automatic backup is on, none was saved today and something has changed. A failure is
 * noted for Home to show. Gives whether there is anything new to show.
 */
export const backUpAutomatically = (app: AppContext, onProgress?: OnProgress): Promise<boolean> =>
  inTurn(async () => {
    const { phoneState } = app.services;
    const { automatic } = await phoneState.read();
    if (!automatic) return false;
    try {
      if (await saveIfDue(app, automatic, onProgress)) return true;
      if (!automatic.failure) return false;
      await phoneState.update({ automatic: { ...automatic, failure: undefined } });
    } catch (error) {
      const latest = (await phoneState.read()).automatic ?? automatic;
      await phoneState.update({ automatic: { ...latest, failure: folderFailureOf(error) } });
    }
    return true;
  });

/** Turns it on, for a folder that the user picks unless the app has its own. False if they cancel. */
export async function turnAutomaticBackupOn({ services }: AppContext): Promise<boolean> {
  const { folders, phoneState } = services;
  const folder = folders.own() ? null : await folders.pick();
  if (!folder && !folders.own()) return false;
  await inTurn(async () => {
    const { automatic } = await phoneState.read();
    const saved = automatic && automatic.folder?.uri === folder?.uri ? automatic.saved : [];
    await phoneState.update({ automatic: { folder, saved } });
  });
  return true;
}

/** Files in the user's folder stay. Those it saved in the app's own go, or the phone would go on backing them up. */
export const turnAutomaticBackupOff = ({ services: { folders, phoneState } }: AppContext): Promise<void> =>
  inTurn(async () => {
    const { automatic } = await phoneState.read();
    if (automatic?.folder === null) for (const { uri } of automatic.saved) await folders.remove(uri);
    await phoneState.update({ automatic: null });
  });

/** The backups in the app's own folder, the latest first. The phone's backup may have brought them. */
export const listOwnBackups = ({ folders }: Services): Promise<PickedFile[]> =>
  inTurn(async () => (await folders.listOwn()).sort((a, b) => (a.name < b.name ? 1 : -1)));
