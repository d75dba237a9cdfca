import type { ReactElement, ReactNode } from 'react';

import { ExportSuggestion } from './export-suggestion';

/** Goes round Home's cards: warnings above them, and offers below. */
export function SafetyCards({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <ExportSuggestion />
    </>
  );
}
