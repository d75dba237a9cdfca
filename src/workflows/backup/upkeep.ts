import { DRAFT_FILE, LIVE_FILE, STAGED_FILE } from '@/constants/files';
import { hasRecords } from '@/db/backup/contents';
import { listNamedPhotos } from '@/db/backup/format';
import { isDamage } from '@/db/damage';
import { isWeeklyCopyDue, nextCopy, surplusCopies } from '@/domain/backup/safety-copy';

import type { AppContext } from '../context';
import { checkDraft, withDraft } from './draft';
import { inTurn } from './in-turn';
import { listSafetyCopies } from './safety-copies';

/**
 * The copy takes its name only once it has been checked, which is also how damage that no screen reads
 * is found. An empty household makes none, so that copies of nothing never push out copies of something.
 */
export const keepWeeklyCopy = (app: AppContext): Promise<void> =>
  inTurn(async () => {
    const { backups, clock } = app.services;
    const earlier = await listSafetyCopies(app.services);
    if (!isWeeklyCopyDue(earlier, clock.now()) || !(await app.database.read(hasRecords))) return;
    const copy = nextCopy(earlier, 'weekly', clock.now());
    await withDraft(app.services, async () => {
      await app.database.readExclusive(() => backups.copy(LIVE_FILE, DRAFT_FILE));
      await checkDraft(app);
      await backups.move(DRAFT_FILE, copy.file);
    });
    for (const { file } of surplusCopies(copy, earlier)) await backups.remove(file);
  });

/**
 * Removes the drafts that a killed app left, and gives the photos that no row names. Run it only as
 * the app starts: later, such a photo may belong to an open form or to an Undo.
 */
export const findLeftovers = ({ database, services }: AppContext): Promise<string[]> =>
  inTurn(async () => {
    const stored = await services.photos.list();
    const named = new Set(stored.length > 0 ? await database.readExclusive(listNamedPhotos) : []);
    const strays = stored.filter((name) => !named.has(name));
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
