import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import type { Query } from '@/db/database';
import type { Page } from '@/db/page';

import { isReading } from './query-client';
import { useApp } from './use-app';
import { SheetContext } from './use-sheet';

const PAGE_SIZE = 40;
const HINT_DELAY_MS = 200;

const queryIds = new Map<unknown, number>();

/** A query is known by its function and arguments, so there are no keys to keep in step. */
function keyOf(urgency: 'now' | 'later', query: unknown, args: unknown[]): QueryKey {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return [urgency, queryIds.get(query), ...args];
}

/** Lets a screen that is not yet in view read what it will show. */
export const ReadingAhead = createContext(false);

/** A sheet that is sliding out keeps what it showed. */
function useIsLive(): boolean {
  const ahead = use(ReadingAhead);
  const closing = use(SheetContext)?.closing;
  return (useIsFocused() || ahead) && !closing;
}

/**
 * The live result of a query from `db/`: undefined until it is first read, and the last result
 * while new arguments load. A screen out of view reads nothing until it is back. The query must be
 * a module's own function, and gives null rather than undefined for "none".
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { database } = useApp();
  return useQuery<Result>({
    queryKey: keyOf('now', query, args),
    queryFn: () => database.read(query, ...args),
    placeholderData: keepPreviousData,
    subscribed: useIsLive(),
  }).data;
}

/** Like `useRead`, for hints: it waits until the tap or the screen's own figures are done. */
export function useReadLater<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { database } = useApp();
  return useQuery<Result>({
    queryKey: keyOf('later', query, args),
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, HINT_DELAY_MS));
      if (signal.aborted) throw new Error('A newer read replaced this one');
      return database.read(query, ...args);
    },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data;
}

export interface Paged<Row> {
  rows: Row[] | undefined;
  loadMore(): void;
}

/** Like `useRead`, for a list too long to read at once. */
export function usePagedRead<Args extends unknown[], Row>(
  query: Query<[Page, ...Args], Row[]>,
  ...args: Args
): Paged<Row> {
  const { database } = useApp();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: keyOf('now', query, args),
    queryFn: ({ pageParam }) => database.read(query, { limit: PAGE_SIZE, offset: pageParam }, ...args),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE),
    placeholderData: keepPreviousData,
    subscribed: useIsLive(),
  });
  return {
    rows: data?.pages.flat(),
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** False until the reads that began with this component have all answered, then true for good. */
export function useFirstReadsDone(): boolean {
  const client = useQueryClient();
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done) return;
    const check = (): void => {
      if (!isReading(client)) setDone(true);
    };
    check();
    return client.getQueryCache().subscribe((event) => event.type === 'updated' && check());
  }, [client, done]);
  return done;
}
