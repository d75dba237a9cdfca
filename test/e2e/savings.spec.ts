import { expect, test } from './app';

const figure = (app, name) => expect(app.role('group', name)).toBeVisible();
const row = (app, name) => app.screen.getByRole('button', { name }).first();

async function save(app, button, values) {
  await app.press(button);
  await app.fill(values);
  await app.press('Save');
}

test('a jar takes deposits, refuses an overdraft and passes money to a reward', async ({ app }) => {
  await app.open('/money/savings');
  await save(app, 'Add first jar', { Name: 'Bike', Goal: '400' });
  await row(app, 'Bike').click();
  await save(app, 'Deposit', { Amount: '100' });
  await expect(app.screen).toContainText('25% of $400.00');

  await save(app, 'Withdraw', { Amount: '100.01' });
  await expect(app.sheet).toContainText('That is more than the balance.');
  await app.fill({ Amount: '30' });
  await app.press('Save');
  await app.press('Move');
  await app.press('To: Nest egg');
  await app.choose('Reward fund');
  await app.fill({ Amount: '50' });
  await app.press('Save');
  await figure(app, 'Balance $20.00');

  await row(app, '+$100.00').click();
  await app.press('Delete');
  await expect(app.page.getByText('That would take a jar below zero.')).toBeVisible();
  await app.press('Close');

  await app.press('Edit');
  await app.press('Delete');
  await expect(app.sheet).toContainText('It still holds $20.00.');
  await app.press('Delete');
  await expect(row(app, 'Nest egg')).toContainText('$20.00');
  await app.press('Undo');
  await expect(row(app, 'Bike')).toContainText('$20.00');
  await figure(app, 'Total saved $70.00');

  await save(app, 'Spend', { Amount: '12', Note: 'Cinema' });
  await expect(app.role('dialog', 'Record it as an expense?')).toBeVisible();
  await app.press('Save');
  await row(app, 'Reward fund').click();
  await expect(row(app, 'Cinema')).toContainText('In the ledger');
  expect(await app.sql('SELECT amount, note, source FROM expenses')).toEqual([[1200, 'Cinema', 'reward']]);
});

test('acceptance check 10: three thoughts reach the reminder, and Resist fills the nest egg', async ({
  app,
}) => {
  const nextReminder = () => app.page.evaluate(() => window.controls.plannedReminders()[0]?.body);
  await app.open('/money/cravings');
  await app.page.evaluate(() => window.controls.setReminderPermission('granted'));
  await app.sql('UPDATE settings SET reminder_on = 1');

  await save(app, 'Add first craving', { Name: 'Lamp', Price: '40', Threshold: '3' });
  await app.button('+1 Lamp').click({ clickCount: 3 });
  await expect(app.screen).toContainText(/3 thoughts.*Time to decide/);
  await expect.poll(nextReminder).toContain('Lamp');

  await app.press('Resist Lamp');
  await expect.poll(nextReminder).toBeUndefined();
  await app.goTo('Savings');
  await expect(row(app, 'Nest egg')).toContainText('$40.00');
  await figure(app, 'Times resisted 1');
  await expect(app.role('img', 'January 2027 $40.00')).toBeVisible();
});

test('a double tap on Resist decides one craving, and Undo brings it back', async ({ app }) => {
  await app.open('/money/cravings');
  await save(app, 'Add', { Name: 'Lamp', Price: '40' });
  await save(app, 'Add', { Name: 'Drone', Price: '150' });
  await app.button('Resist Drone').dblclick({ delay: 60 });
  await figure(app, 'Amount resisted $150.00');
  await app.press('Undo');
  await figure(app, 'Times resisted 0');
});

test('something resisted from Home can be bought after all, which offers its expense', async ({ app }) => {
  await app.open();
  await app.press('Add');
  await app.goTo('Resisted');
  await app.fill({ Name: 'Laptop', Price: '1,299' });
  await app.role('checkbox', 'Waiting for a sale').click();
  await app.press('Save');

  await app.press('Resisted this month $1,299.00');
  await app.goTo('Cravings');
  await row(app, 'Laptop').click();
  await expect(app.sheet).toContainText('Waiting for a sale');
  await app.press('Bought after all');
  await expect(app.field('Amount')).toBeVisible();
  await app.press('Undo');
  await expect(app.sheet).toBeHidden();
  await row(app, 'Laptop').click();
  await app.press('Bought after all');
  await expect(app.field('Amount')).toHaveValue('1299.00');
  await expect(app.role('radio', 'Leisure')).toBeChecked();
  await app.press('Save');
  await figure(app, 'Times resisted 0');
  await app.goTo('Home');
  await figure(app, 'Spent this month $1,299.00');
});
