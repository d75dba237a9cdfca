// Takes the README's pictures from the sample household. Playwright's runner serves the build.
import { expect, test } from '@playwright/test';

import type { controls } from '../controls';

declare const window: { controls: typeof controls };

const PICTURES = [
  { name: 'home', path: '/', colorScheme: 'light', ready: 'Needs attention' },
  { name: 'shopping', path: '/items/shopping', colorScheme: 'light', ready: 'left in Groceries' },
  { name: 'stats', path: '/money/stats', colorScheme: 'dark', ready: 'Aug' },
  { name: 'wardrobe', path: '/items/wardrobe', colorScheme: 'dark', ready: 'Rain jacket' },
] as const;

test('pictures for the README', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('main').waitFor();
  await page.evaluate(() => {
    window.controls.moveClockTo(Date.parse('2027-01-21T10:00'));
    return window.controls.loadSample();
  });
  await page.getByRole('button', { name: 'Keep it off' }).click();
  await expect(page.getByText('Back up your records?')).toBeHidden();
  for (const { name, path, colorScheme, ready } of PICTURES) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path, { waitUntil: 'networkidle' });
    const words = page.getByRole('main').getByText(ready).first();
    await expect
      .poll(() => words.evaluate((node) => node.checkVisibility({ opacityProperty: true })))
      .toBe(true);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }
});
