import { createContext, use, useRef } from 'react';

import { withAnswers } from './query-client';

interface SheetHandle {
  close(): void;
}

export const SheetContext = createContext<SheetHandle | null>(null);

/** Apart from the handle, so that a form is not drawn again as its sheet closes. */
export const SheetState = createContext<'prepared' | 'onTop' | 'covered' | 'closing' | null>(null);

/** Whether this component's sheet is mounted ahead of time, and not yet open. */
export const useIsPrepared = (): boolean => use(SheetState) === 'prepared';

/** The sheet that this component was opened as, or stands in. */
export function useSheet(): SheetHandle {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('Show a sheet with openSheet()');
  return sheet;
}

/** A sheet's Save. The sheet closes as the new rows are drawn, and until then a second tap does nothing. */
export function useSaveAndClose({ submit }: { submit(): Promise<boolean> }): () => Promise<void> {
  const { close } = useSheet();
  const saved = useRef(false);
  return async () => {
    if (saved.current || !(await submit())) return;
    saved.current = true;
    withAnswers(close);
  };
}
