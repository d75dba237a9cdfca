import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/photos/photos-field';
import { TagsField } from '@/components/tags/tags-field';
import { ChoiceChips } from '@/components/ui/chip';
import { DayField, SwitchField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { NOTE_KINDS, type NoteKind, type SavedNote } from '@/domain/records/note';
import { useNoteForm } from '@/hooks/records/use-note-form';
import { useDeleteNote } from '@/hooks/records/use-notes';

import { NOTE_SYMBOLS } from './note-icon';
import { NotePaper } from './note-paper';

interface Props {
  note?: SavedNote;
  /** What a new one starts as. */
  kind?: NoteKind;
}

export function NoteForm({ note, kind: firstKind = 'note' }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useDeleteNote();
  const [form, discard] = useNoteForm(note, firstKind);
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen
      title={t(`notes.kinds.${kind}`)}
      form={form}
      onDiscard={discard}
      onDelete={note && (() => remove.attempt(note))}
    >
      <ChoiceChips
        scrolls
        label={t('notes.kind')}
        options={NOTE_KINDS.map((value) => ({
          value,
          label: t(`notes.kinds.${value}`),
          icon: NOTE_SYMBOLS[value].name,
        }))}
        value={kind}
        onChange={(value) => form.set('kind', value)}
      />
      <NotePaper form={form} kind={kind} autoFocus={!note} />
      <FormGroup>
        {kind === 'moment' && <DayField form={form} name="date" label={t('fields.date')} />}
        <SwitchField form={form} name="pinned" label={t('notes.pin')} />
        <TagsField form={form} name="tags" />
        <PhotosField form={form} name="photos" label={t('photos.label')} />
      </FormGroup>
    </FormScreen>
  );
}
