import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/checkbox';
import { FigureLine } from '@/components/ui/figure-line';
import { AmountField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { Row } from '@/components/ui/row';
import type { Money } from '@/domain/money';
import { type Division, sharesOf, totalWeightOf, withOddCent } from '@/domain/people/division';
import { divisionSchema, type TypedDivision } from '@/domain/people/division-form';
import type { Person } from '@/domain/people/person';
import { useTimesShared } from '@/hooks/people/use-sharing';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

interface Props extends Pick<Division, 'first'> {
  form: Form<TypedDivision>;
  people: readonly Person[];
  amount: Money | null;
}

/** A row for each person, with what their share would come to. */
export function DivisionRows({ form, people, amount, first }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rules = useFieldRules();
  const timesBefore = useTimesShared(amount ?? 0) ?? 0;
  const [mode, rows] = useWatch({ control: form.control, name: ['mode', 'rows'] });
  const division = divisionSchema(rules, people).safeParse({ mode, rows, remembers: false }).data?.division;
  const shares =
    amount && division?.weights.length
      ? sharesOf(amount, withOddCent({ ...division, first }, amount, timesBefore))
      : undefined;
  const left = amount && division?.exact ? amount - totalWeightOf(division) : null;

  const rowOf = ({ id, name }: Person, index: number): ReactElement => {
    const share = shares?.has(id) ? format.money(shares.get(id) ?? 0) : undefined;
    if (mode === 'amounts')
      return <AmountField key={id} form={form} name={`rows.${index}.amount`} label={name} />;
    if (mode === 'shares') {
      return (
        <TextField
          key={id}
          form={form}
          name={`rows.${index}.shares`}
          label={name}
          hint={share}
          inputMode="numeric"
          placeholder="0"
        />
      );
    }
    const box = (
      <Checkbox
        label={name}
        checked={!!rows[index]?.included}
        onChange={(included) => form.set(`rows.${index}.included`, included)}
      />
    );
    return <Row key={id} leading={box} title={name} figure={share} />;
  };

  return (
    <>
      <FormGroup>{people.map(rowOf)}</FormGroup>
      {left !== null && (
        <FigureLine
          label={t('sharing.left')}
          figure={format.money(left)}
          tone={left === 0 ? 'positive' : 'warning'}
        />
      )}
    </>
  );
}
