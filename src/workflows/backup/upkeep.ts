import { DRAFT_FILE, STAGED_FILE } from '@/constants/files';
import { hasRecords } from '@/db/backup/contents';
import { listNamedPhotos } from '@/db/backup/format';
import { isDamage } from '@/db/damage';
import { isWeeklyCopyDue } from '@/domain/backup/safety-copy';

import type { AppContext } from '../context';
import { inTurn } from './in-turn';
import { listSafetyCopies, withSafetyCopy } from './safety-copies';

/** An empty household makes none, so that copies of nothing never push out copies of something. */
export const keepWeeklyCopy = ({ database, services }: AppContext): Promise<void> =>
  inTurn(async () => {
    if (!isWeeklyCopyDue(await listSafetyCopies(services), services.clock.now())) return;
    if (await database.read(hasRecords))
      await database.readExclusive(() => withSafetyCopy(services, 'weekly'));
  });

/**
 * Removes the drafts that a killed app left, and gives the photos that no row names. Run it only as
 * the app starts: later, such a photo may belong to an open form or to an Undo.
 */
export const findLeftovers = ({ database, services }: AppContext): Promise<string[]> =>
  inTurn(async () => {
    const named = new Set(await database.readExclusive(listNamedPhotos));
    const strays = (await services.photos.list()).filter((name) => !named.has(name));
    for (const file of [STAGED_FILE, DRAFT_FILE]) await services.backups.remove(file);
    return strays;
  });

/** A damaged copy cannot be restored, so it needs no photos. Any other failure stops the sweep. */
function noneIfDamaged(error: unknown): string[] {
  if (isDamage(error)) return [];
  throw error;
}

/** Deletes those of the stray photos that neither the data nor a safety copy names. */
export const sweepPhotos = ({ database, services }: AppContext, strays: readonly string[]): Promise<void> =>
  inTurn(async () => {
    if (strays.length === 0) return;
    const unneeded = new Set(strays);
    const spare = (names: string[]): void => names.forEach((name) => unneeded.delete(name));
    spare(await database.readExclusive(listNamedPhotos));
    for (const { file } of await listSafetyCopies(services)) {
      if (unneeded.size > 0) spare(await services.backups.open(file, listNamedPhotos).catch(noneIfDamaged));
    }
    for (const name of unneeded) await services.photos.remove(name);
  });
