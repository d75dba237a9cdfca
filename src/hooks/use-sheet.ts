import { createContext, use } from 'react';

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
