import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormRow } from '@/components/ui/form/form-row';
import { ChoiceRow } from '@/components/ui/form/rows';
import { membersOf } from '@/domain/people/person';
import { takersOf } from '@/domain/people/turns';
import type { TypedChore } from '@/domain/records/chore-fields';
import { usePeople, useSuggestedRota } from '@/hooks/people/use-people';
import type { Form } from '@/hooks/use-form';
import { toggled } from '@/utils/collections';

import { personOptions } from './sharing-words';

/** For a rota of nobody, of one, and of more. */
const MODES = ['anyone', 'one', 'turns'] as const;
type Mode = (typeof MODES)[number];

/** Whose a chore is: anyone's, one person's, or several people's in turn. */
export function RotaFields({ form }: { form: Form<TypedChore> }): ReactElement | null {
  const { t } = useTranslation();
  const members = membersOf(usePeople() ?? []);
  const rota = takersOf(useWatch({ control: form.control, name: 'rota' }), members).map(({ id }) => id);
  const suggested = useSuggestedRota() ?? members.map(({ id }) => id);
  const [chosenMode, setMode] = useState<Mode>();
  if (members.length === 0) return null;

  const mode = chosenMode ?? MODES[rota.length] ?? 'turns';
  const change = (to: Mode, order: string[]): void => {
    setMode(to);
    form.set('rota', order);
  };
  const switchTo = (to: Mode): void => {
    const everybody = [...new Set([...rota, ...suggested])];
    if (to !== mode) change(to, to === 'turns' ? everybody : everybody.slice(0, MODES.indexOf(to)));
  };

  return (
    <FormGroup>
      <ChoiceRow
        label={t('turns.who')}
        options={MODES.map((value) => ({ value, label: t(`turns.modes.${value}`) }))}
        value={mode}
        onChange={switchTo}
      />
      {mode === 'one' && (
        <ChoiceRow
          label={t('turns.belongsTo')}
          options={personOptions(members)}
          value={rota[0] ?? ''}
          onChange={(id) => change(mode, [id])}
        />
      )}
      {mode === 'turns' && (
        <FormRow stacked label={t('turns.order')} hint={t('turns.orderHint')}>
          <ChipRow>
            {members.map(({ id, name }) => (
              <Chip
                key={id}
                label={rota.includes(id) ? `${rota.indexOf(id) + 1}. ${name}` : name}
                selected={rota.includes(id)}
                onPress={() => change(mode, toggled(rota, id))}
              />
            ))}
          </ChipRow>
        </FormRow>
      )}
    </FormGroup>
  );
}
