import type { Day } from '@/utils/days';
import { lengthOf, shortened, tidy } from '@/utils/text';

import { LIMITS } from '../limits';
import { type DateEvent, PLAIN_DATE } from '../records/date-event';
import { RuleError } from '../rule-error';

/** Contacts come with their photos, so a file may be large. */
export const DATE_FILE_LIMITS = { megabytes: 20, entries: 10_000 } as const;

export const tooLarge = (): RuleError =>
  new RuleError('dateFiles.refusals.tooLarge', { values: { limit: DATE_FILE_LIMITS.megabytes } });

export function checkDateFileSize(size: number): void {
  if (size > DATE_FILE_LIMITS.megabytes * 2 ** 20) throw tooLarge();
}

/** A birthday's import key is this and the person's name. */
export const BIRTHDAY_KEY = 'birthday:';

export interface ReadDate extends Omit<DateEvent, 'id'> {
  /** What the file calls it, by which it is known again after it was renamed here. */
  importKey: string;
}

/** Why something in a file is not imported. */
export type Obstacle =
  | 'repeats'
  | 'ends'
  | 'calendar'
  | 'cancelled'
  | 'notEvent'
  | 'untitled'
  | 'day'
  | 'zone'
  | 'unreadable'
  | 'tooLong'
  | 'moved'
  | 'known';

export interface LeftOut {
  title: string;
  date: Day | null;
  obstacle: Obstacle;
}

export type Reading = ReadDate | LeftOut;

export const isLeftOut = (reading: Reading): reading is LeftOut => 'obstacle' in reading;

export const leftOut = (obstacle: Obstacle, title: string, date: Day | null = null): LeftOut => ({
  title: shortened(tidy(title), LIMITS.name),
  date,
  obstacle,
});

type Found = Pick<ReadDate, 'title' | 'date' | 'importKey'> & Partial<Omit<ReadDate, 'note'>>;

/** A date as it can be stored. A title that is too long stands whole in the note, above the other details. */
export function storable(found: Found, details: (string | false)[] = []): Reading {
  const title = tidy(found.title);
  if (title === '') return leftOut('untitled', '', found.date);
  if (title.includes('\ufffd')) return leftOut('unreadable', title, found.date);
  const note = [lengthOf(title) > LIMITS.name && title, ...details].filter(Boolean).join('\n');
  if (lengthOf(note) > LIMITS.noteBody) return leftOut('tooLong', title, found.date);
  return { ...PLAIN_DATE, ...found, title: shortened(title, LIMITS.name), note: note || null };
}
