import { importExpenses, sumImport, undoImport } from '@/db/csv/import';
import { CSV_LIMITS } from '@/domain/limits';
import { openCsv } from '@/workflows/csv-import';

import { commit, decided, importText, preview, sheet } from './importing';
import { dump, openHousehold } from '../../support/household';

const TEAS = sheet('2026-12-14,-1,Tea,Treats\n'.repeat(4999), '2026-12-25,900,Salary,');

let home;
beforeEach(async () => (home = await openHousehold()));
afterEach(() => jest.restoreAllMocks());

test('an import reports progress, has one effect when fired twice, and is undone whole', async () => {
  await importText(home, sheet('2027-01-04,2.80,Bus,'));
  const before = await dump(home);
  const filed = decided(await preview(home, TEAS), { Salary: { categories: { income: 'bonus' } } });
  const previewed = { ...filed, addsCategories: true };
  const progress = jest.fn();
  const imported = await home.write(importExpenses, previewed, progress);
  expect(progress.mock.calls).toEqual([[0.5], [1]]);
  expect(await commit(home, previewed)).toBeNull();
  expect(await home.read(sumImport, imported.id)).toEqual({
    expenses: 4999,
    total: 499900,
    incomes: 1,
    income: 90000,
  });
  await home.write(undoImport, imported);
  await home.write(undoImport, imported);
  expect(await dump(home)).toEqual(before);
});

test('reading pauses with growing progress, and can be ended at a pause', async () => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 4));
  const shares = [];
  await preview(home, TEAS, { onProgress: (share) => shares.push(share) });
  expect(shares.length).toBeGreaterThan(5);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThan(1);

  const cancel = jest.fn(() => {
    throw new Error('cancelled');
  });
  await expect(preview(home, TEAS, { onProgress: cancel })).rejects.toThrow('cancelled');
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('the screen is drawn before a step that cannot stop, and Cancel then prevents it', async () => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
  let cancelled = false;
  const onProgress = () => {
    if (cancelled) throw new Error('cancelled');
    setTimeout(() => (cancelled = true), 16);
  };
  const damagedXls = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  await expect(preview(home, damagedXls, { onProgress })).rejects.toThrow('cancelled');
  await expect(preview(home, damagedXls)).rejects.toThrow('csv.refusals.workbook');
});

test('a file past the limit is refused unread', async () => {
  const file = { name: 'big.csv', size: CSV_LIMITS.megabytes * 2 ** 20 + 1, bytes: jest.fn() };
  await expect(openCsv(home, file)).rejects.toThrow('csv.refusals.tooLarge');
  expect(file.bytes).not.toHaveBeenCalled();
});
