import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { NoteKind } from '@/domain/records/note';
import { useNavigator } from '@/hooks/use-navigator';

import { NOTE_SYMBOLS } from './note-icon';

export function NoNotes({ kind }: { kind: NoteKind }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <EmptyState
      icon={`${NOTE_SYMBOLS[kind].name}-outline`}
      message={t(`notes.empty.${kind}`)}
      action={{
        label: t(`notes.addFirst.${kind}`),
        onPress: () => navigator.navigate('NoteEditor', { kind }),
      }}
    />
  );
}
