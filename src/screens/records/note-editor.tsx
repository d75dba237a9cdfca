import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteForm } from '@/components/notes/note-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { NOTE_KINDS } from '@/domain/records/note';
import { useNote } from '@/hooks/records/use-notes';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const id = route.params?.id;
  return id ? (
    <SavedNote key={id} id={id} />
  ) : (
    <NoteForm kind={NOTE_KINDS.find((kind) => kind === route.params?.kind)} />
  );
}

function SavedNote({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const note = useNote(id);
  return note ? <NoteForm note={note} /> : <AbsentRecord title={t('notes.kinds.note')} record={note} />;
}
