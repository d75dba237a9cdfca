import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { refresh } from '@/hooks/refresh';
import { useApp } from '@/hooks/use-app';
import { onDataChange } from '@/store/changes.store';
import { backUpAutomatically } from '@/workflows/backup/automatic';
import { findLeftovers, keepWeeklyCopy, sweepPhotos } from '@/workflows/backup/upkeep';

const SETTLE_MS = 5000;

/** Someone who goes back from recovery to read what is left is not sent there again until the next start. */
const knownToBeDamaged = new WeakSet<Database>();

/**
 * Sweeps photos and makes the weekly safety copy a while after each start or return to the app, and the
 * automatic backup once changes have paused. What fails is tried again the next time.
 */
export function useUpkeep(): void {
  const app = useApp();
  const client = useQueryClient();
  useEffect(() => {
    if (knownToBeDamaged.has(app.database)) return;
    const leftovers = findLeftovers(app).catch((): string[] => []);
    const tidy = async (): Promise<void> => {
      await sweepPhotos(app, (await leftovers).splice(0));
    };

    // After a failure it waits for the next return, so that a lost folder does not cost a backup at every pause.
    let failed = false;
    const backUp = async (): Promise<void> => {
      if (failed || !(await backUpAutomatically(app).catch(() => true))) return;
      failed = (await app.services.phoneState.read()).automatic?.failure !== undefined;
      await refresh(app, client);
    };

    let copyTimer: ReturnType<typeof setTimeout> | undefined;
    let backupTimer: typeof copyTimer;
    const planBackup = (): void => {
      clearTimeout(backupTimer);
      backupTimer = setTimeout(() => backUp().catch(() => undefined), SETTLE_MS);
    };
    const planAll = (): void => {
      clearTimeout(copyTimer);
      copyTimer = setTimeout(() => Promise.allSettled([tidy(), keepWeeklyCopy(app)]), SETTLE_MS);
      failed = false;
      planBackup();
    };

    planAll();
    const stops = [onDataChange(planBackup), app.database.onDamage(() => knownToBeDamaged.add(app.database))];
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && planAll());
    return () => {
      clearTimeout(copyTimer);
      clearTimeout(backupTimer);
      stops.forEach((stop) => stop());
      subscription.remove();
    };
  }, [app, client]);
}
