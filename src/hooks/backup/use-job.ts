import { useRef, useState } from 'react';

import type { OnProgress, PhotoProgress } from '@/domain/backup/backup';

export interface JobState {
  running: boolean;
  photos?: PhotoProgress;
  /** Why the last run failed. */
  error?: unknown;
}

type Start = (work: (onProgress: OnProgress) => Promise<unknown>) => void;

/** Long work behind a button: its progress and its failure. A second tap while it runs does nothing. */
export function useJob(): [state: JobState, start: Start] {
  const [state, setState] = useState<JobState>({ running: false });
  const busy = useRef(false);

  const finish = (error?: unknown): void => {
    busy.current = false;
    setState({ running: false, error });
  };
  const start: Start = (work) => {
    if (busy.current) return;
    busy.current = true;
    setState({ running: true });
    work((photos) => setState({ running: true, photos })).then(() => finish(), finish);
  };
  return [state, start];
}
