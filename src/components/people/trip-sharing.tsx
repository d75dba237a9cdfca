import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { membersOf, type Person } from '@/domain/people/person';
import { usualSharingOf } from '@/domain/people/sharing';
import type { TripLine } from '@/domain/shopping/trip';
import { tallyOf, type TypedTrip } from '@/domain/shopping/trip-form';
import { usePayers } from '@/hooks/people/use-sharing';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useSettings } from '@/hooks/use-settings';

import { SharingRows } from './sharing-rows';

interface Props {
  form: Form<TypedTrip>;
  lines: readonly TripLine[];
}

export function TripSharing(props: Props): ReactElement | null {
  const people = usePayers() ?? [];
  return membersOf(people).length > 0 ? <Rows {...props} people={people} /> : null;
}

function Rows({ form, lines, people }: Props & { people: Person[] }): ReactElement {
  const rules = useFieldRules();
  const { lineTotals } = useSettings();
  const [sharing, receipt, edits] = useWatch({
    control: form.control,
    name: ['sharing', 'receipt', 'edits'],
  });
  return (
    <SharingRows
      keeps="usual"
      people={people}
      amount={rules.amount.safeParse(receipt).data ?? tallyOf(lines, edits, { rules, lineTotals }).sum}
      value={sharing ?? usualSharingOf(people)}
      onChange={(chosen) => form.set('sharing', chosen)}
    />
  );
}
