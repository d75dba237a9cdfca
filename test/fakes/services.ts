import { fakeBackups, sha256 } from './backups';
import { fakeClock } from './clock';
import { fakeDatabase, memoryConnection } from './database';
import { fakeFolders } from './folders';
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
  const handlers = new Set();
  const fileOf = (name, bytes) => ({
    name,
    size: bytes.length,
    uri: `picked://${name}`,
    bytes: async () => bytes,
  });
  let next = null;
  let waiting = null;
  return {
    /** Sets what the user picks from now on. */
    offer(name, bytes) {
      next = fileOf(name, bytes);
      return next;
    },
    pick: async () => next,
    /** As another app does. Before the app has started, this is the file that starts it. */
    openWith(name, bytes) {
      const opening = Promise.resolve({ ...fileOf(name, bytes), head: bytes.slice(0, 16) });
      if (handlers.size === 0) waiting = opening;
      handlers.forEach((handler) => handler(opening));
    },
    onOpen(handler) {
      handlers.add(handler);
      if (waiting) handler(waiting);
      waiting = null;
      return () => void handlers.delete(handler);
    },
  };
}

function fakePhoneState() {
  let text = '{}';
  return {
    read: async () => JSON.parse(text),
    update: async (changes) => void (text = JSON.stringify({ ...JSON.parse(text), ...changes })),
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
  const backups = fakeBackups(opened);
  return {
    database: fakeDatabase(opened),
    backups,
    folders: fakeFolders(backups),
    phoneState: fakePhoneState(),
    reminders: fakeReminders(clock),
    files: fakeFiles(),
    photos: fakePhotos(),
    sharing: fakeSharing(),
    shell: { hideSplash() {}, applyTheme() {}, tap() {}, linkTo: (path) => `cubbybook:/${path}` },
    clock,
    locale: () => ({ tags, currency, firstWeekday: 1 }),
    newId: () => `id-${String(++lastId).padStart(8, '0')}`,
    sha256,
  };
}
