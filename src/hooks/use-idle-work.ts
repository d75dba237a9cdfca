import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { idleSteps, noteActivity } from '@/store/idle.store';
import { useSheetsStore } from '@/store/sheets.store';

import { isReading } from './query-client';

/** Runs a short step in the user's pauses, for as long as it returns true. None runs under a sheet. */
export function useIdleWork(step: () => boolean): void {
  const client = useQueryClient();
  const stepIfFree = useEffectEvent(
    () => useSheetsStore.getState().sheets.length === 0 && (isReading(client) || step()),
  );

  useEffect(() => {
    const listed = (): boolean => stepIfFree();
    idleSteps.add(listed);
    noteActivity();
    return () => void idleSteps.delete(listed);
  }, []);
}
