import { useEffect, useRef } from 'react';

import { useSheet } from './use-sheet';

/** Closes this sheet when what it asks about ceases to be so, as after an Undo. */
export function useOpenWhile(holds: boolean): void {
  const { close } = useSheet();
  // The first answer may be from before the write that opened the sheet.
  const hasHeld = useRef(false);
  useEffect(() => {
    if (holds) hasHeld.current = true;
    else if (hasHeld.current) close();
  }, [holds, close]);
}
