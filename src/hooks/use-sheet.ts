import { createContext, use, useRef } from 'react';

interface SheetHandle {
  close(): void;
}

export const SheetContext = createContext<SheetHandle | null>(null);

/** Apart from the handle, so that a form is not drawn again as its sheet closes. */
export const SheetState = createContext<'onTop' | 'covered' | 'closing' | null>(null);

/** The sheet that this component was opened as, or stands in. */
export function useSheet(): SheetHandle {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('Show a sheet with openSheet()');
  return sheet;
}

/** A sheet's Save. A second tap does nothing. */
export function useSaveAndClose({ submit }: { submit(): Promise<boolean> }): () => Promise<void> {
  const { close } = useSheet();
  const saved = useRef(false);
  return async () => {
    if (saved.current || !(await submit())) return;
    saved.current = true;
    close();
  };
}
