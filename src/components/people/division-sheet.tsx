import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { SwitchField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { Caption } from '@/components/ui/text';
import type { Money } from '@/domain/money';
import { type Division, totalWeightOf } from '@/domain/people/division';
import { divisionSchema, SPLIT_MODES, type SplitMode, typedDivisionOf } from '@/domain/people/division-form';
import { leftLately, type Person } from '@/domain/people/person';
import { usualSharingOf } from '@/domain/people/sharing';
import { RuleError } from '@/domain/rule-error';
import { useSetUsualSplit } from '@/hooks/people/use-sharing';
import { useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { DivisionRows } from './division-rows';

export interface DivisionSheetProps {
  title?: string;
  people: readonly Person[];
  value: Division | null;
  /** What is divided, if that is known yet. */
  amount: Money | null;
  modes?: readonly SplitMode[];
  /** Offers a switch that keeps the choice: as the household's usual, or for a bill, which `onSave` does. */
  keeps?: 'usual' | 'bill';
  /** Above the choices. */
  children?: ReactElement;
  onSave(division: Division | null, remembers: boolean): unknown;
}

/** Who a cost is for: equally, by shares or by exact amounts. */
export function DivisionSheet(props: DivisionSheetProps): ReactElement {
  const { title, value, amount, modes = SPLIT_MODES, keeps, children, onSave } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const setUsual = useSetUsualSplit();
  const start = value ?? usualSharingOf(props.people).division ?? { weights: [] };
  const people = props.people.filter(
    (one) =>
      !one.archived ||
      start.weights.some(([id]) => id === one.id) ||
      (keeps === 'bill' && leftLately(one, today)),
  );

  const form = useForm({
    schema: (rules) => divisionSchema(rules, people),
    initial: typedDivisionOf(start, people, amount, format.typedMoney),
    async save({ division, remembers }) {
      if (division?.weights.length === 0) throw new RuleError('sharing.chooseSomeone');
      if (division?.exact && amount && totalWeightOf(division) !== amount) {
        const values = { sum: format.money(totalWeightOf(division)), amount: format.money(amount) };
        throw new RuleError('sharing.wrongSum', { values });
      }
      if (remembers && keeps === 'usual' && division && !division.exact) await setUsual.attempt(division);
      await onSave(division && { ...division, first: value?.first }, remembers);
    },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const canBeUsual = mode === 'equally' || mode === 'shares';

  return (
    <FormSheet title={title ?? t('sharing.whoFor')} form={form}>
      {children}
      <ChoiceChips
        label={t('sharing.split')}
        options={modes.map((each) => ({ value: each, label: t(`sharing.modes.${each}`) }))}
        value={mode}
        onChange={(chosen) => form.set('mode', chosen)}
      />
      {mode === 'none' ? (
        <Caption>{t('sharing.noneHint')}</Caption>
      ) : (
        <DivisionRows form={form} people={people} amount={amount} first={value?.first} />
      )}
      {keeps && (keeps === 'bill' || canBeUsual) && (
        <FormGroup>
          <SwitchField form={form} name="remembers" label={t(`sharing.keep.${keeps}`)} />
        </FormGroup>
      )}
    </FormSheet>
  );
}
