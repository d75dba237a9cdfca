import { fakeBackups } from './backups';
import { fakeClock } from './clock';
import { fakeDatabase, memoryConnection } from './database';
import { fakePhotos } from './photos';
import { fakeReminders } from './reminders';

function fakeSharing() {
  const sent = { files: [], messages: [], copies: [] };
  return {
    sent,
    shareFile: async (file) => void sent.files.push(file),
    shareMessage: async (text) => void sent.messages.push(text),
    copy: async (text) => void sent.copies.push(text),
  };
}

function fakeFiles() {
  let next = null;
  return {
    /** Sets what the user picks from now on. */
    offer(name, bytes) {
      next = { name, size: bytes.length, uri: `picked://${name}`, bytes: async () => bytes };
      return next;
    },
    pick: async () => next,
  };
}

let lastId = 0;

export async function fakeServices({
  now = '2027-01-08',
  timeZone = 'UTC',
  tags = ['en-US'],
  currency = 'EUR',
  connection = undefined,
} = {}) {
  const opened = connection ?? (await memoryConnection());
  const clock = fakeClock(now, timeZone);
  return {
    database: fakeDatabase(opened),
    backups: fakeBackups(opened),
    reminders: fakeReminders(clock),
    files: fakeFiles(),
    photos: fakePhotos(),
    sharing: fakeSharing(),
    shell: { hideSplash() {}, applyTheme() {}, tap() {}, linkTo: (path) => `cubbybook:/${path}` },
    clock,
    locale: () => ({ tags, currency, firstWeekday: 1 }),
    newId: () => `id-${String(++lastId).padStart(8, '0')}`,
  };
}
