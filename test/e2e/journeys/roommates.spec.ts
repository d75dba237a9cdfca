import { App, expect, test, watchForFaults } from '../app';

test.use({ reducedMotion: 'reduce' });

async function sent(app) {
  await app.press(/message/i);
  await app.press('Close');
  return app.page.evaluate(() => window.controls.sentMessage());
}

async function paste(app, text) {
  await app.goTo('Items');
  await app.press('Paste list');
  await app.screen.getByRole('textbox').fill(text);
}

async function shop(app, receipt) {
  await paste(app, '- Eggs 12\n- Rice 1 kg');
  await app.press('Add to list');
  await expect(app.role('checkbox', 'Rice')).toBeVisible();
  await app.page.evaluate(() => window.controls.tickWholeList());
  await app.press(/^Finish trip/);
  await app.field(/^Receipt/).fill(receipt);
  await app.press('Save');
  await app.press('Share');
  return sent(app);
}

async function receive(app, text) {
  await paste(app, text);
  await app.press('Add to stock');
  await expect(app.button('Add to stock')).toBeHidden();
  await app.press('Record expense');
  await app.press('Save');
}

test('three roommates live a month on two phones, and end with equal stock and nothing owed', async ({
  app: ana,
  browser,
}) => {
  test.slow();
  const otherPhone = await browser.newContext();
  const faults = watchForFaults(otherPhone);
  const ben = new App(await otherPhone.newPage());
  const onBoth = (step) => Promise.all([ana, ben].map(step));

  await onBoth(async (app) => {
    await app.open('/settings/people');
    for (const name of app === ana ? ['Ana', 'Ben', 'Cleo'] : ['Ben', 'Cleo', 'Ana']) {
      await app.press('Add person');
      await app.fill({ Name: name });
      await app.press('Save');
    }
    await app.press('Back');
  });

  await test.step('Ben shops, and Ana pastes his message twice', async () => {
    const message = await shop(ben, '100');
    expect(message).toMatch(/\nTotal: 100\.00 USD, 2027-01-08 10:0\d\. Paid by: Ben$/);
    await receive(ana, message);
    await paste(ana, message);
    await expect(ana.screen).toContainText('This expense is already in the ledger.');
    await expect(ana.button('Add to stock')).toBeHidden();
    await ana.screen.getByRole('textbox').fill('');
    await ana.press('Back');
  });

  await test.step('Ana buys the same again', async () => {
    await onBoth((app) => app.moveClockTo('2027-01-10T10:00'));
    await receive(ben, await shop(ana, '40'));
  });

  await onBoth(async (app) => {
    await app.moveClockTo('2027-01-20T10:00');
    await app.goTo('Money');
    await app.press('Add');
    await app.fill({ Amount: '30' });
    await app.choose('Cleo');
    await app.press('Save');
    await expect(app.screen).toContainText(app === ana ? 'You owe$16.67' : 'You are owed$43.33');

    await app.moveClockTo('2027-02-07T10:00');
    await app.press(/^Balances/);
    for (const payment of ['Cleo pays Ben $26.66', 'Ana pays Ben $16.67']) {
      await app.press(payment);
      await app.press('Save');
    }
    await expect(app.screen).toContainText('All settled');
    expect(await app.sql('SELECT name, quantity FROM items ORDER BY name')).toEqual([
      ['Eggs', 24_000],
      ['Rice', 2000],
    ]);
  });
  expect(faults).toEqual([]);
  await otherPhone.close();
});
