import { useEffect, useEffectEvent } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { z } from 'zod';

import { type Note, NOTE_KINDS, type NoteKind, titleOf, withinLimits } from '@/domain/records/note';
import { type Form, useForm, useRecordId } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-settings';
import { setView, useSegmentsStore } from '@/store/segments.store';
import type { Day } from '@/utils/days';

import { useSaveNote } from './use-notes';

export type TypedNote = Omit<Note, 'id' | 'date'> & { date: Day | null };

/** Keeps the list's filter and search from hiding a note that was just written. */
function revealNotesOf(kind: NoteKind): void {
  const shown = useSegmentsStore.getState().notes.kind;
  setView('notes', { kind: shown === kind ? kind : null, typed: '' });
}

/** The form of a note, which also saves itself when the app is left in mid-sentence. */
export function useNoteForm(note: Note | undefined, kind: NoteKind): Form<TypedNote> {
  const today = useToday();
  const id = useRecordId(note?.id);
  const save = useSaveNote();
  const form: Form<TypedNote> = useForm({
    schema: (rules) =>
      z.object({
        kind: z.enum(NOTE_KINDS),
        title: rules.optionalName,
        body: rules.noteBody,
        date: rules.day,
        pinned: z.boolean(),
        tags: rules.tags,
      }),
    initial: note ?? { kind, title: '', body: '', date: today, pinned: false, tags: [] },
    save: async (values) => {
      await save.attempt({ ...values, id, title: values.title ?? '' });
      if (values.kind !== note?.kind) revealNotesOf(values.kind);
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const typed = useWatch({ control: form.control, compute: (values) => values });

  useLeavingApp(async () => {
    const storable = withinLimits({ ...typed, id, date: typed.date ?? today }, note);
    if (!isDirty || titleOf(storable) === '') return;
    if (await form.submit()) form.reset(typed);
    // Something is too long. The form keeps all of it, and what fits is safe meanwhile.
    else save.run(storable);
  });

  return form;
}

/** Calls back when the app leaves the foreground, after which the system may end it unannounced. */
function useLeavingApp(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && leave());
    return () => subscription.remove();
  }, []);
}
