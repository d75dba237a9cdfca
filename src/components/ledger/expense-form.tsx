import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { iconOf } from '@/components/categories/category-icon';
import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { Chip } from '@/components/ui/chip';
import type { SheetProps } from '@/components/ui/overlay/sheet';
import type { Category } from '@/domain/category';
import type { Expense } from '@/domain/ledger/expense';
import { type KeypadFields, keypadRules } from '@/domain/ledger/keypad';
import { type NoteSuggestion, typedInFull } from '@/domain/ledger/likely-category';
import { useNoteSuggestions } from '@/hooks/ledger/use-ledger';
import { useForm } from '@/hooks/use-form';

import { CategoryGrid } from './category-grid';
import { NoteSuggestions } from './note-suggestions';

interface Props extends Pick<SheetProps, 'title' | 'heading'> {
  categories: readonly Category[];
  initial: KeypadFields & Pick<Expense, 'categoryId' | 'refund'>;
  /** Lets a familiar note pick the category, until the user picks one. */
  guessesCategory: boolean;
  refundable: boolean;
  allowsZero?: boolean;
  save(values: Omit<Expense, 'id' | 'source'>): Promise<unknown>;
}

export function ExpenseForm({
  categories,
  initial,
  guessesCategory,
  refundable,
  allowsZero,
  save,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: (rules) => z.object({ ...keypadRules(rules), amount: allowsZero ? rules.amountOrZero : rules.amount, categoryId: z.string(), refund: z.boolean() }),
    initial,
    save,
  });
  const [note, categoryId, refund] = useWatch({
    control: form.control,
    name: ['note', 'categoryId', 'refund'],
  });
  const suggestions = useNoteSuggestions(note === initial.note ? '' : note) ?? [];
  const [guessing, setGuessing] = useState(guessesCategory);

  const likely = typedInFull(suggestions, note)?.categoryId ?? initial.categoryId;
  const guess = useEffectEvent((id: string) => {
    if (guessing && id !== categoryId) form.set('categoryId', id);
  });
  useEffect(() => guess(likely), [likely]);

  const choose = (id: string): void => {
    setGuessing(false);
    form.set('categoryId', id);
  };
  const accept = (suggestion: NoteSuggestion): void => {
    form.set('note', suggestion.note);
    if (suggestion.categoryId) choose(suggestion.categoryId);
  };

  return (
    <KeypadSheet
      {...sheet}
      form={form}
      // On a small phone the chosen category may be scrolled out of view.
      saveIcon={iconOf(categories.find(({ id }) => id === categoryId))}
      suggestions={<NoteSuggestions suggestions={suggestions} categories={categories} onPick={accept} />}
      chips={
        refundable && (
          <Chip label={t('ledger.refund')} selected={refund} onPress={() => form.set('refund', !refund)} />
        )
      }
    >
      <CategoryGrid categories={categories} value={categoryId} onChange={choose} />
    </KeypadSheet>
  );
}
