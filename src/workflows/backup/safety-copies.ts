import { LIVE_FILE } from '@/constants/files';
import { checkIntegrity, passes } from '@/db/damage';
import {
  type CopyReason,
  nextCopy,
  type SafetyCopy,
  safetyCopiesAmong,
  surplusCopies,
} from '@/domain/backup/safety-copy';
import type { Services } from '@/services/services';

import { inTurn } from './in-turn';

export const listSafetyCopies = async ({ backups }: Services): Promise<SafetyCopy[]> =>
  safetyCopiesAmong(await backups.list());

/** The same, once any copy that is being made is finished. */
export const listFinishedCopies = (services: Services): Promise<SafetyCopy[]> =>
  inTurn(() => listSafetyCopies(services));

/** Checks a file on a connection of its own, so the household's queue stays free. */
export const isSoundFile = ({ backups }: Services, file: string): Promise<boolean> =>
  passes(backups.open(file, checkIntegrity));

/** No copy is rotated out for one that has not been checked. */
async function rotate(services: Services, copy: SafetyCopy, earlier: SafetyCopy[]): Promise<void> {
  const surplus = surplusCopies(copy, earlier);
  if (surplus.length === 0 || !(await isSoundFile(services, copy.file))) return;
  for (const { file } of surplus) await services.backups.remove(file);
}

/**
 * Copies the household's file, then makes the change. The caller holds the queue, so no transaction
 * is open and the file is whole. A change that fails leaves no copy, and so pushes no older one out.
 */
export async function withSafetyCopy(
  services: Services,
  reason: CopyReason,
  change?: () => Promise<void>,
): Promise<void> {
  const { backups, clock } = services;
  const earlier = await listSafetyCopies(services);
  const copy = nextCopy(earlier, reason, clock.now());
  await backups.copy(LIVE_FILE, copy.file);
  try {
    await change?.();
  } catch (error) {
    await backups.remove(copy.file);
    throw error;
  }
  // The change is committed, so nothing may fail it now. A copy that stays goes the next time.
  await rotate(services, copy, earlier).catch(() => undefined);
}
