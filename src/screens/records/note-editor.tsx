import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteForm } from '@/components/notes/note-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { NOTE_KINDS } from '@/domain/records/note';
import { useNote } from '@/hooks/records/use-notes';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const note = useNote(id);
  if (id && !note) return <AbsentRecord title={t('notes.kinds.note')} record={note} />;
  return (
    <NoteForm
      key={note?.id}
      note={note ?? undefined}
      kind={NOTE_KINDS.find((kind) => kind === route.params?.kind)}
    />
  );
}
