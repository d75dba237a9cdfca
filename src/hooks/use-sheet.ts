import { createContext, use } from 'react';

interface SheetHandle {
  close(): void;
  closing: boolean;
  /** Whether no other sheet or dialog covers it. */
  onTop: boolean;
}

export const SheetContext = createContext<SheetHandle | null>(null);

/** The sheet that this component was opened as, or stands in. */
export function useSheet(): SheetHandle {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('Show a sheet with openSheet()');
  return sheet;
}
