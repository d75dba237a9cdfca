import type { Day } from '@/utils/days';

import type { AutomaticBackup } from './backup/automatic';

/** What holds for this phone only. It is kept beside the database, so no backup or restore carries it. */
export interface PhoneState {
  /** The days on which the app was last used, in the order in which the clock showed them. */
  seenDays?: Day[];
  /** Null is off by the user's choice. It is missing until they have answered. */
  automatic?: AutomaticBackup | null;
  /** When the last backup that is known to have arrived was made. */
  backedUpAt?: number;
  /** The URI of a backup that is being saved to a folder, which a kill would leave half written. */
  unfinishedBackup?: string;
}
