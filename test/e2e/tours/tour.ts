import { GROWTH, TYPE } from '@/constants/theme';
import { LANGUAGES } from '@/domain/language';

import { expect, test } from '../app';
import { enlargeText, findAccessFaults, findBadText, stillness } from './in-page';

// German is the longest, and the light theme has the least contrast to spare.
const [TOURED_LANGUAGES, TOURED_THEMES] = process.env.LONG
  ? [LANGUAGES, ['dark', 'light']]
  : process.env.SHOTS
    ? [
        ['de', 'ja'],
        ['dark', 'light'],
      ]
    : [['de'], ['light']];

async function show(app, locale, theme) {
  await app.sql('UPDATE settings SET locale = ?, theme = ?', [locale, theme]);
  await app.page.waitForFunction(
    ([lang, scheme]) =>
      document.documentElement.lang === lang && document.documentElement.style.colorScheme === scheme,
    [locale, theme],
  );
  await app.page.evaluate(stillness);
}

/** What axe finds. It is loaded once into each page. */
export async function accessFaultsOn(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(findAccessFaults);
}

async function inspect(app, name) {
  const { page } = app;
  const picture = (variant) =>
    process.env.SHOTS && page.screenshot({ path: `${process.env.SHOTS}/${name}.${variant}.png` });

  await page.setViewportSize({ width: 320, height: 640 });
  for (const language of TOURED_LANGUAGES) {
    await show(app, language, 'light');
    expect.soft(await page.evaluate(findBadText, { enlarged: false }), `${name} in ${language}`).toEqual([]);
    if (['de', 'ja'].includes(language)) await picture(`narrow-${language}`);
  }

  await page.setViewportSize({ width: 390, height: 844 });
  for (const theme of TOURED_THEMES) {
    await show(app, 'en', theme);
    expect.soft(await accessFaultsOn(page), `${name} in the ${theme} theme`).toEqual([]);
    await picture(theme);
  }

  const shrink = await page.evaluateHandle(enlargeText, { growth: GROWTH, pageTitle: TYPE.pageTitle });
  await page.evaluate(stillness);
  expect.soft(await page.evaluate(findBadText, { enlarged: true }), `${name} with text at 200%`).toEqual([]);
  await picture('text-200');
  await shrink.evaluate((back) => back());
  // A list moves its rows once it has measured them again, and would move them from under the next tap.
  await page.evaluate(stillness);
}

/**
 * A test that walks through screens and sheets, in English. Each `look(name)` checks what shows in German
 * at 320 wide, with axe, and with text at 200%. `LONG=1` takes all eight languages and both themes, and
 * `SHOTS=folder` keeps pictures.
 */
export const tour = test.extend({
  look: async ({ app }, use, testInfo) => {
    testInfo.slow();
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await use((name) => inspect(app, name));
  },
});
