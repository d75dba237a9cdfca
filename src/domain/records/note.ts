import type { Day } from '@/utils/days';
import { lengthOf, tidy, truncate } from '@/utils/text';

export const NOTE_KINDS = ['note', 'wishlist', 'moment'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const PREVIEW_LENGTH = 160;
const PREVIEW_LINES = 4;
const BORROWED_TITLE_LENGTH = 40;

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

/** A line of a list without the dash or bullet that was typed before it. */
export const withoutBullet = (line: string): string => line.replace(/^(?:[-–*]\s+|[•・·]\s*)(?=\S)/, '');

/** The title of a note that was given none: its first words. Blank if it has none. */
export const titleFrom = (body: string): string =>
  shortened(withoutBullet(linesOf(body)[0] ?? ''), BORROWED_TITLE_LENGTH);
