import { notifyManager, QueryClient } from '@tanstack/react-query';

/** Whether a screen is waiting for a read. Hints do not count. */
export const isReading = (client: QueryClient): boolean => client.isFetching({ queryKey: ['now'] }) > 0;

/**
 * Holds each answer back until the last has come. A screen is then drawn once, and a total never
 * shows beside the rows that it had before.
 */
function drawAnswersTogether(client: QueryClient): void {
  const held: (() => void)[] = [];
  const releaseSoon = (): void =>
    queueMicrotask(() => {
      if (held.length > 0 && !isReading(client)) held.splice(0).forEach((notify) => notify());
    });
  notifyManager.setScheduler((notify) => {
    held.push(notify);
    releaseSoon();
  });
  client.getQueryCache().subscribe(releaseSoon);
}

/** On a slow disk the reads may be queued behind another write. */
const LONGEST_HOLD_MS = 100;

/** After a write, holds a change to the screen back until the new answers are in, so that one render draws all. */
export function withAnswers(change: () => void): void {
  const waiting = [change];
  const release = (): void => waiting.pop()?.();
  notifyManager.schedule(release);
  setTimeout(release, LONGEST_HOLD_MS);
}

/** A cache over SQLite: it needs no network, and only `refresh` ages or empties it. */
export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        throwOnError: true,
      },
    },
  });
  drawAnswersTogether(client);
  return client;
}
