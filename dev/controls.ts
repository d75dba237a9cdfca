import { databaseOn, type Write } from '@/db/database';
import type { SqlValue } from '@/services/database';

import { addSampleHousehold } from './sample/household';
import { services } from './services';
import { setClock } from './stand-ins/clock';
import { reminderControls } from './stand-ins/reminders';
import { useSentMessage } from './stand-ins/sharing';

/** What a phone does on returning to the app, which then catches up and reads everything again. */
const resume = (): void => void document.dispatchEvent(new Event('visibilitychange'));

async function fill(write: Write<[], void>): Promise<void> {
  await databaseOn(await services.database.open(), services).write(write);
  resume();
}

/** What the panel can do. Browser tests and scripts reach it as `window.controls`. */
export const controls = {
  ...reminderControls,
  resume,
  loadSample: (): Promise<void> => fill(addSampleHousehold),
  moveClockTo(instant: number): void {
    setClock(instant);
    resume();
  },
  writePhoto: services.photos.write,
  sentMessage: useSentMessage.getState,
  async sql(statement: string, params?: SqlValue[]): Promise<SqlValue[][]> {
    const database = databaseOn(await services.database.open(), services);
    return database.exclusive((connection) => connection.query(statement, params));
  },
};
