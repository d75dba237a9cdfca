import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '@/components/ui/list';

test('a list draws again only the rows that are new or have changed, not those that moved', async () => {
  const renderRow = jest.fn(({ name }) => <Text>{name}</Text>);
  const listOf = (...names) => (
    <List rows={names.map((name) => ({ name }))} keyOf={({ name }) => name[0]} renderRow={renderRow} />
  );
  await renderAsync(listOf('Apples', 'Cheese', 'Dates', 'Eggs'));
  renderRow.mockClear();

  await screen.rerenderAsync(listOf('Apples', 'Bread', 'Cheese', 'Dried dates', 'Eggs'));
  expect(renderRow.mock.calls.map(([{ name }]) => name).sort()).toEqual(['Bread', 'Dried dates']);
});
