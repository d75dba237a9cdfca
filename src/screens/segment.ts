import type { ComponentType } from 'react';

import type { Navigator } from '@/hooks/use-navigator';

/** One segment of a tab. */
export interface Segment {
  /** Drawn under the tab's header and segment track. */
  Body: ComponentType;
  /** Icon buttons at the header's right. */
  Actions?: ComponentType;
  /** What the centre Add does while this segment shows. */
  add(navigator: Navigator): void;
}
