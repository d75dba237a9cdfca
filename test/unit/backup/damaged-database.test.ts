import { LIVE_FILE } from '@/constants/files';
import { addDays } from '@/utils/days';
import { exportBackup } from '@/workflows/backup/export';
import { saveToFolder } from '@/workflows/backup/folder';
import { isLiveFileSound } from '@/workflows/backup/live-file';
import { rebuildFromBackup } from '@/workflows/backup/recover';
import { listSafetyCopies, withSafetyCopy } from '@/workflows/backup/safety-copies';
import { stageBackup } from '@/workflows/backup/stage';
import { keepWeeklyCopy } from '@/workflows/backup/upkeep';
import { eraseDamagedFile } from '@/workflows/erase-all';
import { startUp } from '@/workflows/start-up';

import { openFullHousehold } from '../../support/full-household';

let home, copies, onDamage;

const weekly = (week) => {
  home.clock.set(addDays('2027-01-08', week * 8));
  return keepWeeklyCopy(home);
};
const oldExpenses = async () =>
  (await home.sql(`SELECT count(*) FROM expenses WHERE note LIKE 'old %'`))[0][0];

/** Three good weekly copies, and then 4 KB of zeros in a page of old expenses. */
beforeEach(async () => {
  home = await openFullHousehold();
  const { backups, files } = home.services;
  await home.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 500)
    INSERT INTO expenses (id, amount, refund, category_id, date, note, source, search_text, created_at)
    SELECT 'e' || i, 5, 0, 'groceries', '2020-01-08', 'old ' || i, 'manual', '', i FROM n`);
  for (const week of [0, 1, 2]) await weekly(week);
  await withSafetyCopy(home.services, 'migration');
  copies = await listSafetyCopies(home.services);

  const bytes = Buffer.from(backups.bytesOf(LIVE_FILE));
  const page = bytes.indexOf('old 250') & ~4095;
  await backups.receive(files.offer('damaged', bytes.fill(0, page, page + 4096)), LIVE_FILE);
  home.database.onDamage((onDamage = jest.fn()));
});

test('three weeks on it cost no weekly copy, and each leads to recovery', async () => {
  for (const week of [3, 4, 5]) await expect(weekly(week)).rejects.toThrow('malformed');
  expect(await listSafetyCopies(home.services)).toEqual(copies);
  expect(onDamage).toHaveBeenCalledTimes(3);
});

test('damaged copies of any other kind push no good one out either', async () => {
  for (let made = 0; made < 3; made++) await withSafetyCopy(home.services, 'migration');
  expect(await listSafetyCopies(home.services)).toEqual(expect.arrayContaining(copies));
});

test.each([
  ['Export', exportBackup],
  ['Save to folder', saveToFolder],
  ['a read', oldExpenses],
])('%s leads to recovery', async (_, job) => {
  await expect(job(home)).rejects.toThrow('malformed');
  expect(onDamage).toHaveBeenCalled();
  expect(home.services.folders.files.size).toBe(0);
});

test('a good copy is restored over it', async () => {
  const preview = await stageBackup(home.services, copies[1]);
  expect(preview.current).toBeNull();
  await rebuildFromBackup(home.services, preview);
  expect([await isLiveFileSound(home), await oldExpenses()]).toEqual([true, 500]);
  expect(onDamage).not.toHaveBeenCalled();
});

test('Erase all replaces it, and leaves no copy or photo', async () => {
  expect(await isLiveFileSound(home)).toBe(false);
  await eraseDamagedFile(home.services);
  await startUp(home.services);
  const { backups, photos } = home.services;
  expect([await oldExpenses(), await backups.list(), await photos.list()]).toEqual([0, [LIVE_FILE], []]);
});
