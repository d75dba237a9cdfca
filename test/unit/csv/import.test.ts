import fc from 'fast-check';

import { listCategories, saveCategory } from '@/db/categories';
import { listAllExpenses } from '@/db/csv/export';
import { importExpenses, undoImport } from '@/db/csv/import';
import { saveExpense } from '@/db/ledger/expenses';
import { trashExpense } from '@/db/ledger/trash';
import { LANGUAGES } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';
import { tidy } from '@/utils/text';
import { exportExpenses, exportStock } from '@/workflows/csv-export';
import { chooseCsv, previewCsv } from '@/workflows/csv-import';

import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

const sheet = (...rows) => ['Date,Amount,Note,Category', ...rows].join('\n');
const FARES = sheet('2027-01-04,2.80,Bus,', '2027-01-04,2.80,Bus,');
const reasonsOf = ({ rows }) => rows.map(({ reason }) => reason ?? 'new');
const lastShared = (home) => home.services.sharing.sent.files.at(-1);

function preview(home, text) {
  home.services.files.offer('bank.csv', Buffer.from(text));
  return chooseCsv(home);
}

const commit = (home, previewed) => home.write(importExpenses, previewed, () => {});
const importText = async (home, text) => commit(home, await preview(home, text));

async function record(home, fields) {
  const expense = {
    id: home.services.newId(),
    amount: 280,
    refund: false,
    categoryId: 'transport',
    date: '2027-01-04',
    note: null,
    source: 'manual',
    ...fields,
  };
  await home.write(saveExpense, expense);
  return expense.id;
}

beforeEach(() => switchLanguage('en'));

test('two equal fares stay two, a second import adds nothing, and a longer file adds only the rest', async () => {
  const home = await openHousehold();
  await importText(home, FARES);
  await importText(home, FARES);
  expect(await home.read(listAllExpenses)).toHaveLength(2);
  const longer = await preview(
    home,
    `${FARES}\n2027-01-04,2.80,Bus,\n2027-01-04,2.80,Tram,\n2027-01-05,2.80,Bus,`,
  );
  expect(reasonsOf(longer)).toEqual(['recorded', 'recorded', 'new', 'new', 'new']);
});

test('a row is known again after an edit, in the trash, and with another note column', async () => {
  const home = await openHousehold();
  const id = await importText(home, FARES);
  await record(home, { id: `${id}-0`, date: '2026-06-01', amount: 999, note: 'Edited' });
  await home.write(trashExpense, `${id}-1`);
  const again = await preview(home, FARES);
  expect(reasonsOf(again)).toEqual(['recorded', 'recorded']);
  expect(reasonsOf(await previewCsv(home, again.file, { note: null }))).toEqual(['recorded', 'recorded']);
});

test('a typed, trip or bill expense pairs off with the nearest row of its amount within three days', async () => {
  const home = await openHousehold();
  await record(home, { amount: 1000, source: 'manual' });
  await record(home, { amount: 2000, source: 'trip' });
  await record(home, { amount: 3000, source: 'bill' });
  await record(home, { amount: 4000, refund: true });
  await home.write(trashExpense, await record(home, { amount: 5000 }));
  const text = sheet(
    '2027-01-06,10',
    '2027-01-05,10',
    '2027-01-01,20',
    '2027-01-08,30',
    '2027-01-07,30',
    '2027-01-04,40',
    '2027-01-04,50',
  );
  const previewed = await preview(home, text);
  expect(reasonsOf(previewed)).toEqual(['new', 'recorded', 'recorded', 'new', 'recorded', 'new', 'new']);

  await commit(home, { ...previewed, included: new Set([3]) });
  expect(await home.sql(`SELECT count(*) FROM expenses WHERE source = 'import'`)).toEqual([[5]]);
  expect(reasonsOf(await preview(home, text))).not.toContain('new');
});

test('a category comes from its name in any language, or else from what the note last had', async () => {
  const home = await openHousehold();
  await record(home, { note: 'Café Rex', categoryId: 'leisure', date: '2026-01-01' });
  await record(home, { note: 'Café Rex', categoryId: 'eating_out', date: '2026-02-01' });
  const rows = ['a,GROCERIES', 'b,Everyday: Health', 'c,Geschenke', 'CAFE REX,Dining', 'd,Dining'];
  await importText(home, sheet(...rows.map((row) => `2027-01-04,1,${row}`)));
  const imported = (await home.read(listAllExpenses)).slice(2);
  expect(imported.map(({ categoryId }) => categoryId)).toEqual([
    'groceries',
    'health',
    'gifts',
    'eating_out',
    'uncategorized',
  ]);
});

