import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { SelectField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { keypadRules } from '@/domain/ledger/keypad';
import type { Account, Repayment } from '@/domain/people/balances';
import { useDeleteRepayment, useSaveRepayment } from '@/hooks/people/use-balances';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { personOptions } from './sharing-words';

interface Props {
  accounts: readonly Account[];
  /** With an id, that repayment is edited. */
  draft: Partial<Repayment>;
}

export function RepaymentSheet({ accounts, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(draft.id);
  const save = useSaveRepayment();
  const remove = useDeleteRepayment();
  const byDebt = accounts
    .filter(({ archived, balance }) => !archived || balance !== 0)
    .sort((a, b) => a.balance - b.balance)
    .map((account) => account.id);
  const [fromId, toId] = [draft.fromId ?? byDebt[0] ?? '', draft.toId ?? byDebt.at(-1) ?? ''];
  const options = personOptions(accounts, fromId, toId, ...byDebt);
  const form = useForm({
    schema: (rules) => z.object({ ...keypadRules(rules), fromId: z.string(), toId: z.string() }),
    initial: {
      fromId,
      toId,
      amount: format.typedMoney(draft.amount ?? null),
      date: draft.date ?? today,
      note: draft.note ?? '',
    },
    save: (values) => save.attempt({ ...values, id }),
  });
  return (
    <KeypadSheet
      title={t('balances.repayment')}
      form={form}
      onDelete={draft.id ? () => remove.attempt(id) : undefined}
    >
      <FormGroup>
        <SelectField form={form} name="fromId" label={t('balances.from')} options={options} />
        <SelectField form={form} name="toId" label={t('balances.to')} options={options} />
      </FormGroup>
    </KeypadSheet>
  );
}
