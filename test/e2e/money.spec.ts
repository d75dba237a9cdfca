import { expect, test } from './app';

const figure = (app, name) => expect(app.role('group', name)).toBeVisible();
const row = (app, name) => app.screen.getByRole('button', { name }).first();

async function record(app, fields, category) {
  await app.press('Add');
  await app.fill(fields);
  await app.choose(category);
  await app.press('Save');
}

/** Taps a control with time standing still, and expects the shield to come under the finger. */
async function expectShieldAfter(control) {
  const seen = await control.evaluateHandle((element) => {
    const finger = { shielded: false };
    element.addEventListener(
      'click',
      ({ clientX, clientY }) => {
        const now = performance.now();
        performance.now = () => now;
        new MutationObserver((_, observer) => {
          finger.shielded =
            document.elementFromPoint(clientX, clientY).dataset.testid === 'double-tap-shield';
          if (!finger.shielded) return;
          observer.disconnect();
          delete performance.now;
        }).observe(document.body, { subtree: true, childList: true });
      },
      { once: true },
    );
    return finger;
  });
  await control.click();
  await expect.poll(() => seen.jsonValue()).toEqual({ shielded: true });
}

test('someone paid on the 25th sees what is left over, and carries a budget into the next month', async ({
  app,
}) => {
  await app.open('/settings');
  await app.press('Month starts on: Day 1');
  await app.choose('25');
  await expect(app.screen).toContainText('This month: Dec 25 – Jan 24');
  await app.press('Back');

  await app.press('Add');
  await app.fill({ Amount: '2400' });
  await app.goTo('Income');
  await expect(app.role('radio', 'Salary')).toBeChecked();
  await app.press('Save');
  await app.press('Add');
  for (const key of ['6', '6', 'Plus', '5', 'Minus', '1']) await app.press(key);
  await expect(app.sheet).toContainText('= $70.00');
  await app.press('Save');
  await expect(app.button('Spent this month $70.00')).toBeVisible();
  await app.press('Left over $2,330.00');
  await figure(app, 'Income $2,400.00');

  await app.goTo('Budgets');
  await app.press('Add first budget');
  await app.fill({ 'Monthly limit': '100' });
  await app.role('switch', 'Carry over').click();
  await app.press('Save');
  await figure(app, 'Left this month $30.00');
  await app.moveClockTo('2027-01-25T10:00');
  await figure(app, 'Left this month $130.00');
  await app.press('Previous month');
  await expect(row(app, 'Groceries')).toContainText('$70.00 of $100.00');

  await app.goTo('Bills');
  await app.press('Add');
  await app.choose('Rent');
  await app.fill({ 'Typical amount': '1000', 'Day of month': '1' });
  await app.press('Save');
  await figure(app, 'Left to pay this month $1,000.00');
  await app.press('Pay now Rent, Feb 1');
  await app.press('Save');
  await app.press('Pay now Rent, Mar 1');
  await expect(app.sheet).toContainText('it counts in Jan 25 – Feb 24');
  await app.press('Use the due day');
  await app.press('Save');
  await expect(app.button('Pay now Rent, Apr 1')).toBeVisible();
  await figure(app, 'Paid this month $1,000.00');
  await app.goTo('Home');
  await expect(app.button('Spent this month $1,000.00')).toBeVisible();
  await expect(app.screen).not.toContainText('Welcome');
});

