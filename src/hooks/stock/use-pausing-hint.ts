import { useEffect, useRef, useState } from 'react';

import type { Query } from '@/db/database';
import { useReadLater } from '@/hooks/use-read';

const PAUSE_MS = 3000;

/** Whether a run of taps is going on, and the function that each of them calls. */
export function useRunOfTaps(): [running: boolean, noteTap: () => void] {
  const [running, setRunning] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const noteTap = (): void => {
    setRunning(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRunning(false), PAUSE_MS);
  };
  return [running, noteTap];
}

type Pausable<Args extends unknown[], Result> = Query<[paused: boolean, ...Args], Result | null>;

export const pausable =
  <Args extends unknown[], Result>(query: Query<Args, Result>): Pausable<Args, Result> =>
  async (reader, paused, ...args) =>
    paused ? null : query(reader, ...args);

/** A hint that keeps its last answer while it is paused, and so is not worked out again at each tap. */
export function usePausingHint<Args extends unknown[], Result>(
  query: Pausable<Args, Result>,
  paused: boolean,
  ...args: Args
): Result | undefined {
  const read = useReadLater(query, paused, ...args);
  const [kept, setKept] = useState<Result>();
  if (read && read !== kept) setKept(read);
  return kept;
}
