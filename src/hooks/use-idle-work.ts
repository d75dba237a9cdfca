import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { idleSteps, noteActivity } from '@/store/idle.store';
import { prepareSheet, useSheetsStore } from '@/store/sheets.store';

import { isReading } from './query-client';
import { useInView } from './use-in-view';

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

/** The same, only while the component is in view. */
export function useIdleWorkInView(step: () => boolean): void {
  const inView = useInView();
  useIdleWork(() => inView() && step());
}

/** Keeps the sheet ready that this screen is likeliest to open. */
export const usePreparedSheet = (element: ReactElement): void =>
  useIdleWorkInView(() => prepareSheet(element));
