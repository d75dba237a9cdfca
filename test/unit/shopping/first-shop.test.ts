import { pasteToList } from '@/db/paste/paste';
import { listLines } from '@/db/shopping/list';
import { repeatLastTrip } from '@/db/shopping/repeat';
import { tickLine } from '@/db/shopping/ticks';
import { findGood } from '@/domain/goods/match';
import { LANGUAGES } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';

import { openShopper } from '../../support/shopper';
import { WEEKLY_SHOPS } from '../../support/weekly-shops';
import { writtenIn } from '../paste/written-in';

test.each(LANGUAGES)(
  'in %s, a first shop of 35 lines is filed and pictured, and repeats a week later',
  async (language) => {
    const home = await openShopper();
    switchLanguage(language);
    await home.write(pasteToList, writtenIn(language, WEEKLY_SHOPS[language]));
    const [lines, firstWeek] = [await home.read(listLines), await home.list()];
    expect(lines).toHaveLength(35);
    expect(lines.filter(({ categoryId }) => !categoryId).map(({ name }) => name)).toEqual([]);
    expect(lines.filter(({ name }) => findGood(name, language)?.picture).length).toBeGreaterThan(25);

    for (const { id } of lines) await home.write(tickLine, id);
    await home.finish();
    home.clock.set('2027-01-15');
    await home.write(repeatLastTrip);
    expect(await home.list()).toEqual(firstWeek);
  },
);
