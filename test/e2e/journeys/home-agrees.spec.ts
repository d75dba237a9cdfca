import { expect, test } from '../app';

// Only the rows in view exist, so the screen is tall enough to count them.
test.use({ viewport: { width: 390, height: 1600 }, reducedMotion: 'reduce' });

test('with the sample household, each figure on Home is the one in its section', async ({ app }) => {
  const nameOf = (role, start) => app.role(role, new RegExp(`^${start} `)).getAttribute('aria-label');
  const figureOf = async (role, label) => (await nameOf(role, label)).slice(label.length + 1);
  await app.open();
  await app.loadSample();
  await expect(app.button('2 bills to confirm')).toBeVisible();
  const firstLeftPerDay = await figureOf('group', 'Left per day');

  for (const tile of ['To buy', 'Low', 'Expiring', 'Expired']) {
    const count = await figureOf('button', tile);
    await app.press(`${tile} ${count}`);
    const rows =
      tile === 'To buy' ? app.screen.getByRole('checkbox', { checked: false }) : app.button(/^Increase/);
    await expect(rows).toHaveCount(Number(count));
    await app.goTo('Home');
  }

  const sections = [
    ['Spent this month', 'Ledger', 'January 2027'],
    ['Spent this month', 'Stats', 'Spent'],
    ['Left per day', 'Budgets', 'Left per day'],
    ['Bills still to come', 'Bills', 'Left to pay this month'],
  ];
  for (const [onHome, section, label] of sections) {
    const amount = await figureOf('group', onHome);
    await app.goTo('Money', section);
    await expect(app.role('group', `${label} ${amount}`)).toBeVisible();
    await app.goTo('Home');
  }

  // From its first showing it allows for the bills, which are read later than the budgets.
  expect(await figureOf('group', 'Left per day')).toBe(firstLeftPerDay);

  const attention = {
    '2 bills to confirm': '2 bills are waiting',
    '3 open repairs': '3 to fix',
    '1 craving to decide': 'Time to decide',
  };
  for (const [chip, words] of Object.entries(attention)) {
    await app.press(chip);
    await expect(app.screen.getByText(words)).toBeVisible();
    await app.goTo('Home');
  }
});
