import { expect, test } from './app';

const KEY_NAMES = { '.': 'Decimal mark', '<': 'Backspace' };

async function tapKeys(app, keys) {
  for (const key of keys) await app.press(KEY_NAMES[key] ?? key);
}

async function record(app, fields, category?) {
  await app.press('Add');
  await app.fill(fields);
  if (category) await app.choose(category);
  await app.press('Save');
}

async function swipeLeft({ page }, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('12.50 is recorded from Home with three taps besides its digits, and the next with two', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.press('Add');
  for (const control of [app.role('tab', 'Expense'), app.button('All categories'), app.button('Save')]) {
    await expect(control).toBeInViewport({ ratio: 0.9 });
  }
  await app.choose('Transport');
  await tapKeys(app, '12.50');
  await app.press('Save');
  await expect(app.toast).toContainText('Recorded $12.50');

  await app.press('Add');
  await tapKeys(app, '34<');
  await app.press('Save');

  await app.goTo('Money');
  await expect(app.button('Transport $12.50')).toBeVisible();
  await expect(app.button('Transport $3.00')).toBeVisible();
  await expect(app.role('heading', 'Today Fri, Jan 8 $15.50')).toBeVisible();
});

test('an expense is edited, duplicated and partly refunded', async ({ app }) => {
  await app.open('/money/ledger');
  await app.press('Add first expense');
  await app.fill({ Note: 'Boots' });
  await app.press('Save');
  await expect(app.sheet.getByRole('alert')).toHaveText('Fill this in.');
  await tapKeys(app, '25');
  await app.press('Save');

  await app.press('Boots Groceries $25.00');
  await app.press('Edit');
  await tapKeys(app, '30');
  await app.press('All categories');
  await app.choose('Clothing');
  await app.press('Date: Today');
  await app.press('Yesterday');
  await app.press('Save');

  await app.press('Boots Clothing $30.00');
  await app.press('Refund');
  await tapKeys(app, '10');
  await app.press('Save');
  await expect(app.button('Boots Clothing · Refund -$10.00')).toBeVisible();

  await app.press('Boots Clothing $30.00');
  await app.press('Duplicate');
  await app.press('Save');
  await expect(app.role('heading', 'Today Fri, Jan 8 $20.00')).toBeVisible();
  await expect(app.role('group', 'January 2027 $50.00')).toBeVisible();

  await app.open('/entries?day=2027-01-07&categoryId=clothing');
  await app.press('Add expense');
  await tapKeys(app, '5');
  await app.press('Save');
  await expect(app.role('group', 'January 7, 2027 $35.00')).toBeVisible();
});

test('acceptance check 8: a deleted expense is gone from the trash 31 days later', async ({ app }) => {
  await app.open('/money/ledger');
  await record(app, { Amount: '8', Note: 'Lunch' });
  const lunch = app.button('Lunch Groceries $8.00');
  await swipeLeft(app, lunch, 40);
  await swipeLeft(app, lunch, 150);
  await expect(app.toast).toContainText('Moved to Trash');
  await app.press('Undo');
  await lunch.click();
  await app.press('Delete');

  await app.press('Trash');
  await expect(app.screen).toContainText('30 days left');
  await app.moveClockTo('2027-02-07T10:00');
  await expect(app.screen).toContainText('Last day');
  await app.moveClockTo('2027-02-08T10:00');
  await app.reload();
  await expect(app.screen).toContainText('The Trash is empty');
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe deletes the row that it began on, and leaves the others in place', async ({ app, page }) => {
    await app.open('/money/ledger');
    await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
      SELECT 'entry-' || value, value * 100, 0, 'groceries', '2027-01-08', 'manual', '', value FROM json_each('[1, 2, 3]')`);
    const devtools = await page.context().newCDPSession(page);
    const swipe = async (target) => {
      const { y } = await target.boundingBox();
      const touch = (type, ...places) =>
        devtools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: places.map((x) => ({ x, y: y + 20 })),
        });
      await touch('touchStart', 300);
      for (const x of [280, 240, 180, 100]) await touch('touchMove', x);
      await touch('touchEnd');
    };

    await swipe(app.button('Groceries $3.00'));
    await swipe(app.role('group', 'January 2027 $3.00'));
    await swipe(app.button('Groceries $1.00'));
    await expect(app.role('group', 'January 2027 $2.00')).toBeVisible();
    await app.press('Undo');
    for (const name of ['Groceries $2.00', 'Groceries $1.00'])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  });
});

test('the ledger leads to its categories, and to the trash, which restores and purges', async ({ app }) => {
  await app.open('/money/ledger');
  await app.loadSample();
  await app.press('More actions');
  await app.press('Categories');
  await expect(app.page).toHaveURL(/categories\/expense/);
  await app.press('Back');
  await app.press('Trash');
  await app.press('Restore Parking');
  await app.press('Purge Coffee, entered twice');
  await app.press('Purge entry');
  await expect(app.screen).toContainText('The Trash is empty');
  expect(
    await app.sql(`SELECT note FROM expenses WHERE note IN ('Parking', 'Coffee, entered twice')`),
  ).toEqual([['Parking']]);
});

test('a past note is offered and picks its category, and a crossed budget is told at once', async ({
  app,
}) => {
  await app.open('/money/ledger');
  await app.sql(`INSERT INTO budgets (category_id, monthly_limit) VALUES ('eating_out', 1000)`);
  await record(app, { Amount: '4', Note: 'Coffee' }, 'Eating out');
  await record(app, { Amount: '3', Note: 'Bus' }, 'Transport');

  await app.press('Add');
  await app.fill({ Note: 'coffee' });
  await expect(app.role('radio', 'Eating out')).toBeChecked();
  await app.fill({ Note: 'cof', Amount: '7' });
  await expect(app.role('radio', 'Transport')).toBeChecked();
  await app.press('Coffee · usually Eating out');
  await app.press('Save');
  await expect(app.toast).toContainText('Eating out is $1.00 over budget');
  await expect(app.button('Coffee Eating out $7.00')).toBeVisible();
});

test('the keypad has no decimal mark for yen, and its switch asks before it drops an amount', async ({
  app,
}) => {
  await app.open();
  await app.sql(`UPDATE settings SET currency = 'JPY'`);
  await app.press('Add');
  await tapKeys(app, '980');
  await expect(app.button('Decimal mark')).toBeHidden();

  await app.goTo('To buy');
  await app.press('Keep editing');
  await expect(app.field('Amount')).toHaveValue('980');
  await app.goTo('To buy');
  await app.press('Discard');
  await app.fill({ Name: 'Milk' });
  await app.goTo('Resisted');
  await app.press('Discard');
  await app.goTo('Expense');
  await expect(app.field('Amount')).toBeEmpty();
});

test('a write that fails keeps the form with its input, and brings a swiped row back', async ({ app }) => {
  await app.open('/money/ledger');
  await record(app, { Amount: '8' });
  await app.press('Groceries $8.00');
  await app.sql(`CREATE TEMP TRIGGER broken BEFORE UPDATE ON expenses BEGIN SELECT raise(ABORT, 'no'); END`);
  await app.press('Edit');
  await tapKeys(app, '9');
  await app.press('Save');
  await expect(app.sheet.getByRole('alert')).toContainText('nothing was changed');
  await expect(app.field('Amount')).toHaveValue('9');
  await app.press('Close');
  await app.press('Discard');

  await swipeLeft(app, app.button('Groceries $8.00'), 150);
  await expect(app.toast).toContainText('nothing was changed');
  await expect(app.button('Groceries $8.00')).toBeInViewport({ ratio: 1 });
});
