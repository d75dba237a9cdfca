import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeader } from '@/components/ui/card';
import { FormGroup } from '@/components/ui/form/form-group';
import { Row } from '@/components/ui/row';
import type { Expense } from '@/domain/ledger/expense';
import { sharesOf } from '@/domain/people/division';
import { nameOf } from '@/domain/people/person';
import { usePayers } from '@/hooks/people/use-sharing';
import { useFormat } from '@/hooks/use-settings';
import { payerText } from '@/i18n/people-text';

import { Avatar } from './avatar';

/** For an entry's detail: who paid, and each person's share. */
export function EntryShares({
  entry: { amount, refund, paidBy, division },
}: {
  entry: Expense;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePayers();
  if (!people?.length || !paidBy || !division) return null;

  const shares = sharesOf(amount, division);
  return (
    <FormGroup>
      <CardHeader title={payerText(t, nameOf(people, paidBy), refund)} />
      {people
        .filter(({ id }) => shares.has(id))
        .map((person) => (
          <Row
            key={person.id}
            icon={<Avatar person={person} size={30} />}
            title={person.name}
            figure={format.money((shares.get(person.id) ?? 0) * (refund ? -1 : 1))}
          />
        ))}
    </FormGroup>
  );
}