test('an amount abroad keeps its rate for the next, and entries are split, tagged and deleted together', async ({
  app,
}) => {
  await app.open('/money/ledger');
  await app.press('Add');
  await app.press('More');
  await expect(app.role('checkbox', 'Refund')).toBeVisible();
  await app.press('Currency: USD');
  await app.press('Japanese yen JPY');
  await app.fill({ Rate: '0.007' });
  await app.press('Save');
  await app.press('All categories');
  await app.press('New category');
  await app.fill({ Name: 'Souvenirs' });
  await app.press('Save');
  await app.fill({ Amount: '10000' });
  await app.press('Save');

  await app.press('Souvenirs ¥10,000 $70.00');
  await app.press('Split');
  await app.fill({ Amount: '21' });
  await figure(app, 'The rest $49.00');
  await app.press('Save');
  await app.press('Add');
  await app.press('Currency: USD');
  await app.press('Japanese yen 1 JPY = 0.007 USD JPY');
  await app.fill({ Amount: '500', Note: 'Tea' });
  await app.press('Save');

  const select = async () => {
    await app.press('More actions');
    await app.press('Select several');
    for (const name of ['Tea $3.50', 'Souvenirs $49.00']) await app.role('checkbox', name).click();
    await figure(app, '2 selected $52.50');
  };
  await select();
  await app.press('Delete');
  await figure(app, 'January 2027 $21.00');
  await app.press('Undo');
  await select();
  await app.press('Tag');
  await app.fill({ Tags: 'Japan' });
  await app.press('Save');
  await app.goTo('Stats');
  await app.press('#Japan 2 entries $52.50');
  await app.role('checkbox', 'All time').click();
  await figure(app, 'All time $52.50');
});

test('the keypad starts with few choices, and keeps a category once it has been used', async ({ app }) => {
  await app.open('/money/ledger');
  await app.press('Add');
  await expect(app.sheet.locator('button, input, [role=tab], [role=radio], [role=checkbox]')).toHaveCount(30);
  await app.press('All categories');
  await app.choose('Pets');
  await app.fill({ Amount: '40' });
  await app.press('Save');
  await record(app, { Amount: '4' }, 'Eating out');

  await app.press('Add');
  await expect(app.sheet.getByRole('radio')).toHaveCount(8);
  await expect(app.role('radio', 'Pets')).not.toBeChecked();
});

test('a double tap on the keypad does not press what the first half brings under the finger', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 440, height: 956 });
  await app.open('/money/ledger');
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    VALUES ('vet', 900, 0, 'pet_care', '2027-01-03', 'manual', '', 0)`);
  await app.press('Add');
  for (const control of [
    app.role('tab', 'Income'),
    app.role('tab', 'Expense'),
    app.button('All categories'),
    app.button('More'),
  ]) {
    await expectShieldAfter(control);
  }
});

test('a note’s suggestion goes with its note, and leaves a category that was picked by hand', async ({
  app,
}) => {
  await app.open('/money/ledger');
  await record(app, { Amount: '4', Note: 'Coffee' }, 'Eating out');
  await app.press('Add');
  await app.choose('Groceries');
  await app.fill({ Amount: '2' });
  await app.press('Save');
  await app.press('Add');
  await app.fill({ Note: 'cof' });
  await app.press('Coffee · usually Eating out');
  await expect(app.role('radio', 'Eating out')).toBeChecked();
  await app.fill({ Note: '' });
  await expect(app.role('radio', 'Groceries')).toBeChecked();

  await app.press('All categories');
  await app.choose('Gifts');
  await app.fill({ Amount: '9', Note: 'cof' });
  await app.press('Coffee · usually Eating out');
  await app.press('Save');
  await expect(app.button('Coffee Gifts $9.00')).toBeVisible();
});

test('part of an expense with exact amounts is refunded to someone else, and the rows say who', async ({
  app,
}) => {
  await app.open('/money/ledger');
  await app.sql(`INSERT INTO people (id, name, colour, me, archived, usual_share, search_text, created_at)
    VALUES ('ana', 'Ana', 'blue', 1, 0, 1, '', 0), ('ben', 'Ben', 'pink', 0, 0, 1, '', 1)`);
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at, paid_by, division)
    VALUES ('pizza', 4500, 0, 'eating_out', '2027-01-08', 'manual', '', 0, 'ana', '{"weights":[["ana",1500],["ben",3000]],"exact":true,"first":0}')`);
  await app.press('Eating out $45.00');
  await app.press('Refund');
  await app.fill({ Amount: '9' });
  await app.choose('Ben');
  await app.press('Save');
  await expect(row(app, 'Refunded to Ben')).toContainText('-$9.00');
  await expect(app.button('Balances You are owed $33.00')).toBeVisible();
});
