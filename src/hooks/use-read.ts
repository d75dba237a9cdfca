import {
  keepPreviousData,
  type QueryKey,
  type QueryState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

import type { Page, Query, SummarisedPage } from '@/db/database';

import { useApp } from './use-app';
import { useInView } from './use-in-view';
import { SheetState } from './use-sheet';

const PAGE_SIZE = 40;
const HINT_DELAY_MS = 200;

const queryIds = new Map<object, number>();

/** A query is known by its function and arguments, so there are no keys to keep in step. */
function keyOf(urgency: 'now' | 'later', query: object, args: unknown[]): QueryKey {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return [urgency, queryIds.get(query), ...args];
}

interface ReadOptions {
  queryKey: QueryKey;
  meta: { query: object };
  placeholderData: typeof keepPreviousData;
  enabled(answer: { state: QueryState }): boolean;
}

function useReadOptions(urgency: 'now' | 'later', query: object, args: unknown[]): ReadOptions {
  const inView = useInView();
  return {
    queryKey: keyOf(urgency, query, args),
    meta: { query },
    placeholderData: keepPreviousData,
    // Out of view it is read once, and again only when it comes into view.
    enabled: ({ state }) => !state.isInvalidated || inView(),
  };
}

/** A sheet that is sliding out keeps what it showed. */
function useKeptWhileClosing<Result>(result: Result): Result {
  const sheet = use(SheetState);
  const [kept, setKept] = useState(sheet ? result : undefined);
  if (sheet === 'closing') return kept as Result;
  if (sheet && kept !== result) setKept(result);
  return result;
}

/**
 * The live result of a query from `db/`: undefined until it is first read, and the last result
 * while new arguments load. The query must be a module's own function, and gives null rather than
 * undefined for "none".
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { database } = useApp();
  const { data } = useQuery<Result>({
    ...useReadOptions('now', query, args),
    queryFn: () => database.read(query, ...args),
  });
  return useKeptWhileClosing(data);
}

/** Like `useRead`, for hints: it waits until the tap or the screen's own figures are done. */
export function useReadLater<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { database } = useApp();
  const { data } = useQuery<Result>({
    ...useReadOptions('later', query, args),
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, HINT_DELAY_MS));
      if (signal.aborted) throw new Error('A newer read replaced this one');
      return database.read(query, ...args);
    },
  });
  return useKeptWhileClosing(data);
}

export interface Paged<Row> {
  rows: Row[] | undefined;
  loadMore(): void;
  /** For a list that is back at its top: lets the later pages go, so that no write has to read them again. */
  shorten?(): void;
}

interface Pages<Result> {
  pages: Result[];
  /** How many rows they asked for. With fewer, the list has ended. */
  asked: number;
}

function usePages<Args extends unknown[], Result, Row>(
  query: Query<[Page, ...Args], Result>,
  args: Args,
  rowsOf: (page: Result) => Row[],
): [Paged<Row>, first: Result | undefined] {
  const { database } = useApp();
  const client = useQueryClient();
  const { queryKey, ...options } = useReadOptions('now', query, args);
  const { data, refetch } = useQuery<Pages<Result>>({
    ...options,
    queryKey,
    // It adds the next page. After a change it reads all its rows as one, where `useInfiniteQuery` would go page by page.
    queryFn: async () => {
      const state = client.getQueryState<Pages<Result>>(queryKey);
      const { pages, asked } = state?.data ?? { pages: [], asked: 0 };
      if (asked > 0 && state?.isInvalidated)
        return { pages: [await database.read(query, { offset: 0, limit: asked }, ...args)], asked };
      const next = await database.read(query, { offset: asked, limit: PAGE_SIZE }, ...args);
      return { pages: [...pages, next], asked: asked + PAGE_SIZE };
    },
  });
  const shown = useKeptWhileClosing(data);
  const rows = shown?.pages.flatMap(rowsOf);
  const hasMore = rows !== undefined && shown !== undefined && rows.length >= shown.asked;
  const loadMore = (): void => {
    if (hasMore) void refetch({ cancelRefetch: false });
  };
  const shorten = (): void => {
    const held = client.getQueryData<Pages<Result>>(queryKey);
    if (!held || held.asked <= PAGE_SIZE) return;
    client.setQueryData(queryKey, { ...held, asked: PAGE_SIZE });
    void client.invalidateQueries({ queryKey, exact: true });
  };
  return [{ rows, loadMore, shorten }, shown?.pages[0]];
}

/** Like `useRead`, for a list too long to read at once. */
export function usePagedRead<Args extends unknown[], Row>(
  query: Query<[Page, ...Args], Row[]>,
  ...args: Args
): Paged<Row> {
  return usePages(query, args, (rows) => rows)[0];
}

export interface SummarisedPages<Row, Summary> extends Paged<Row> {
  summary: Summary | undefined;
}

/** Like `usePagedRead`, for a query made by `withSummary`. */
export function useSummarisedRead<Args extends unknown[], Row, Summary>(
  query: Query<[Page, ...Args], SummarisedPage<Row, Summary>>,
  ...args: Args
): SummarisedPages<Row, Summary> {
  const [paged, first] = usePages(query, args, ({ rows }) => rows);
  return { ...paged, summary: first?.summary };
}

/** False until the reads that began with this component have all answered, then true for good. */
export function useFirstReadsDone(): boolean {
  const client = useQueryClient();
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done) return;
    const check = (): void => {
      if (client.isFetching({ queryKey: ['now'] }) === 0) setDone(true);
    };
    check();
    return client.getQueryCache().subscribe((event) => event.type === 'updated' && check());
  }, [client, done]);
  return done;
}
