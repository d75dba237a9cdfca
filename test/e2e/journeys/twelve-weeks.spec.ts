import { addDays } from '@/utils/days';

import { expect, test } from '../app';

test.use({ reducedMotion: 'reduce' });

// prettier-ignore
const FRESH = ['Milk 4 pints', 'Bread', 'Eggs 12', 'Bananas 6', 'Apples 1 kg', 'Chicken 800 g', 'Minced beef 500 g',
  'Yoghurt 4', 'Cheddar 400 g', 'Butter', 'Lettuce', 'Tomatoes 6', 'Cucumber', 'Carrots 1 kg', 'Onions 3', 'Potatoes 2 kg',
  'Ham 200 g', 'Orange juice 1 L', 'Grapes 500 g', 'Mushrooms 250 g', 'Broccoli', 'Spinach', 'Cream', 'Bagels 4'];
// prettier-ignore
const KEEPING = ['Rice 1 bag', 'Pasta 2 packs', 'Beans 2 cans', 'Cereal', 'Coffee', 'Biscuits', 'Crisps 6',
  'Frozen peas', 'Toilet paper 4 rolls', 'Washing-up liquid', 'Cat food 7 cans'];

test('twelve weekly shops with no eating logged leave stock true', async ({ app }) => {
  test.slow();
  await app.open('/edit/item', '2027-01-01T10:00');
  await app.fill({ Name: 'Rice', Quantity: '5', Unit: 'bag' });
  await app.press('Save');
  await expect(app.role('tab', 'Items')).toBeVisible();
  const text = [...FRESH, ...KEEPING].join('\n');
  await app.open(`/paste?text=${encodeURIComponent(text)}`);
  await app.press(/^Add to list/);
  await app.goTo('Items');

  for (let week = 0; week < 12; week++) {
    await app.moveClockTo(`${addDays('2027-01-02', 7 * week)}T10:00`);
    if (week > 0) await app.press(/^Repeat last trip/);
    await expect(app.screen.getByRole('checkbox').first()).toBeVisible();
    await app.page.evaluate(() => window.controls.tickWholeList());
    await app.press('Finish trip');
    // The only tap that is spent on stock in all these weeks.
    if (week === 0) {
      await app.press('More');
      await app.role('switch', 'Usual dates').click();
    }
    if (week === 0) await expect(app.screen).toContainText('Until about');
    if (week === 2) await expect(app.role('group', 'The old one is gone')).toContainText('Eggs');
    await app.press('Save');
    await expect(app.toast).toContainText('Trip finished');
  }

  const stock = await app.sql(`
    SELECT items.name, (items.quantity - line.quantity) / 1000 FROM items JOIN list_lines AS line ON item_id = items.id
    WHERE bought_on = '2027-03-20' AND trip_id NOT NULL`);
  expect(stock).toHaveLength(35);
  expect(stock.filter(([, beyondLastPurchase]) => beyondLastPurchase !== 0)).toEqual([['Rice', 5]]);
  await app.goTo('Home');
  await expect(app.button('Expired 0')).toBeVisible();
});
