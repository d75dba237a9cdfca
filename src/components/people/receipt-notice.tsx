import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { GROCERIES } from '@/constants/categories';
import { membersOf, personNamed } from '@/domain/people/person';
import type { ReceiptOffer } from '@/domain/people/receipt';
import { useAddExpense } from '@/hooks/ledger/use-ledger';
import { usePayers } from '@/hooks/people/use-sharing';
import { useMoneyIn } from '@/hooks/use-currency';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { PersonSheet } from './person-sheet';

interface Props {
  offer: ReceiptOffer;
  onRecorded(): void;
}

/** Offers the expense of a trip that was made on another phone. */
export function ReceiptNotice({ offer, onRecorded }: Props): ReactElement | null {
  const { id, shop, amount, currency, date, payer, status } = offer;
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoneyIn(currency);
  const people = usePayers();
  const add = useAddExpense();
  if (!people) return null;

  const paidBy = payer && t('sharing.paidByNamed', { name: payer });
  const summary = [shop, money(amount), format.day(date), paidBy].filter(Boolean).join(' · ');
  if (status !== 'new')
    return (
      <Notice tone="secondary" icon="checkmark-done" message={`${summary}\n${t(`receipt.${status}`)}`} />
    );

  const person = personNamed(membersOf(people), payer ?? '');
  const stranger = people.length > 0 && payer && !personNamed(people, payer) ? payer : null;
  const foreign = currency !== format.currency;
  const record = (): void =>
    openSheet(
      <ExpenseSheet
        title={t('receipt.record')}
        draft={{
          amount: foreign ? null : amount,
          date,
          note: [shop, !person && paidBy, foreign && money(amount)].filter(Boolean).join(' · '),
          categoryId: GROCERIES,
          paidBy: person?.id ?? null,
        }}
        save={(expense) => add.attempt({ ...expense, id }).then(onRecorded)}
      />,
    );

  const hints = [stranger && t('receipt.stranger', { name: stranger }), foreign && t('receipt.foreign')];
  return (
    <Notice tone="accentText" icon="receipt" message={[summary, ...hints].filter(Boolean).join('\n')}>
      {stranger && (
        <Button
          variant="secondary"
          label={t('people.add')}
          onPress={() => openSheet(<PersonSheet people={people} name={stranger} />)}
        />
      )}
      <Button variant="secondary" label={t('receipt.record')} onPress={record} />
    </Notice>
  );
}
