import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormGroup } from '@/components/ui/form/form-group';
import { ChoiceRow } from '@/components/ui/form/rows';
import type { Division } from '@/domain/people/division';
import { membersOf, type Person } from '@/domain/people/person';
import { NOT_SHARED, usualSharingOf } from '@/domain/people/sharing';
import { usePayers, useShareEntries } from '@/hooks/people/use-sharing';
import { openSheet } from '@/store/sheets.store';

import { DivisionSheet } from './division-sheet';
import { personOptions } from './sharing-words';

interface Props {
  ids: string[];
  onShared(): void;
}

/** Shares the selected entries at once, as after an import. */
export function ShareEntriesButton(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const people = usePayers() ?? [];
  if (membersOf(people).length === 0) return null;
  return (
    <Button
      grow
      variant="secondary"
      disabled={props.ids.length === 0}
      label={t('sharing.paidBy')}
      onPress={() => openSheet(<ShareEntriesSheet {...props} people={people} />)}
    />
  );
}

function ShareEntriesSheet({ ids, people, onShared }: Props & { people: Person[] }): ReactElement {
  const { t } = useTranslation();
  const share = useShareEntries();
  const [paidBy, setPaidBy] = useState(usualSharingOf(people).paidBy);
  const save = (division: Division | null): Promise<void> =>
    share
      .attempt(ids.map((id) => ({ id, ...(division ? { paidBy, division } : NOT_SHARED) })))
      .then(onShared);
  return (
    <DivisionSheet
      people={people}
      value={null}
      amount={null}
      modes={['equally', 'shares', 'none']}
      onSave={save}
    >
      <FormGroup>
        <ChoiceRow
          label={t('sharing.paidBy')}
          options={personOptions(people)}
          value={paidBy}
          onChange={setPaidBy}
        />
      </FormGroup>
    </DivisionSheet>
  );
}
