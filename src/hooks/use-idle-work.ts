import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { onActivity } from '@/store/activity.store';
import { onDataChange } from '@/store/changes.store';
import { useSheetsStore } from '@/store/sheets.store';

import { isReading } from './query-client';

const PAUSE_MS = 200;

/**
 * Takes one short step in each pause, so that a tap waits for one at most. A step says whether it found
 * anything to do, and if not, the next comes only after a touch or a write. None is taken under a sheet.
 */
export function useIdleWork(step: () => boolean): void {
  const client = useQueryClient();
  const takeStep = useEffectEvent(step);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const awaitPause = (): void => {
      clearTimeout(timer);
      if (useSheetsStore.getState().sheets.length > 0) return;
      timer = setTimeout(() => (isReading(client) || takeStep()) && awaitPause(), PAUSE_MS);
    };
    awaitPause();
    const stops = [onActivity, onDataChange, useSheetsStore.subscribe].map((listen) => listen(awaitPause));
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [client]);
}
