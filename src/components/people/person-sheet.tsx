import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/form/delete-button';
import { DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { Caption } from '@/components/ui/text';
import { type Person, PERSON_COLOURS, PERSON_ID_LENGTH } from '@/domain/people/person';
import {
  useArchivePerson,
  useBringPersonBack,
  useDeletePerson,
  useEverybodysChores,
  useHasHistory,
  useSavePerson,
} from '@/hooks/people/use-people';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { showFailure } from '@/hooks/use-write';
import { bestOf } from '@/utils/collections';

import { ColourField } from './colour-field';

interface Props {
  people: readonly Person[];
  person?: Person;
  /** For a new person. */
  name?: string;
}

export function PersonSheet({ people, person, name = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const freshId = useRecordId(undefined).slice(-PERSON_ID_LENGTH);
  const save = useSavePerson();
  const { splitsCosts } = useSettings();
  const choreCount = useEverybodysChores();
  const isMe = !people.some(({ id, me }) => me && id !== person?.id);
  const [rarest = 'blue'] = bestOf(
    PERSON_COLOURS,
    (one) => -people.filter(({ colour }) => colour === one).length,
  );
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        colour: z.enum(PERSON_COLOURS),
        me: z.boolean(),
        joinedOn: z.string().nullable(),
        leftOn: z.string().nullable(),
        joinsTurns: z.boolean(),
      }),
    initial: {
      name: person?.name ?? name,
      colour: person?.colour ?? rarest,
      me: person?.me ?? false,
      joinedOn: person?.joinedOn ?? null,
      leftOn: person?.leftOn ?? null,
      joinsTurns: !person,
    },
    save: (values) => save.attempt({ ...values, id: person?.id ?? freshId }),
  });
  return (
    <FormSheet title={t(person ? 'people.edit' : 'people.new')} form={form}>
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          hint={isMe ? t('people.ownNameHint') : undefined}
          placeholder={t('people.example')}
          autoCapitalize="words"
          autoFocus={!person}
        />
        <ColourField form={form} />
        {!isMe && !person?.archived && <SwitchField form={form} name="me" label={t('people.isMe')} />}
        {!person && !!choreCount && (
          <SwitchField form={form} name="joinsTurns" label={t('turns.joins', { count: choreCount })} />
        )}
        {splitsCosts && person?.joinedOn && (
          <DayField form={form} name="joinedOn" label={t('people.movedIn')} hint={t('people.movedInHint')} />
        )}
        {splitsCosts && person?.archived && (
          <DayField form={form} name="leftOn" label={t('people.movedOut')} hint={t('people.movedOutHint')} />
        )}
      </FormGroup>
      {person && <Leaving person={person} />}
    </FormSheet>
  );
}

function Leaving({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const { close } = useSheet();
  const hasHistory = useHasHistory(person.id);
  const archive = useArchivePerson();
  const bringBack = useBringPersonBack();
  const remove = useDeletePerson();
  if (hasHistory === undefined) return null;
  return (
    <>
      {person.archived && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('people.bringBack')}
          onPress={() => bringBack.attempt(person.id).then(close, showFailure)}
        />
      )}
      {hasHistory && !person.archived && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t('people.archive')}
          onPress={() => archive.attempt(person).then(close, showFailure)}
        />
      )}
      {hasHistory ? (
        <Caption>{t('people.archiveHint')}</Caption>
      ) : (
        <DeleteButton onDelete={() => remove.attempt(person)} onDeleted={close} />
      )}
    </>
  );
}
