import AxeBuilder from '@axe-core/playwright';

import { GROWTH, TYPE } from '@/constants/theme';
import { LANGUAGES } from '@/domain/language';

import { expect, test } from '../app';
import { enlargeText, findBadText, stillness } from './in-page';

async function show(app, locale, theme) {
  await app.sql('UPDATE settings SET locale = ?, theme = ?', [locale, theme]);
  await app.page.waitForFunction(
    ([lang, scheme]) =>
      document.documentElement.lang === lang && document.documentElement.style.colorScheme === scheme,
    [locale, theme],
  );
  await app.page.evaluate(stillness);
}

async function inspect(app, name) {
  const { page } = app;
  const picture = (variant) =>
    process.env.SHOTS && page.screenshot({ path: `${process.env.SHOTS}/${name}.${variant}.png` });

  await page.setViewportSize({ width: 320, height: 640 });
  for (const language of LANGUAGES) {
    await show(app, language, 'light');
    expect.soft(await page.evaluate(findBadText, { enlarged: false }), `${name} in ${language}`).toEqual([]);
    if (['de', 'ja'].includes(language)) await picture(`narrow-${language}`);
  }

  await page.setViewportSize({ width: 390, height: 844 });
  for (const theme of ['dark', 'light']) {
    await show(app, 'en', theme);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(found, `${name} in the ${theme} theme`).toEqual([]);
    await picture(theme);
  }

  const shrink = await page.evaluateHandle(enlargeText, { growth: GROWTH, pageTitle: TYPE.pageTitle });
  await page.evaluate(stillness);
  expect.soft(await page.evaluate(findBadText, { enlarged: true }), `${name} with text at 200%`).toEqual([]);
  await picture('text-200');
  await shrink.evaluate((back) => back());
}

/**
 * A test that walks through screens and sheets, in English. Each `look(name)` checks what shows in the
 * eight languages at 320 wide, with axe in both themes, and with text at 200%. `SHOTS=folder` keeps pictures.
 */
export const tour = test.extend({
  look: async ({ app }, use, testInfo) => {
    testInfo.slow();
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await use((name) => inspect(app, name));
  },
});
