import type { Day } from '@/utils/days';
import { shortened, tidy } from '@/utils/text';

import { type NoteLine, noteLinesOf, wordsIn } from './checklist';

export const NOTE_KINDS = ['note', 'wishlist', 'moment'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const PREVIEW_LENGTH = 160;
const PREVIEW_LINES = 4;
const FIRST_WORDS_LENGTH = 40;

interface NoteHead {
  id: string;
  kind: NoteKind;
  title: string;
  pinned: boolean;
  /** When it was last written or, for a moment, when it happened. */
  date: Day;
  tags: string[];
  photos?: string[];
}

export interface Note extends NoteHead {
  body: string;
}

/** A note in a list, which reads the whole body only of one that may have boxes. */
export interface NoteSummary extends NoteHead {
  preview: string;
  list: string | null;
}

export interface SavedNote extends Note {
  /** Whether the title is known to have been typed. */
  titled: boolean;
  /** The day that it had as a moment, which it keeps as any other kind. */
  happenedOn: Day | null;
}

const linesOf = (body: string): string[] => body.split('\n').map(tidy).filter(Boolean);

/** The opening lines of a body, ending in an ellipsis if there is more. */
export function previewOf(body: string): string {
  const lines = linesOf(body);
  return shortened(
    lines.slice(0, PREVIEW_LINES).join('\n') + (lines.length > PREVIEW_LINES ? ' …' : ''),
    PREVIEW_LENGTH,
  );
}

const withoutBullet = (line: string): string => line.replace(/^(?:[-–*]\s+|[•・·]\s*)(?=\S)/, '');

/** The title or, when that is blank, the first words. Blank if there are neither. */
export const titleOf = ({ title, body }: Pick<Note, 'title' | 'body'>): string =>
  title || shortened(body.split('\n').map(wordsIn).find(Boolean) ?? '', FIRST_WORDS_LENGTH);

/** The title as it was typed. Blank if it is only the first words, with or without their box, so that it follows them. */
export function typedTitleOf({ title, titled, body }: SavedNote): string {
  const firstLine = shortened(withoutBullet(linesOf(body)[0] ?? ''), FIRST_WORDS_LENGTH);
  return !titled && [titleOf({ title: '', body }), firstLine].includes(title) ? '' : title;
}

/** The lines to show under the title. */
export const excerptOf = ({ title, preview }: Pick<NoteSummary, 'title' | 'preview'>): string[] =>
  linesOf(preview).filter((line, index) => index > 0 || withoutBullet(line) !== title);

/** All the lines of a note that has boxes, but one that only repeats the title. None for any other. */
export function checklistOf({ kind, title, list }: NoteSummary): NoteLine[] {
  const lines = noteLinesOf(list ?? '', kind === 'wishlist');
  if (lines.every(({ ticked }) => ticked === null)) return [];
  return lines.filter(({ text, ticked }, place) => place > 0 || ticked !== null || text !== title);
}

/** Whether a title is only the start of the line that shows beneath it, and so is better left out. */
export const isEchoOf = (title: string, line: string | undefined): boolean =>
  title === titleOf({ title: '', body: line ?? '' });
