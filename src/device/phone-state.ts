import { Mutex } from 'async-mutex';

import type { PhoneState } from '@/domain/phone-state';
import type { PhoneStateStore } from '@/services/phone-state';

import { databaseFile } from './database';
import { finishReplacing, replaceFile } from './replace-file';

const STATE_FILE = 'phone.json';

const turns = new Mutex();
let state: PhoneState | undefined;

/** A file that is missing or damaged holds nothing, so Home asks about automatic backup again. */
async function load(): Promise<PhoneState> {
  try {
    await finishReplacing(databaseFile(STATE_FILE));
    return JSON.parse(databaseFile(STATE_FILE).textSync());
  } catch {
    return {};
  }
}

export const devicePhoneState: PhoneStateStore = {
  read: () => turns.runExclusive(async () => (state ??= await load())),
  update: (changes) =>
    turns.runExclusive(async () => {
      // In memory first, so that Home can tell of a full disk even though it cannot be written down.
      state = { ...(state ?? (await load())), ...changes };
      const draft = databaseFile(`${STATE_FILE}.draft`);
      draft.write(JSON.stringify(state));
      await replaceFile(draft, databaseFile(STATE_FILE));
    }),
};
