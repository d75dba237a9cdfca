import { withSummary } from '@/db/database';
import {
  countNotes,
  countOpening,
  deleteNote,
  findMomentOnThisDay,
  getNote,
  listHomeNotes,
  listNotes,
  tickNoteLines,
  untickNote,
} from '@/db/records/notes';
import { restoreRows } from '@/db/removal';
import type { NoteKind, NoteSummary, SavedNote } from '@/domain/records/note';
import { useNavigator } from '@/hooks/use-navigator';
import { type SummarisedPages, useRead, useSummarisedRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

const notesWithCount = withSummary(listNotes, countNotes);

export const useNotes = (kind: NoteKind | null, typed: string): SummarisedPages<NoteSummary, number> =>
  useSummarisedRead(notesWithCount, kind, typed);

export const useHomeNotes = (): NoteSummary[] | undefined => useRead(listHomeNotes);

export const useMomentOnThisDay = (): NoteSummary | null | undefined => useRead(findMomentOnThisDay);

export const useNote = (id = ''): SavedNote | null | undefined => useRead(getNote, id);

export const useTickNoteLines = (): ActionOf<typeof tickNoteLines> => useWrite(tickNoteLines);

export const useUntickNote = (): ActionOf<typeof untickNote> =>
  useWrite(untickNote, { message: () => i18n.t('notes.unticked'), undo: tickNoteLines });

export const useDeleteNote = (): ActionOf<typeof deleteNote> =>
  useWrite(deleteNote, {
    message: (_, { title }) => i18n.t('actions.deleted', { name: title }),
    undo: restoreRows,
  });

/** Opens a note and counts that. The editor itself does not count, because a link never writes. */
export function useOpenNote(): (id: string) => void {
  const navigator = useNavigator();
  const count = useWrite(countOpening);
  return (id) => {
    navigator.navigate('NoteEditor', { id });
    count.run(id);
  };
}
