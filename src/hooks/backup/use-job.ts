import { useRef, useState } from 'react';

import type { OnProgress, PhotoProgress } from '@/domain/backup/backup';

export interface JobState {
  running: boolean;
  photos?: PhotoProgress;
  /** Why the last run failed. */
  error?: unknown;
}

/** Drawing the progress can take longer than copying a photo. */
const MOST_REPORTS = 50;

type Start = (work: (onProgress: OnProgress) => Promise<unknown>) => void;

/** Long work behind a button: its progress and its failure. A second tap while it runs does nothing. */
export function useJob(): [state: JobState, start: Start] {
  const [state, setState] = useState<JobState>({ running: false });
  const busy = useRef(false);

  const finish = (error?: unknown): void => {
    busy.current = false;
    setState({ running: false, error });
  };
  const report: OnProgress = (photos) => {
    if (photos.done % Math.ceil(photos.total / MOST_REPORTS) === 0) setState({ running: true, photos });
  };
  const start: Start = (work) => {
    if (busy.current) return;
    busy.current = true;
    setState({ running: true });
    work(report).then(() => finish(), finish);
  };
  return [state, start];
}
