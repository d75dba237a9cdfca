import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/hooks/use-app';
import { findLeftovers, keepWeeklyCopy, sweepPhotos } from '@/workflows/backup/upkeep';

const SETTLE_MS = 5000;

/**
 * Makes the weekly safety copy and sweeps photos, a while after each start or return to the app.
 * Nobody asked for this work, so a failure is not shown; it is tried again the next time.
 */
export function useUpkeep(): void {
  const app = useApp();
  useEffect(() => {
    const leftovers = findLeftovers(app).catch((): string[] => []);
    const tidy = async (): Promise<void> => {
      await sweepPhotos(app, (await leftovers).splice(0));
    };

    let timer: ReturnType<typeof setTimeout> | undefined;
    const plan = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => Promise.allSettled([tidy(), keepWeeklyCopy(app)]), SETTLE_MS);
    };
    plan();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && plan());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [app]);
}
