import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { saveBill } from '@/db/bills/bills';
import { saveBudget } from '@/db/budgets/budgets';
import { deleteCategory, getCategoryUse, listCategories, moveCategory, saveCategory } from '@/db/categories';
import { saveExpense } from '@/db/ledger/expenses';
import { trashExpense } from '@/db/ledger/trash';
import { addLines } from '@/db/shopping/add-lines';
import { CATEGORY_SCOPES } from '@/domain/category';
import { LANGUAGES } from '@/domain/language';
import { i18n, switchLanguage } from '@/i18n/i18n';
import { categoryIdFor, categoryName } from '@/i18n/names';

import { openPantry } from '../../support/stock';

let home;
beforeEach(async () => {
  switchLanguage('en');
  home = await openPantry();
});

const builtIn = (id) => BUILT_IN_CATEGORIES.find((category) => category.id === id);
const save = (scope, name, id = 'own') => home.write(saveCategory, { id, scope, name, icon: 'paw' });
const namesOf = async (scope) =>
  (await home.read(listCategories, scope)).map((one) => categoryName(i18n.t, one));

test('a new one comes last, once, and can be moved', async () => {
  await save('place', 'Cellar');
  await save('place', 'Cellar');
  expect(await namesOf('place')).toEqual(['Fridge', 'Freezer', 'Pantry', 'Cellar']);
  await home.write(moveCategory, { id: 'own', scope: 'place' }, 2);
  await home.write(moveCategory, builtIn('fridge'), 1);
  await home.write(moveCategory, builtIn('fridge'), 1);
  expect(await namesOf('place')).toEqual(['Freezer', 'Fridge', 'Cellar', 'Pantry']);
});

test('a built-in one is translated until it is renamed', async () => {
  await save('place', 'Fridge', 'fridge');
  await save('place', 'Ice box', 'freezer');
  switchLanguage('de');
  expect((await namesOf('place')).slice(0, 2)).toEqual(['Kühlschrank', 'Ice box']);
});

test.each([
  ['expense', 'groceries'],
  ['item', 'Uncategorized'],
  ['place', 'ＦＲＩＤＧＥ'],
  ['place', 'No place'],
])('a second %s named %s is refused', async (scope, name) => {
  await expect(save(scope, name)).rejects.toMatchObject({
    key: 'categories.nameTaken',
    details: { field: 'name' },
  });
});

test('no change of language makes two of a scope show the same name', async () => {
  await save('item', 'Groceries', 'in another scope');
  await save('expense', 'Lebensmittel');
  await save('expense', 'Groceries', 'groceries');
  for (const language of LANGUAGES) {
    switchLanguage(language);
    for (const scope of CATEGORY_SCOPES) {
      const names = await namesOf(scope);
      expect([...new Set(names)]).toEqual(names);
    }
  }
});

test('the items and lines of a deleted category or place move on', async () => {
  await home.add('Milk', 'L', 0, { categoryId: 'dairy', placeId: 'fridge' });
  await home.write(addLines, [{ name: 'Eggs', unit: '', quantity: 1000, categoryId: 'dairy' }]);
  await home.write(deleteCategory, builtIn('dairy'), 'drinks');
  expect(await home.sql('SELECT category_id FROM list_lines')).toEqual([['drinks']]);
  await home.write(deleteCategory, builtIn('drinks'), null);
  await home.write(deleteCategory, builtIn('fridge'), 'pantry');
  expect(await home.item('Milk')).toMatchObject({ categoryId: null, placeId: 'pantry' });
});

test.each([
  ['eating_out', 'eating_out'],
  [null, 'uncategorized'],
])(
  'with heir %s, live and trashed expenses and bills move to %s and the budget goes',
  async (heir, expected) => {
    const filed = { amount: 100, categoryId: 'groceries' };
    for (const id of ['live', 'trashed']) {
      await home.write(saveExpense, {
        ...filed,
        id,
        date: '2027-01-08',
        note: null,
        refund: false,
        source: 'manual',
      });
    }
    await home.write(trashExpense, 'trashed');
    await home.write(saveBill, {
      ...filed,
      id: 'box',
      name: 'Veg box',
      kind: 'other',
      dayOfMonth: 1,
      firstMonth: '2027-01',
      intervalMonths: 1,
    });
    await home.write(saveBudget, 'groceries', 60_000);
    expect(await home.read(getCategoryUse, builtIn('groceries'))).toEqual({
      records: 2,
      bills: 1,
      budget: 60_000,
    });

    await home.write(deleteCategory, builtIn('groceries'), heir);
    await home.write(deleteCategory, builtIn('groceries'), heir);
    const left = await home.sql(
      'SELECT category_id FROM expenses UNION ALL SELECT category_id FROM bills UNION ALL SELECT category_id FROM budgets',
    );
    expect(left.flat()).toEqual([expected, expected, expected]);
  },
);

test('a guess finds the built-in, or else an own one of its name, and never a deleted one', async () => {
  const guess = async () => categoryIdFor('drinks', await home.read(listCategories, 'item'));
  await save('item', 'Bottles', 'drinks');
  expect(await guess()).toBe('drinks');
  await home.write(deleteCategory, builtIn('drinks'), null);
  expect(await guess()).toBeNull();
  await save('item', 'GETRÄNKE');
  expect(await guess()).toBe('own');
});

test.each(['uncategorized', 'other_income'])('%s cannot be deleted', async (id) => {
  await expect(home.write(deleteCategory, builtIn(id), null)).rejects.toThrow('categories.permanent');
});
