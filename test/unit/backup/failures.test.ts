import { restoreBackup } from '@/workflows/backup/restore';
import { changeCurrency } from '@/workflows/change-currency';
import { eraseAll } from '@/workflows/erase-all';

import { edited, exported, staged } from '../../support/backups';
import { openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump } from '../../support/household';

test.each([
  ['an import', (home, preview) => restoreBackup(home, preview), [[1], [1]]],
  ['a change of currency', (home) => changeCurrency(home, 'JPY'), [[600], [2500]]],
  ['Erase all', (home) => eraseAll(home), []],
])(
  '%s that fails at any statement up to its commit changes nothing, and a retry works',
  async (_, job, limits) => {
    const home = await openFullHousehold();
    const preview = await staged(
      home.services,
      await edited(await exported(home), 'UPDATE budgets SET monthly_limit = 1'),
    );
    const before = await dump(home);

    const connection = await home.services.database.open();
    let countdown, failed;
    for (const method of ['exec', 'query']) {
      const run = connection[method];
      connection[method] = (sql, params) => {
        if (countdown-- !== 0) return run(sql, params);
        failed = sql;
        return Promise.reject(new Error('disk I/O error'));
      };
    }

    for (let step = 0; failed !== 'COMMIT'; step++) {
      countdown = step;
      await expect(job(home, preview)).rejects.toThrow('disk I/O error');
      expect(await dump(home)).toEqual(before);
    }
    expect(home.services.photos.files).toEqual(PHOTOS);

    await job(home, preview);
    expect(await home.sql('SELECT monthly_limit FROM budgets')).toEqual(limits);
  },
);
