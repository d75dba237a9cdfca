import { writeCsv } from '@/domain/csv/write-csv';

import { finish } from './read';

test('a cell that holds either separator is quoted, so no spreadsheet can split a formula out of it', () => {
  const written = (mark) => finish(writeCsv(['x;=1+1', 'x,=1+1', 'plain'], [], Array.of, mark));
  expect(written('.')).toBe('\ufeff"x;=1+1","x,=1+1",plain\r\n');
  expect(written(',')).toBe('\ufeff"x;=1+1";"x,=1+1";plain\r\n');
});
