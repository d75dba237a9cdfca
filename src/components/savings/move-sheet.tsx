import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { Button } from '@/components/ui/button';
import { FigureLine } from '@/components/ui/figure-line';
import { Caption } from '@/components/ui/text';
import { keypadRules } from '@/domain/ledger/keypad';
import { isRewardSpent, type Jar, type Move } from '@/domain/savings/jar';
import { useDeleteMove, useSaveMove } from '@/hooks/savings/use-savings';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { jarName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { RewardExpenseSheet } from './reward-expense-sheet';

export type Direction = 'in' | 'out';

interface Props {
  title: string;
  jar: Jar;
  direction: Direction;
  move?: Move;
}

/** Adds or edits a deposit or a withdrawal. A reward that is spent then offers its expense. */
export function MoveSheet({ title, jar, direction, move }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(move?.id);
  const save = useSaveMove();
  const remove = useDeleteMove();
  const form = useForm({
    schema: (rules) => z.object(keypadRules(rules)),
    initial: {
      amount: format.typedMoney(move ? Math.abs(move.amount) : null),
      date: move?.date ?? today,
      note: move?.note ?? '',
    },
    save: async ({ amount, date, note }) => {
      const saved = { id, jarId: jar.id, amount: direction === 'in' ? amount : -amount, date, note };
      await save.attempt(saved);
      if (!move && isRewardSpent({ ...saved, transferId: null }))
        openSheet(<RewardExpenseSheet move={saved} />);
    },
  });

  return (
    <KeypadSheet title={title} form={form} onDelete={move && (() => remove.attempt(id))}>
      <FigureLine label={jarName(t, jar)} figure={format.money(jar.balance)} />
      {move && isRewardSpent(move) && move.recorded === null && (
        <Button
          variant="secondary"
          icon="receipt-outline"
          label={t('savings.recordExpense')}
          onPress={() => openSheet(<RewardExpenseSheet move={move} />)}
        />
      )}
      {move && move.recorded !== null && <Caption>{t('linked.changesBoth')}</Caption>}
    </KeypadSheet>
  );
}
