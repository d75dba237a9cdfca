import { type Day, daysBetween } from '@/utils/days';

import { RuleError } from '../rule-error';
import type { Settings } from '../settings';
import { startsWithText } from './seal';

const MEGABYTE = 1_000_000;
const SMALLEST_DATABASE = 512;
const EXPORT_EVERY_DAYS = 30;
const SNOOZE_DAYS = 7;

export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1000 * MEGABYTE;

/** How much of a file's start is read to tell its kind. */
export const HEAD_BYTES = 16;

export const isDatabaseFile = (head: Uint8Array): boolean => startsWithText(head, 'SQLite format 3\0');

/** What a preview counts, named as the app's sections are. */
export const COUNTED_SECTIONS = [
  'shopping',
  'stock',
  'wardrobe',
  'dates',
  'chores',
  'notes',
  'repairs',
  'ledger',
  'budgets',
  'bills',
  'savings',
  'cravings',
] as const;
export type CountedSection = (typeof COUNTED_SECTIONS)[number];

/** What a database holds, in brief. */
export interface Contents {
  currency: string;
  counts: Record<CountedSection, number>;
}

export interface BackupPreview {
  /** Null for a bare database file, which does not say. */
  madeAt: number | null;
  incoming: Contents;
  /** Null when the household's database is damaged or cannot be read. It is then replaced as a whole. */
  current: Contents | null;
  /** Whether the backup has the daily reminder on. */
  reminderOn: boolean;
}

export interface PhotoProgress {
  done: number;
  total: number;
}

export type OnProgress = (progress: PhotoProgress) => void;

export const brokenRule = (table: string, rule: string): RuleError =>
  new RuleError('backup.refusals.brokenRule', { values: { table, rule } });

/** Refuses a file by its size alone, before any of it is read. */
export function checkFileSize(size: number, freeSpace: number): void {
  if (size === 0) throw new RuleError('backup.refusals.empty');
  if (size < SMALLEST_DATABASE) throw new RuleError('backup.refusals.notBackup');
  if (size > MAX_BACKUP_BYTES) {
    throw new RuleError('backup.refusals.tooLarge', { values: { limit: MAX_BACKUP_GIGABYTES } });
  }
  // Once for the staged copy, and once for the rows and photos that come out of it.
  const lacking = 2 * size - freeSpace;
  if (lacking > 0) {
    throw new RuleError('backup.refusals.noSpace', { values: { megabytes: Math.ceil(lacking / MEGABYTE) } });
  }
}

/** Days count in both directions, so that a date left by a wrong clock cannot silence it for years. */
export function isExportDue(
  { startedOn, exportedOn, exportSnoozedOn }: Pick<Settings, 'startedOn' | 'exportedOn' | 'exportSnoozedOn'>,
  today: Day,
): boolean {
  const daysFrom = (day: Day): number => Math.abs(daysBetween(day, today));
  const snoozed = exportSnoozedOn !== null && daysFrom(exportSnoozedOn) < SNOOZE_DAYS;
  return !snoozed && daysFrom(exportedOn ?? startedOn) >= EXPORT_EVERY_DAYS;
}
