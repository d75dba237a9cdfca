import { Directory, File, Paths } from 'expo-file-system';

import { discard } from './replace-file';

const inbox = (): Directory => new Directory(Paths.cache, 'inbox');

export const emptyInbox = (): void => discard(inbox());

/** Only such a file is the app's to move or delete. Any other is the user's original. */
export const isInInbox = (uri: string): boolean => uri.startsWith(inbox().uri);

let lastFile = 0;

/** A place for the app's copy of a file on its way in, in place of any that was never read. */
export function inboxFile(): File {
  emptyInbox();
  inbox().create();
  return new File(inbox(), `file-${++lastFile}`);
}
