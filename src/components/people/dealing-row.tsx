import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { ExpenseDetailSheet } from '@/components/ledger/expense-detail-sheet';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { signedAmountOf } from '@/domain/ledger/expense';
import { type Account, type Dealing, effectOf, isRepayment } from '@/domain/people/balances';
import { nameOf } from '@/domain/people/person';
import { useFormat } from '@/hooks/use-settings';
import { entryTitle, shortNote, signedMoney } from '@/i18n/ledger-text';
import { partiesOf, payerText } from '@/i18n/people-text';
import { openSheet } from '@/store/sheets.store';

import { RepaymentSheet } from './repayment-sheet';

interface Props {
  dealing: Dealing;
  personId: string;
  accounts: readonly Account[];
}

/** An entry or a repayment, with what it did to one person's balance. */
export function DealingRow({ dealing, personId, accounts }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const effect = effectOf(dealing).get(personId) ?? 0;
  const figure = {
    figure: signedMoney(format, effect),
    figureTone: effect > 0 ? 'positive' : 'text',
  } as const;
  const day = format.day(dealing.date);

  if (isRepayment(dealing)) {
    return (
      <Row
        {...figure}
        icon={<IconDisc name="arrow-forward" />}
        title={t('balances.paid', partiesOf(accounts, dealing))}
        caption={[day, shortNote(dealing.note ?? t('balances.repayment'))]}
        onPress={() => openSheet(<RepaymentSheet accounts={accounts} draft={dealing} />)}
      />
    );
  }
  const name = nameOf(accounts, dealing.paidBy ?? '');
  return (
    <Row
      {...figure}
      icon={<CategoryIcon category={dealing.category} />}
      title={entryTitle(t, dealing)}
      caption={[day, format.money(signedAmountOf(dealing)), payerText(t, name, dealing.refund)]}
      onPress={() => openSheet(<ExpenseDetailSheet entry={dealing} />)}
    />
  );
}