test('an import reports progress, has one effect when fired twice, and is undone whole', async () => {
  const home = await openHousehold();
  await importText(home, FARES);
  const before = await dump(home);
  const previewed = {
    ...(await preview(home, sheet('2026-12-14,1,Tea,Treats\n'.repeat(5000)))),
    addsCategories: true,
  };
  const progress = jest.fn();
  const id = await home.write(importExpenses, previewed, progress);
  expect(progress.mock.calls).toEqual([[0.5], [1]]);
  expect(await commit(home, previewed)).toBeNull();
  expect(await home.read(listAllExpenses)).toHaveLength(5002);
  await home.write(undoImport, id);
  await home.write(undoImport, id);
  expect(await dump(home)).toEqual(before);
});

test('an import that fails on the way leaves nothing', async () => {
  const home = await openHousehold();
  const before = await dump(home);
  const fail = () => {
    throw new Error('disk is full');
  };
  await expect(home.write(importExpenses, await preview(home, FARES), fail)).rejects.toThrow('disk is full');
  expect(await dump(home)).toEqual(before);
});

test('a file past 5 MB is refused unread, and a cancel is no error', async () => {
  const home = await openHousehold();
  expect(await chooseCsv(home)).toBeNull();
  const read = jest.spyOn(home.services.files.offer('big.csv', new Uint8Array(5 * 2 ** 20 + 1)), 'bytes');
  await expect(chooseCsv(home)).rejects.toThrow('csv.refusals.tooLarge');
  expect(read).not.toHaveBeenCalled();
});

describe('export', () => {
  test('expenses have a BOM and a type, formulas stay text, and the trash stays out', async () => {
    const home = await openHousehold();
    await expect(exportExpenses(home)).rejects.toThrow('csv.export.nothing');
    for (const note of ['=1+1', '+49 30', '-5%', '@home']) await record(home, { note });
    await record(home, { amount: 123450, refund: true, note: 'Said "no", twice' });
    await home.write(trashExpense, await record(home, { note: 'Trashed' }));
    await exportExpenses(home);
    expect(lastShared(home).name).toBe('cubbybook-expenses-2027-01-08.csv');
    expect(lastShared(home).text.split('\r\n')).toEqual([
      '\ufeffDate,Type,Amount,Currency,Category,Note',
      ...['=1+1', '+49 30', '-5%', '@home'].map((note) => `2027-01-04,Expense,2.80,EUR,Transport,"'${note}"`),
      '2027-01-04,Refund,1234.50,EUR,Transport,"Said ""no"", twice"',
      '',
    ]);
  });

  test('stock in German has semicolons and decimal commas', async () => {
    const home = await openHousehold({ tags: ['de-DE'] });
    await home.sql(`INSERT INTO items (id, name, unit, name_key, unit_key, quantity, place_id, price, price_quantity, tags, search_text, created_at)
      VALUES ('milk', '=Milch', 'L', '=milch', 'l', 1500, 'fridge', 119, 1000, '["bio","regional"]', '', 0)`);
    await home.sql(`INSERT INTO packs (item_id, expiry_date, quantity) VALUES ('milk', '2027-01-15', 500)`);
    switchLanguage('de');
    await exportStock(home);
    expect(lastShared(home).text.split('\r\n')[1]).toBe(
      `"'=Milch";"1,5";L;;Kühlschrank;;2027-01-15;;"1,19";1;EUR;0;;"bio, regional"`,
    );
  });

  const anyNote = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'=x", '="x"', '-', '12', 'Income', 'a, "b"; "c"', '2027-01-01'),
  );
  const anyExpense = fc.record({
    amount: fc.integer({ min: 1, max: 10 ** 11 }),
    refund: fc.boolean(),
    date: fc.constantFrom('1999-03-04', '2027-01-02', '2027-01-03'),
    categoryId: fc.constantFrom('groceries', 'household', 'uncategorized', 'pets'),
    note: anyNote.map((note) => tidy(note) || null),
  });

  async function ledgerOf(home) {
    const names = new Map(
      (await home.read(listCategories, 'expense')).map(({ id, name }) => [id, name ?? id]),
    );
    return (await home.read(listAllExpenses)).map(({ id, source, ...row }) => ({
      ...row,
      categoryId: names.get(row.categoryId),
    }));
  }

  test.each(LANGUAGES)(
    'made in %s, it imports the same on a new phone and adds nothing on the old',
    (language) =>
      fc.assert(
        fc.asyncProperty(
          fc.constantFrom('EUR', 'JPY', 'KWD'),
          fc.array(anyExpense, { minLength: 1 }),
          async (currency, expenses) => {
            const old = await openHousehold({ currency, tags: [language] });
            switchLanguage(language);
            await old.write(saveCategory, {
              id: 'pets',
              scope: 'expense',
              name: 'Pets / Health',
              icon: 'paw',
            });
            for (const expense of expenses) await record(old, expense);
            await exportExpenses(old);
            expect(reasonsOf(await preview(old, lastShared(old).text))).toEqual(
              expenses.map(() => 'recorded'),
            );

            const fresh = await openHousehold({ currency });
            switchLanguage('en');
            await importText(fresh, lastShared(old).text);
            expect(await ledgerOf(fresh)).toEqual(await ledgerOf(old));
          },
        ),
        runs(3),
      ),
  );
});
