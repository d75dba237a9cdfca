import { writeCsv } from '@/domain/csv/write-csv';

test('a cell that holds either separator is quoted, so no spreadsheet can split a formula out of it', () => {
  const rows = [['x;=1+1', 'x,=1+1', 'plain']];
  expect(writeCsv(rows, '.')).toBe('\ufeff"x;=1+1","x,=1+1",plain\r\n');
  expect(writeCsv(rows, ',')).toBe('\ufeff"x;=1+1";"x,=1+1";plain\r\n');
});
