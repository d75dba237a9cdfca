import { countRecords } from '@/db/backup/contents';
import { fingerprintOf } from '@/db/backup/fingerprint';
import { tickTask } from '@/db/records/chore-tasks';
import { saveChore } from '@/db/records/chores';
import { getSettings } from '@/db/settings';
import { switchLanguage } from '@/i18n/i18n';
import { addDays } from '@/utils/days';
import {
  backUpAutomatically,
  listOwnBackups,
  turnAutomaticBackupOff,
  turnAutomaticBackupOn,
} from '@/workflows/backup/automatic';
import { exportBackup, noteBackedUp } from '@/workflows/backup/export';
import { restoreBackup } from '@/workflows/backup/restore';
import { stageBackup } from '@/workflows/backup/stage';
import { catchUp } from '@/workflows/catch-up';
import { eraseAll } from '@/workflows/erase-all';
import { reminderPlanner } from '@/workflows/plan-reminder';

import { exported, importInto } from '../../support/backups';
import { openFullHousehold } from '../../support/full-household';
import { openHousehold } from '../../support/household';
import { BINS } from '../records/with-chore';

let home, folders;
beforeEach(async () => {
  home = await openHousehold();
  ({ folders } = home.services);
});

const spend = (count = 1) =>
  home.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
    INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    SELECT hex(randomblob(8)), 5, 0, 'groceries', '2027-01-08', 'manual', '', ${home.clock.now()} FROM n`);

async function onDay(day) {
  home.clock.set(addDays('2027-01-01', day - 1));
  await catchUp(home);
  await backUpAutomatically(home);
}
const savedDays = () => [...folders.files.keys()].map((uri) => Number(/2027-01-(\d+)/.exec(uri)[1]));
const failure = async () => (await home.services.phoneState.read()).automatic.failure;

test('a shared file counts as a backup only once the user says that it arrived', async () => {
  await spend(2);
  const shared = await exportBackup(home);
  expect((await home.read(getSettings)).exportedOn).toBeNull();
  await spend();
  await noteBackedUp(home, shared);
  expect((await home.read(getSettings)).exportedOn).toBe('2027-01-08');
  expect(await home.read(countRecords, (await home.services.phoneState.read()).backedUpAt)).toBe(1);
});

test('it is off until chosen, and a cancelled picker is no answer', async () => {
  await spend();
  folders.picked = null;
  expect(await turnAutomaticBackupOn(home)).toBe(false);
  await onDay(8);
  expect([savedDays(), (await home.services.phoneState.read()).automatic]).toEqual([[], undefined]);
});

test('a chore that falls due is no change until it is ticked', async () => {
  await home.write(saveChore, BINS);
  await turnAutomaticBackupOn(home);
  for (const day of [8, 9, 10]) await onDay(day);
  await home.write(tickTask, { choreId: BINS.id, date: '2027-01-10' }, true);
  await onDay(11);
  expect(savedDays()).toEqual([8, 11]);
});

test('it runs at most daily and only after changes, and keeps the last three', async () => {
  await turnAutomaticBackupOn(home);
  await onDay(8);
  expect(savedDays()).toEqual([]);
  for (const day of [8, 8]) await spend().then(() => onDay(day));
  await onDay(9);
  await home.sql(`UPDATE settings SET reminded_on = '2027-01-10', next_reminder_at = 5`);
  await onDay(10);
  expect(savedDays()).toEqual([8, 9]);
  for (const day of [11, 12])
    await home.sql('UPDATE expenses SET amount = amount + 1').then(() => onDay(day));
  expect(savedDays()).toEqual([9, 11, 12]);
});

test('a change in the last of many rows is noticed', async () => {
  await spend(4001);
  const before = await fingerprintOf(home.database, home.services.sha256);
  await home.sql('UPDATE expenses SET amount = 6 WHERE rowid = 4001');
  expect(await fingerprintOf(home.database, home.services.sha256)).not.toBe(before);
});

test('a file that reads back wrong drops no old one, and the failure stays until a backup works', async () => {
  await turnAutomaticBackupOn(home);
  for (const day of [8, 9, 10]) await spend().then(() => onDay(day));
  const { fill } = folders;
  jest.spyOn(folders, 'fill').mockImplementationOnce(async (uri, from) => {
    await fill(uri, from);
    folders.files.get(uri)[5000] ^= 1;
  });
  await spend().then(() => onDay(11));
  expect([savedDays(), await failure()]).toEqual([[8, 9, 10], 'mismatch']);
  await onDay(11);
  expect([savedDays(), await failure()]).toEqual([[9, 10, 11], undefined]);
});

test.each([
  ['emptied by hand', () => home.sql('DELETE FROM expenses')],
  ['erased', () => eraseAll(home).then(() => turnAutomaticBackupOn(home))],
])('a household that was %s never pushes out the full one', async (_, empty) => {
  await turnAutomaticBackupOn(home);
  await spend(100).then(() => onDay(8));
  await empty().then(() => onDay(9));
  for (const day of [10, 11, 12, 13]) await spend().then(() => onDay(day));
  expect(savedDays()).toEqual([8, 11, 12, 13]);
});

test('on iOS a new phone finds the latest backup in the app’s own folder, which Erase all empties', async () => {
  folders.ownFolder = { uri: 'own', name: 'own' };
  folders.picked = null;
  await turnAutomaticBackupOn(home);
  for (const day of [8, 9]) await spend().then(() => onDay(day));

  const other = await openHousehold();
  other.services.folders = folders;
  const [latest] = await listOwnBackups(other.services);
  await restoreBackup(other, await stageBackup(other.services, latest));
  expect(await other.read(countRecords)).toBe(2);
  await eraseAll(other);
  expect(savedDays()).toEqual([]);
});

test.each([
  ['a picked folder keeps its files', null, [8]],
  ['the app’s own folder, which the phone backs up, does not', { uri: 'own', name: 'own' }, []],
])('turned off, it saves no more, and %s', async (_, ownFolder, left) => {
  folders.ownFolder = ownFolder;
  await turnAutomaticBackupOn(home);
  await spend().then(() => onDay(8));
  await turnAutomaticBackupOff(home);
  await spend().then(() => onDay(9));
  expect(savedDays()).toEqual(left);
});

test('a backup with the reminder on asks the new phone for permission, and one without does not', async () => {
  switchLanguage('en');
  const { reminders } = home.services;
  await importInto(home, await exported(await openHousehold()));
  expect(reminders.permission).toBe('undetermined');
  await importInto(home, await exported(await openFullHousehold()));
  await reminderPlanner(home)();
  expect(reminders.planned).not.toBeNull();
});
