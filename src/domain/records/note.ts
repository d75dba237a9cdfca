import type { Day } from '@/utils/days';
import { lengthOf, tidy, truncate } from '@/utils/text';

import { LIMITS } from '../limits';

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
}

export interface Note extends NoteHead {
  body: string;
}

/** A note in a list, which never reads whole bodies. */
export interface NoteSummary extends NoteHead {
  preview: string;
}

const linesOf = (body: string): string[] => body.split('\n').map(tidy).filter(Boolean);

/** Cuts at a space where one is near, since not every script has them. */
const shortened = (text: string, limit: number): string =>
  lengthOf(text) <= limit ? text : `${truncate(text, limit - 1).replace(/\s+\S{0,12}$/u, '')}…`;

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
  title || shortened(withoutBullet(linesOf(body)[0] ?? ''), FIRST_WORDS_LENGTH);

/** The lines to show under the title. A wishlist draws its own bullets. */
export function excerptOf({ kind, title, preview }: NoteSummary): string[] {
  const lines = linesOf(preview).filter((line, index) => index > 0 || withoutBullet(line) !== title);
  return kind === 'wishlist' ? lines.map(withoutBullet) : lines;
}

export const firstWordsOf = (note: NoteSummary): string =>
  shortened(excerptOf(note)[0] ?? '', FIRST_WORDS_LENGTH);

/** As much of a note as can be stored, for when there is nobody to ask. Saved text is never cut off. */
export const withinLimits = (note: Note, saved?: Note): Note => ({
  ...note,
  title: truncate(tidy(note.title), LIMITS.name),
  body:
    saved && lengthOf(note.body) > LIMITS.noteBody && !note.body.startsWith(saved.body)
      ? saved.body
      : truncate(note.body, LIMITS.noteBody),
  tags: note.tags
    .map((tag) => truncate(tidy(tag), LIMITS.tag))
    .filter(Boolean)
    .slice(0, LIMITS.tags),
});
