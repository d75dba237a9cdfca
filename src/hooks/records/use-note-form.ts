import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type Note, NOTE_KINDS, type NoteKind, titleOf, withinLimits } from '@/domain/records/note';
import { type Form, useForm, useRecordId } from '@/hooks/use-form';
import { useLeavingApp } from '@/hooks/use-leaving-app';
import { useToday } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

import { useSaveNote } from './use-notes';

export type TypedNote = Omit<Note, 'id' | 'date'> & { date: Day | null };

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
    save: (values) => save.attempt({ ...values, id, title: values.title ?? '' }),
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
