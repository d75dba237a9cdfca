import { GROWTH, TYPE } from '@/constants/theme';

import { expect, test } from '../app';
import { enlargeText, findBadText, stillness } from './in-page';

test('in German with text at 200%, no word breaks on Home or in Stats', async ({ app, page }) => {
  await app.open();
  await app.loadSample();
  await app.sql(`UPDATE settings SET locale = 'de'`);
  for (const path of ['/', '/money/stats']) {
    await app.open(path);
    await expect(app.screen).toContainText('%');
    await page.evaluateHandle(enlargeText, { growth: GROWTH, pageTitle: TYPE.pageTitle });
    await page.evaluate(stillness);
    expect.soft(await page.evaluate(findBadText, { enlarged: true, wholeWords: true }), path).toEqual([]);
  }
});
