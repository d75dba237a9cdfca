import { expect, test } from './app';

async function addBill(app, kind, amount, day) {
  await app.press('Add');
  await app.choose(kind);
  await app.fill({ 'Typical amount': amount, 'Day of month': day });
  await app.press('Save');
}

test('acceptance check 9: rent on day 31 waits on 28 February, and confirming records its expense', async ({
  app,
}) => {
  await app.open('/money/bills', '2027-02-10T10:00');
  await addBill(app, 'Rent', '1250', '31');
  await expect(app.button('Pay now Rent, Feb 28')).toBeVisible();

  await app.moveClockTo('2027-03-02T10:00');
  await app.press('Confirm Rent, Feb 28');
  await expect(app.field('Amount')).toHaveValue('1250.00');
  await app.fill({ Amount: '1275' });
  await app.press('Save');

  await app.goTo('Ledger');
  await expect(app.role('heading', 'Feb 28 Sunday $1,275.00')).toBeVisible();
  await expect(app.button('Rent Housing · Bill $1,275.00')).toBeVisible();
});

test('after an absence, bills are skipped singly and confirmed all at once', async ({ app }) => {
  await app.open('/money/bills');
  await addBill(app, 'Internet', '40', '15');
  await expect(app.button('Pay now Internet, Jan 15')).toBeVisible();
  await app.moveClockTo('2027-04-20T10:00');
  await app.press('Skip all');
  await app.press('Undo');
  await app.button('Skip Internet, Mar 15').dblclick({ delay: 60 });
  await expect(app.screen).toContainText('3 bills are waiting, $120.00 in all.');
  await app.press('Confirm all');
  await expect(app.toast).toContainText('Confirmed 3 bills');

  await app.press('Internet Apr 15 · Paid $40.00');
  await expect(app.screen).toContainText('Average of the last 3: $40.00');
  await app.press('Reopen Internet, Mar 15');
  await app.press('Back');
  await expect(app.role('group', 'Left to pay, earlier months included $40.00')).toBeVisible();
});

test('a bill is paid early, offers its trashed expense back, and is paused, edited and deleted', async ({
  app,
}) => {
  await app.open('/money/bills');
  await addBill(app, 'Water', '30', '20');
  await app.press('Pay now Water, Jan 20');
  await app.press('Save');
  await app.press('Water Feb 20 · $30.00');

  await app.press('January 2027 Jan 8 · Paid $30.00');
  await app.press('Delete');
  await app.press('Restore Water, Jan 20');
  await expect(app.button('January 2027 Jan 8 · Paid $30.00')).toBeVisible();

  await app.press('Pause');
  await expect(app.button('Resume')).toBeVisible();
  await app.moveClockTo('2027-05-02T10:00');
  await app.reload();
  await app.press('Resume');
  await app.press('Edit');
  await app.fill({ 'Day of month': '32' });
  await app.press('Save');
  await expect(app.screen.getByRole('alert')).toHaveText('Type a whole number from 1 to 31.');
  await app.fill({ 'Day of month': '25' });
  await app.press('Save');
  await expect(app.screen).toContainText('Next due Tue, May 25');

  await app.press('Delete');
  await expect(app.button('Add first bill')).toBeVisible();
  await app.goTo('Ledger');
  await expect(app.button('Water Utilities · Bill $30.00')).toBeVisible();
});

test('a new interval counts from the last payment, and income comes every two weeks', async ({ app }) => {
  await app.open('/money/bills');
  await addBill(app, 'Rent', '1000', '10');
  await expect(app.button('Pay now Rent, Jan 10')).toBeVisible();
  await app.moveClockTo('2027-03-12T10:00');
  await app.press('Rent Due Mar 10 $1,000.00');
  await app.press('Edit');
  await app.fill({ 'Typical amount': '1200' });
  await app.press('Interval: Monthly');
  await app.choose('Every 6 months');
  await app.press('Save');
  await expect(app.button('Pay now Rent, Sep 10')).toBeVisible();
  await app.press('Back');

  await app.press('Add');
  await app.choose('Income');
  await app.fill({ 'Typical amount': '900' });
  await app.press('Interval: Monthly');
  await app.choose('Every 2 weeks');
  await app.press('Save');
  await expect(app.screen).toContainText('3 bills are waiting, $3,000.00 in all.');
  await app.press('Confirm all');
  await expect(app.button('Salary Mar 12 · Received +$900.00')).toBeVisible();
  await expect(app.button('Receive now Salary, Mar 26')).toBeVisible();
  await app.press('Reopen Rent, Mar 10');
  await expect(app.role('group', 'Paid this month $0.00')).toBeVisible();
});
