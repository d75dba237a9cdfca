import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { FigureLine } from '@/components/ui/figure-line';
import { SelectField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { keypadRules } from '@/domain/ledger/keypad';
import { type Jar, lackOf, NEST_EGG_ID } from '@/domain/savings/jar';
import { useSaveMove } from '@/hooks/savings/use-savings';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { jarName } from '@/i18n/names';

import { jarOptions } from './jar-icon';

/** Moves money from one jar to another, at first to a goal that still lacks some. */
export function TransferSheet({ from, jars }: { from: Jar; jars: Jar[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(undefined);
  const save = useSaveMove();
  const targets = jars.filter((jar) => jar.id !== from.id);
  const likely = targets.find((jar) => lackOf(jar) > 0) ?? targets[0];
  const form = useForm({
    schema: (rules) => z.object({ ...keypadRules(rules), to: z.string() }),
    initial: { amount: '', date: today, note: '', to: likely?.id ?? NEST_EGG_ID },
    save: ({ amount, date, note, to }) =>
      save.attempt({ id, jarId: from.id, amount: -amount, date, note }, to),
  });
  return (
    <KeypadSheet title={t('savings.transferTitle')} form={form}>
      <FigureLine label={jarName(t, from)} figure={format.money(from.balance)} />
      <FormGroup>
        <SelectField form={form} name="to" label={t('savings.to')} options={jarOptions(t, targets)} />
      </FormGroup>
    </KeypadSheet>
  );
}
