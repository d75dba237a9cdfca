import fc from 'fast-check';

import { saveCategory } from '@/db/categories';
import { trashExpense } from '@/db/ledger/trash';
import { LANGUAGES } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';
import { range } from '@/utils/collections';
import { tidy } from '@/utils/text';
import { exportExpenses, exportStock } from '@/workflows/csv-export';

import { entriesOf, importText, preview, reasonsOf, record } from './importing';
import { openHousehold } from '../../support/household';
import { runs } from '../../support/property';

const lastShared = (home) => home.services.sharing.sent.files.at(-1);

const ledgerOf = async (home) =>
  (await entriesOf(home))
    .map(({ id, source, categoryId, category, ...entry }) =>
      JSON.stringify([entry, category.name ?? categoryId]),
    )
    .sort();

beforeEach(() => switchLanguage('en'));

test('the ledger has a BOM and a type, formulas stay text, and the trash stays out', async () => {
  const home = await openHousehold();
  await expect(exportExpenses(home)).rejects.toThrow('csv.export.nothing');
  for (const note of ['=1+1', '+49 30', '-5%', '@home']) await record(home, { note });
  await record(home, { amount: 123450, refund: true, note: 'Said "no", twice' });
  const abroad = { originalAmount: 459, originalCurrency: 'JPY', rate: '0.0061' };
  await record(home, {
    date: '2027-01-05',
    income: true,
    categoryId: 'salary',
    tags: ['Japan', 'Card'],
    ...abroad,
  });
  await home.write(trashExpense, await record(home, { note: 'Trashed' }));
  await exportExpenses(home);
  expect(lastShared(home).name).toBe('cubbybook-expenses-2027-01-08.csv');
  expect(lastShared(home).text.split('\r\n')).toEqual([
    '\ufeffDate,Type,Amount,Currency,Category,Note,Tags,Original amount,Original currency,Exchange rate',
    ...['=1+1', '+49 30', '-5%', '@home'].map(
      (note) => `2027-01-04,Expense,2.80,EUR,Transport,"'${note}",,,,`,
    ),
    '2027-01-04,Refund,1234.50,EUR,Transport,"Said ""no"", twice",,,,',
    '2027-01-05,Income,2.80,EUR,Salary,,"Japan, Card",459,JPY,0.0061',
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

test('format 1’s export comes back whole, with any number of categories', async () => {
  const home = await openHousehold();
  const rows = range(120).map((index) => `2027-01-04;Erstattung;"2,80";EUR;Topf ${index};Umbuchung`);
  await importText(home, ['\ufeffDatum;Typ;Betrag;Währung;Kategorie;Notiz', ...rows, ''].join('\r\n'));
  expect(await entriesOf(home)).toMatchObject(
    range(120).map((index) => ({ amount: 280, refund: true, category: { name: `Topf ${index}` } })),
  );
});

const TRICKY = [
  "'=x",
  '="x"',
  '-',
  '12',
  'Income',
  'a, "b"; "c"',
  '2027-01-01',
  'Total',
  'Transfer to savings',
  'Refund',
];
const anyEntry = fc
  .tuple(
    fc.record({
      amount: fc.integer({ min: 1, max: 10 ** 11 }),
      date: fc.constantFrom('1999-03-04', '2027-01-02', '2027-01-03'),
      note: fc
        .oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...TRICKY))
        .map((note) => tidy(note) || null),
      tags: fc.subarray(['=Japan', 'a;b', '旅']),
    }),
    fc.oneof(
      fc.record({
        refund: fc.boolean(),
        categoryId: fc.constantFrom('groceries', 'uncategorized', 'own-expense'),
      }),
      fc.record({
        income: fc.constant(true),
        categoryId: fc.constantFrom('salary', 'other_income', 'own-income'),
      }),
    ),
    fc.constantFrom({}, { originalAmount: 1250, originalCurrency: 'BHD', rate: '2.450' }),
  )
  .map((parts) => Object.assign({}, ...parts));

test.each(LANGUAGES)(
  'made in %s, it imports the same on a new phone and adds nothing on the old',
  (language) =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('EUR', 'JPY', 'KWD'),
        fc.array(anyEntry, { minLength: 1 }),
        async (currency, entries) => {
          const old = await openHousehold({ currency, tags: [language] });
          switchLanguage(language);
          for (const scope of ['expense', 'income']) {
            await old.write(saveCategory, { id: `own-${scope}`, scope, name: 'Pets / Health', icon: 'paw' });
          }
          for (const entry of entries) await record(old, entry);
          await exportExpenses(old);
          expect(reasonsOf(await preview(old, lastShared(old).text))).toEqual(entries.map(() => 'recorded'));

          const fresh = await openHousehold({ currency });
          switchLanguage('en');
          await importText(fresh, lastShared(old).text);
          expect(await ledgerOf(fresh)).toEqual(await ledgerOf(old));
        },
      ),
      runs(3),
    ),
);
