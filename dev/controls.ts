import { LIVE_FILE } from '@/constants/files';
import { databaseOn, type Write } from '@/db/database';
import { listLines } from '@/db/shopping/list';
import { tickLine } from '@/db/shopping/ticks';
import type { SqlValue } from '@/services/database';

import { addSampleHousehold } from './sample/household';
import { storeSampleReceipt } from './sample/receipt';
import { services } from './services';
import { contentOf } from './stand-ins/backups';
import { blobOf, bytesOf } from './stand-ins/bytes';
import { setClock } from './stand-ins/clock';
import { openWith, pickedFileOf } from './stand-ins/files';
import { folderControls } from './stand-ins/folders';
import { allowCamera } from './stand-ins/photos';
import { reminderControls } from './stand-ins/reminders';
import { useSentMessage } from './stand-ins/sharing';

/** What a phone does on returning to the app, which then catches up and reads everything again. */
const resume = (): void => void document.dispatchEvent(new Event('visibilitychange'));

async function fill(write: Write<[], void>): Promise<void> {
  await databaseOn(await services.database.open(), services).write(write);
  resume();
}

/** Changes the app's files as if it were closed, and starts it again. */
async function whileClosed(change: () => Promise<unknown>): Promise<void> {
  await databaseOn(await services.database.open(), services).exclusive(async () => {
    await services.database.close();
    await change();
    location.assign('/');
    await new Promise(() => undefined);
  });
}

/** Only the folders that backups are saved to come along. */
const moveToNewPhone = (): Promise<void> =>
  whileClosed(async () => {
    const { backups, photos } = services;
    for (const file of [LIVE_FILE, ...(await backups.list())]) await backups.remove(file);
    for (const name of await photos.list()) await photos.remove(name);
    for (const key of ['phoneState', 'notifications']) localStorage.removeItem(key);
  });

const putInPlace = (database: File): Promise<unknown> =>
  services.backups.receive(pickedFileOf(database), LIVE_FILE);

/** Zeroes the last 4 KB of the database's page that holds this text, as a failing disk might. */
const damagePageWith = (text: string): Promise<void> =>
  whileClosed(async () => {
    const bytes = await bytesOf(await contentOf(LIVE_FILE));
    const pageSize = new DataView(bytes.buffer).getUint16(16);
    const end = Math.ceil(new TextDecoder('latin1').decode(bytes).indexOf(text) / pageSize) * pageSize;
    await putInPlace(new File([blobOf(bytes.fill(0, end - 4096, end))], LIVE_FILE));
  });

/** What the panel can do. Browser tests and scripts reach it as `window.controls`. */
export const controls = {
  ...reminderControls,
  ...folderControls,
  openWith,
  allowCamera,
  moveToNewPhone,
  damagePageWith,
  /** As after an update, when the database is an earlier release's. */
  startOn: (database: File): Promise<void> => whileClosed(() => putInPlace(database)),
  resume,
  async loadSample(): Promise<void> {
    const receipt = await storeSampleReceipt(services.photos);
    await fill((writer) => addSampleHousehold(writer, [receipt]));
  },
  tickWholeList: (): Promise<void> =>
    fill(async (writer) => {
      for (const { id } of await listLines(writer, 'open')) await tickLine(writer, id);
    }),
  moveClockTo(instant: number): void {
    setClock(instant);
    resume();
  },
  listSafetyCopies: services.backups.list,
  listPhotos: services.photos.list,
  /** With the thumbnail that a photo has once a list has shown it. */
  async writePhoto(name: string, bytes: Uint8Array): Promise<void> {
    await services.photos.write(name, bytes);
    await services.photos.thumbnailOf(name);
  },
  sentMessage: useSentMessage.getState,
  async sql(statement: string, params?: SqlValue[]): Promise<SqlValue[][]> {
    const database = databaseOn(await services.database.open(), services);
    return database.exclusive((connection) => connection.query(statement, params));
  },
};
