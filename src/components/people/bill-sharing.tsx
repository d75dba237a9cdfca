import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { membersOf } from '@/domain/people/person';
import { asBillsOwn, type Sharing, sharingToday } from '@/domain/people/sharing';
import type { TypedBill } from '@/hooks/bills/use-bill-form';
import { usePayers } from '@/hooks/people/use-sharing';
import { type Form, useFieldRules } from '@/hooks/use-form';

import { SharingRows } from './sharing-rows';

/** A bill follows the household's usual split until it is given its own. */
export function BillSharing({ form }: { form: Form<TypedBill> }): ReactElement | null {
  const rules = useFieldRules();
  const people = usePayers() ?? [];
  const [paidBy, division, amount] = useWatch({
    control: form.control,
    name: ['paidBy', 'division', 'amount'],
  });
  if (membersOf(people).length === 0) return null;

  const value = sharingToday({ paidBy, division }, people);
  const change = (chosen: Sharing): void => {
    form.set('paidBy', chosen.paidBy);
    if (chosen.division !== value.division) form.set('division', asBillsOwn(chosen).division);
  };
  return (
    <SharingRows
      people={people}
      amount={rules.amount.safeParse(amount).data ?? null}
      value={value}
      onChange={change}
    />
  );
}
