import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { pictureOf } from '@/components/categories/category-icon';
import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { SharingChips } from '@/components/people/sharing-chips';
import { PhotosChip } from '@/components/photos/photos-sheet';
import { Chip } from '@/components/ui/chip';
import type { SheetProps } from '@/components/ui/overlay/sheet';
import { exchangeOf, keepingAmount, typedAmountOf } from '@/domain/ledger/exchange';
import type { Expense, ExpenseDraft } from '@/domain/ledger/expense';
import { keypadRules } from '@/domain/ledger/keypad';
import { type CategoryChoice } from '@/domain/ledger/likely-category';
import { membersOf, type Person } from '@/domain/people/person';
import { checkExactAmounts, NOT_SHARED, type Sharing, sharingOfDraft } from '@/domain/people/sharing';
import { useEntryCategory } from '@/hooks/ledger/use-entry-category';
import { useNoteSuggestions } from '@/hooks/ledger/use-ledger';
import { useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { CategoryGrid } from './category-grid';
import { ExchangeChips } from './exchange-chips';
import { NoteSuggestions } from './note-suggestions';
import { TagsChip } from './tags-sheet';

interface Props extends Pick<SheetProps, 'title' | 'heading'> {
  choice: CategoryChoice;
  people: Person[];
  draft: ExpenseDraft;
  refundable: boolean;
  allowsZero?: boolean;
  save(values: Omit<Expense, 'id' | 'source'>): Promise<unknown>;
}

export function ExpenseForm({
  choice,
  people,
  draft,
  refundable,
  allowsZero,
  save,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { kind, categories, usedMore } = choice;
  const income = kind === 'income';
  const [exchange, setExchange] = useState(exchangeOf(draft));
  const [chosenSharing, setSharing] = useState<Sharing | null>(null);
  const sharing = income ? NOT_SHARED : (chosenSharing ?? sharingOfDraft(draft, people));
  const mayShare = !income && (sharing.paidBy ? people : membersOf(people)).length > 0;
  const { category, shownIds, isPicked, pick, follow, suggest } = useEntryCategory(choice, draft.categoryId);

  const form = useForm({
    schema: (rules) =>
      z.object({
        ...keypadRules(rules),
        amount: rules.paid(exchange, allowsZero),
        photos: z.array(z.string()),
        tags: rules.tags,
        refund: z.boolean(),
      }),
    initial: {
      amount: typedAmountOf(draft, format.marks.decimal, format.decimals),
      date: draft.date ?? today,
      note: draft.note ?? '',
      photos: draft.photos ?? [],
      tags: draft.tags ?? [],
      refund: draft.refund ?? false,
    },
    save: async ({ amount, refund, ...values }) => {
      const paid = keepingAmount(amount, draft);
      // A refund, like an entry that is left as it was, keeps the proportions of exact amounts.
      const isRepriced = paid.amount !== draft.amount && !draft.refundOf;
      if (mayShare && (isRepriced || sharing.division !== draft.division))
        checkExactAmounts(sharing, paid.amount);
      return save({
        ...values,
        ...paid,
        ...sharing,
        ...(refund && !income ? { refund, refundOf: draft.refundOf } : { refund: false }),
        income,
        categoryId: category.id,
      });
    },
  });
  const [note, tags, photos, refund] = useWatch({
    control: form.control,
    name: ['note', 'tags', 'photos', 'refund'],
  });
  const [showsMore, setShowsMore] = useState(
    usedMore || exchange !== null || tags.length + photos.length > 0,
  );
  const suggestions = useNoteSuggestions(note === (draft.note ?? '') ? '' : note, kind);
  follow(note, suggestions);

  return (
    <KeypadSheet
      {...sheet}
      form={form}
      exchange={exchange}
      changed={isPicked || chosenSharing !== null || (exchange?.rate ?? null) !== (draft.rate ?? null)}
      // On a small phone the chosen category may be scrolled out of view.
      savePicture={pictureOf(category)}
      pinned={
        mayShare && (
          <SharingChips
            keeps="usual"
            form={form}
            exchange={exchange}
            refund={refund}
            people={people}
            value={sharing}
            onChange={setSharing}
          />
        )
      }
      suggestions={
        <NoteSuggestions
          suggestions={suggestions}
          categories={categories}
          onPick={(suggestion) => {
            form.set('note', suggestion.note);
            suggest(suggestion.categoryId);
          }}
        />
      }
      chips={
        <>
          {refundable && !income && (showsMore || draft.refund) && (
            <Chip label={t('ledger.refund')} selected={refund} onPress={() => form.set('refund', !refund)} />
          )}
          {showsMore ? (
            <>
              <TagsChip tags={tags} onChange={(changed) => form.set('tags', changed)} />
              <PhotosChip names={photos} onChange={(changed) => form.set('photos', changed)} />
              <ExchangeChips value={exchange} onChange={setExchange} />
            </>
          ) : (
            <Chip label={t('actions.more')} onPress={() => setShowsMore(true)} />
          )}
        </>
      }
    >
      <CategoryGrid
        kind={kind}
        categories={categories}
        usedIds={shownIds}
        value={category.id}
        onChange={pick}
      />
    </KeypadSheet>
  );
}
