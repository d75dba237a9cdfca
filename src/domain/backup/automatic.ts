import { bestOf } from '@/utils/collections';
import type { Day } from '@/utils/days';
import { type LocalTime, localTimeAt } from '@/utils/local-time';
import { twoDigits } from '@/utils/text';

export interface Folder {
  uri: string;
  name: string;
}

/** An automatic backup that this phone has saved and read back. It never deletes any other file. */
export interface SavedBackup {
  uri: string;
  day: Day;
  /** How many records it holds. */
  records: number;
  /** Of its rows, to tell whether anything has changed since. */
  fingerprint: string;
}

/** Why a backup could not be saved to a folder. */
export type FolderFailure = 'full' | 'unreachable' | 'mismatch' | 'damaged';

export interface AutomaticBackup {
  /** Null is the app's own folder, whose URI changes at updates. */
  folder: Folder | null;
  /** The latest first. */
  saved: SavedBackup[];
  /** Of the last try. */
  failure?: FolderFailure;
}

const KEPT = 3;

/** All but the latest few. The fullest stays as well while the household has under half of its records. */
export function surplusBackups(saved: readonly SavedBackup[]): SavedBackup[] {
  const [fullest] = bestOf(saved, ({ records }) => records);
  const recordsNow = saved[0]?.records ?? 0;
  return saved.slice(KEPT).filter((backup) => backup !== fullest || 2 * recordsNow >= backup.records);
}

/** Down to the second, so that names sort by age and none is taken. */
export function savedNameAt(now: number, timeZone: string): string {
  const { day, time } = localTimeAt(now, timeZone);
  return `cubbybook-${day}-${time.replace(':', '')}${twoDigits(new Date(now).getUTCSeconds())}.db`;
}

export function timeInSavedName(name: string): LocalTime | null {
  const [, day, hour, minute] = /^cubbybook-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)/.exec(name) ?? [];
  return day ? { day, time: `${hour}:${minute}` } : null;
}
