import { add } from '../add';
import { expect, test } from '../app';

test.use({ reducedMotion: 'reduce' });

async function listMilk(app) {
  await app.fill({ 'One line': 'Milk 2 L' });
  await app.press('Add to list');
  await expect(app.button('Milk: 2 L')).toBeVisible();
}

async function buyMilk(app, atTheTill?) {
  await app.role('checkbox', 'Milk').click();
  await app.press('Finish trip');
  await atTheTill?.(app.role('group', 'Milk'));
  await app.press('Save');
  await expect(app.screen).toContainText('Nothing to buy');
}

/** Saturday by Saturday. Each hint is first seen to be absent, while it has too little to rest on. */
const WEEKS = {
  async '2027-01-02'(app) {
    await add(app, ['Money', 'Budgets'], { 'Monthly limit': '100' });
    await expect(app.screen).toContainText('$0.00 of $100.00');
    await expect(app.screen).not.toContainText('still to come');
    await add(app, ['Cravings'], { Name: 'Black wool coat', Price: '120' });
    await app.press(/^Black wool coat/);
    await expect(app.sheet).not.toContainText(/still needed|already have/);
    await app.press('Close');

    await app.goTo('Items');
    await listMilk(app);
    await expect(app.screen).not.toContainText('About');
    await buyMilk(app, async (milk) => {
      await app.fill({ 'Price of Milk': '1.50' });
      await expect(milk).not.toContainText('as last time');
      await app.press('Expiry date');
      await app.press('1 week');
    });
  },

  async '2027-01-09'(app) {
    await listMilk(app);
    await expect(app.screen).toContainText(/About \$3 at last prices.*\$97 left in Groceries/);
    await buyMilk(app, async (milk) => {
      await app.fill({ 'Price of Milk': '2' });
      await expect(milk).toContainText('$4.00');
      await expect(milk).not.toContainText(/Above the usual|Expires/);
      await app.press('7 days, as last time');
      await expect(milk).toContainText('Expires Jan 16');
    });
  },

  async '2027-01-16'(app) {
    await app.goTo('Money', 'Stats');
    await expect(app.role('group', 'Total $7.00')).toBeVisible();
    await expect(app.screen).not.toContainText('Thrown out');
    await app.press('Add');
    await app.fill({ Note: 'Pizza night', Amount: '24' });
    await app.choose('Eating out');
    await expect(app.sheet).not.toContainText('usually');
    await app.press('Save');

    await app.goTo('Items');
    await expect(app.button('Milk 2 L')).toBeVisible();
    await listMilk(app);
    await buyMilk(app, () => app.fill({ 'Price of Milk': '1.50' }));
  },

  async '2027-01-23'(app) {
    await app.press('Milk 2 L Bought every 7 days');
    await buyMilk(app, async (milk) => {
      await app.fill({ 'Price of Milk': '2' });
      await expect(milk).toContainText('Above the usual $1.50 per L');
      await app.fill({ 'Price of Milk': '1.50' });
      await app.press('Expiry date');
      await app.press('3 days');
    });
  },

  async '2027-01-30'(app) {
    await app.goTo('Stock');
    await app.press(/^Milk Until Jan 26/);
    await app.press('Used');
    await expect(app.role('group', 'Times used 1')).toBeVisible();
    await expect(app.screen).not.toContainText('Cost per use');
    await app.press('Used');
    await expect(app.role('group', 'Cost per use $6.50')).toBeVisible();
    await expect(app.screen).toContainText('Usually $1.50 per L, going by the last 4 purchases.');
    await app.press('Back');
    await app.press('Throw out');
    await app.sheet.getByRole('button', { name: 'Throw out' }).click();
    await app.goTo('Money');
    await expect(app.button('Milk 2 L $3.00')).toBeVisible();
  },

  async '2027-02-06'(app) {
    await app.goTo('Bills');
    await app.press('Add');
    await app.fill({ Name: 'Veg box', 'Typical amount': '54', 'Day of month': '25' });
    await app.press('Category: Uncategorized');
    await app.choose('Groceries');
    await app.press('Save');
    for (const place of ['Budgets', 'Home']) {
      await app.goTo(place);
      await expect(app.role('group', 'Bills still to come $54.00')).toBeVisible();
      await expect(app.role('group', 'Left per day $2.00')).toBeVisible();
    }
  },

  async '2027-02-13'(app) {
    await add(app, ['Items', 'Wardrobe'], { Name: 'Wool coat' });
    await add(app, ['Money', 'Savings'], { Name: 'Bike', Goal: '400' });
    await app.goTo('Cravings');
    await app.press(/^Black wool coat/);
    await expect(app.sheet).toContainText('30% of the $400.00 still needed for Bike');
    await expect(app.sheet).toContainText('You already have: Wool coat');
    await app.press('Close');
  },

  async '2027-02-20'(app) {
    await app.goTo('Items', 'Shopping');
    await expect(app.screen).toContainText('Nothing to buy');
    await app.press('Milk 2 L Bought every 7 days');
    await buyMilk(app);

    await add(app, ['Home'], { Amount: '2.80' }, 'Transport');
    await app.press('Add');
    await app.fill({ Amount: '26', Note: 'piz' });
    await expect(app.role('radio', 'Transport')).toBeChecked();
    await app.press('Pizza night · usually Eating out');
    await expect(app.role('radio', 'Eating out')).toBeChecked();
  },
};

test('a household lives through eight weeks, and each hint appears once it has grounds', async ({ app }) => {
  await app.open('/', '2027-01-02T09:00');
  for (const [saturday, live] of Object.entries(WEEKS)) {
    await app.moveClockTo(`${saturday}T10:00`);
    await test.step(saturday, () => live(app));
  }
});
