import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { z } from 'zod';

import { discardDraft, type Draft, finishDraft, keepDraft } from '@/db/records/note-drafts';
import {
  type Note,
  NOTE_KINDS,
  type NoteKind,
  type SavedNote,
  titleOf,
  typedTitleOf,
} from '@/domain/records/note';
import { type Form, useForm, useRecordId } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-settings';
import { showFailure, useWrite } from '@/hooks/use-write';
import { setView, useSegmentsStore } from '@/store/segments.store';
import type { Day } from '@/utils/days';
import { tidy } from '@/utils/text';

export type TypedNote = Omit<Required<Note>, 'id' | 'date'> & { date: Day | null };

/** Keeps the list's filter and search from hiding a note that was just written. */
function revealNotesOf(kind: NoteKind): void {
  const shown = useSegmentsStore.getState().notes.kind;
  setView('notes', { kind: shown === kind ? kind : null, typed: '' });
}

/**
 * The form of a note, which stores itself when the app is left in mid-sentence. Once it has, the second result
 * takes that back.
 */
export function useNoteForm(
  note: SavedNote | undefined,
  kind: NoteKind,
): [form: Form<TypedNote>, discard?: () => void] {
  const today = useToday();
  const id = useRecordId(note?.id);
  const draftId = useRecordId(undefined);
  const [draft, setDraft] = useState<Draft>();
  const keep = useWrite(keepDraft);
  const finish = useWrite(finishDraft);
  const discard = useWrite(discardDraft);
  const form: Form<TypedNote> = useForm({
    schema: (rules) =>
      z.object({
        kind: z.enum(NOTE_KINDS),
        title: z.string(),
        body: z.string(),
        date: rules.day,
        pinned: z.boolean(),
        tags: rules.tags,
        photos: z.array(z.string()),
      }),
    initial: {
      kind: note?.kind ?? kind,
      title: note ? typedTitleOf(note) : '',
      body: note?.body ?? '',
      date: note?.happenedOn ?? note?.date ?? today,
      pinned: note?.pinned ?? false,
      tags: note?.tags ?? [],
      photos: note?.photos ?? [],
    },
    save: async (values) => {
      await finish.attempt({ ...values, id }, draftId);
      if (values.kind !== note?.kind) revealNotesOf(values.kind);
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const typed = useWatch({ control: form.control, compute: (values) => values });

  useLeavingApp(() => {
    if (!(isDirty || draft) || titleOf({ ...typed, title: tidy(typed.title) }) === '') return;
    keep
      .attempt({ ...typed, id, date: typed.date ?? today }, draftId)
      .then((kept) => setDraft((first) => first ?? kept), showFailure);
  });

  return [form, draft && (() => discard.run(draft))];
}

/** Calls back when the app leaves the foreground, after which the system may end it unannounced. */
function useLeavingApp(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && leave());
    return () => subscription.remove();
  }, []);
}
