import { DRAFT_FILE, LIVE_FILE, STAGED_FILE } from '@/constants/files';
import { hasRecords } from '@/db/backup/contents';
import { isExportDue } from '@/domain/backup/backup';
import { addDays } from '@/utils/days';
import { restoreBackup } from '@/workflows/backup/restore';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { stageBackup } from '@/workflows/backup/stage';
import { findLeftovers, keepWeeklyCopy, sweepPhotos } from '@/workflows/backup/upkeep';
import { changeCurrency } from '@/workflows/change-currency';

import { exported, importInto } from '../../support/backups';
import { openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

const reasonsIn = async (home) => (await listSafetyCopies(home.services)).map(({ reason }) => reason);
const startAgain = async (home) => sweepPhotos(home, await findLeftovers(home));

test('an import can be taken back from its safety copy, with the photos, after a sweep', async () => {
  const home = await openFullHousehold();
  const before = await dump(home);
  await importInto(home, await exported(await openHousehold()));
  expect((await dump(home)).pieces).toEqual([]);
  await startAgain(home);

  const [copy] = await listSafetyCopies(home.services);
  const preview = await stageBackup(home.services, copy);
  expect(preview.madeAt).toBe(copy.madeAt);
  await restoreBackup(home, preview);

  expect(await dump(home)).toEqual(before);
  expect(home.services.photos.files).toEqual(PHOTOS);
  expect(await reasonsIn(home)).toEqual(['import', 'import']);
});

test('without its safety copy, nothing is replaced or rescaled', async () => {
  const home = await openFullHousehold();
  const before = await dump(home);
  jest.spyOn(home.services.backups, 'copy').mockRejectedValue(new Error('No space left'));
  await expect(importInto(home, await exported(await openHousehold()))).rejects.toThrow('No space left');
  await expect(changeCurrency(home, 'JPY')).rejects.toThrow('No space left');
  expect(await dump(home)).toEqual(before);
});

describe('the weekly copy', () => {
  const on = (home, moment) => {
    home.clock.set(moment);
    return Promise.all([keepWeeklyCopy(home), keepWeeklyCopy(home)]);
  };

  test('is made once in seven days', async () => {
    const home = await openFullHousehold();
    await on(home, '2027-01-08');
    await on(home, '2027-01-15T11:00:00Z');
    expect(await reasonsIn(home)).toEqual(['weekly']);
    await on(home, '2027-01-15T13:00:00Z');
    expect(await reasonsIn(home)).toEqual(['weekly', 'weekly']);
  });

  test('is not made of an empty household', async () => {
    const home = await openHousehold();
    await keepWeeklyCopy(home);
    expect([await home.read(hasRecords), await reasonsIn(home)]).toEqual([false, []]);
  });

  test('goes on after a wrong clock, and other copies push none of them out', async () => {
    const home = await openFullHousehold();
    for (const week of [0, 1, 2]) await on(home, addDays('2090-01-01', week * 8));
    await on(home, '2027-01-09');
    for (const code of ['USD', 'GBP', 'CAD', 'CHF', 'AUD', 'EUR']) await changeCurrency(home, code);
    const copies = await listSafetyCopies(home.services);
    expect(copies.map(({ serial }) => serial)).toEqual([10, 9, 8, 4, 3, 2, 1]);
  });
});

describe('the sweep', () => {
  test('takes only the photos that neither the data nor a safety copy names', async () => {
    const home = await openFullHousehold();
    const { photos } = home.services;
    await home.sql(`DELETE FROM pieces WHERE id = 'scarf'`);
    await keepWeeklyCopy(home);
    await home.sql(`UPDATE pieces SET photo = 'new.jpg'`);
    await photos.write('new.jpg', Uint8Array.of(1));
    await startAgain(home);
    expect(await photos.list()).toEqual(['coat.jpg', 'new.jpg']);
  });

  test('spares the photo in an open form and the one that an Undo would bring back', async () => {
    const home = await openFullHousehold();
    const { photos } = home.services;
    await photos.write('abandoned.jpg', Uint8Array.of(1));
    const strays = await findLeftovers(home);
    await photos.write('picked.jpg', Uint8Array.of(1));
    await home.sql('DELETE FROM pieces');
    await sweepPhotos(home, strays);
    expect(await photos.list()).toEqual(['coat.jpg', 'scarf.jpg', 'picked.jpg']);
  });

  test('takes nothing while a safety copy cannot be read', async () => {
    const home = await openFullHousehold();
    await keepWeeklyCopy(home);
    await home.sql('DELETE FROM pieces');
    jest.spyOn(home.services.backups, 'open').mockRejectedValue(new Error('disk I/O error'));
    await expect(startAgain(home)).rejects.toThrow('I/O');
    expect(home.services.photos.files).toEqual(PHOTOS);
  });

  test('removes the drafts that a killed app left', async () => {
    const home = await openHousehold();
    for (const name of [STAGED_FILE, DRAFT_FILE]) await home.services.backups.copy(LIVE_FILE, name);
    await startAgain(home);
    expect(await home.services.backups.list()).toEqual([LIVE_FILE]);
  });
});

test.each([
  ['2027-01-30', null, null, false],
  ['2027-01-31', null, null, true],
  ['2027-03-02', '2027-02-01', null, false],
  ['2027-03-03', '2027-02-01', null, true],
  ['2027-03-09', '2027-02-01', '2027-03-03', false],
  ['2027-03-10', '2027-02-01', '2027-03-03', true],
  ['2027-03-10', '2090-01-01', '2090-01-01', true],
])(
  'started on 1 January, on %s, exported %s and put off %s, an export is due: %s',
  (today, exportedOn, exportSnoozedOn, due) => {
    expect(isExportDue({ startedOn: '2027-01-01', exportedOn, exportSnoozedOn }, today)).toBe(due);
  },
);
