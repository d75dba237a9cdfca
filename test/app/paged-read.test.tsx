import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createQueryClient, refresh } from '@/hooks/refresh';
import { RunningApp } from '@/hooks/use-app';
import { usePagedRead } from '@/hooks/use-read';
import { range } from '@/utils/collections';

async function listOf(stored) {
  const query = jest.fn(async (_, { offset, limit }) => stored.slice(offset, offset + limit));
  const database = { read: (read, page) => read(null, page), takeChanges: () => (read) => read === query };
  const [app, client] = [{ database } as never, createQueryClient()];
  const wrapper = ({ children }) => (
    <RunningApp value={app}>
      <NavigationContext value={{ isFocused: () => true } as never}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </NavigationContext>
    </RunningApp>
  );
  const { result } = renderHook(() => usePagedRead(query), { wrapper });
  const shows = (rows) => waitFor(() => expect(result.current.rows).toEqual(rows));
  await shows(stored.slice(0, 40));
  return {
    query,
    shows,
    loadMore: () => result.current.loadMore(),
    shorten: () => result.current.shorten(),
    refresh: () => refresh(app, client),
  };
}

test('after a change a list reads all its pages as one, and goes on from there', async () => {
  const stored = range(100, 1);
  const list = await listOf(stored);
  await act(async () => list.loadMore());
  await list.shows(range(80, 1));

  list.query.mockClear();
  stored.unshift(0);
  await act(list.refresh);
  await list.shows(range(80));
  expect(list.query).toHaveBeenCalledTimes(1);

  await act(async () => list.loadMore());
  await list.shows(range(101));
  await act(async () => list.loadMore());
  expect(list.query).toHaveBeenCalledTimes(2);
});

test('a list that is back at its top reads one page after a change, and can grow again', async () => {
  const list = await listOf(range(100));
  await act(async () => list.loadMore());
  await list.shows(range(80));
  await act(async () => list.shorten());
  await list.shows(range(40));

  await act(list.refresh);
  expect(list.query).toHaveBeenLastCalledWith(null, { offset: 0, limit: 40 });
  await act(async () => list.loadMore());
  await list.shows(range(80));
});

test('a page that is on its way during a change is not joined to the rows from before it', async () => {
  const stored = range(100, 2);
  const list = await listOf(stored);
  await act(async () => {
    list.loadMore();
    stored.unshift(1);
    void list.refresh();
    stored.unshift(0);
    await list.refresh();
  });
  await list.shows(range(40));
});
