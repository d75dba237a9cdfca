import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/overlay/sheet';
import type { Expense } from '@/domain/ledger/expense';
import { useRefileEntries } from '@/hooks/ledger/use-entry-changes';
import { useOfferAlike } from '@/hooks/payees/use-offer-alike';
import { useCategories } from '@/hooks/use-categories';
import { useSheet } from '@/hooks/use-sheet';
import { showFailure } from '@/hooks/use-write';

import { CategoryGrid } from './category-grid';

interface Props {
  entries: readonly Expense[];
  onRefiled(): void;
}

/** Gives several entries one category, in one tap. */
export function RefileSheet({ entries, onRefiled }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { close } = useSheet();
  const kind = entries.every(({ income }) => income) ? 'income' : 'expense';
  const categories = useCategories(kind);
  const refile = useRefileEntries();
  const offeringAlike = useOfferAlike();
  if (!categories) return null;

  const pick = async (categoryId: string): Promise<void> => {
    const move = () => refile.attempt(entries.map(({ id }) => ({ id, categoryId })));
    const [only, other] = entries;
    await (only && !other ? offeringAlike({ ...only, categoryId }, only.categoryId, move) : move());
    close();
    onRefiled();
  };

  return (
    <Sheet title={t('ledger.selection.changeCategory')}>
      {kind === 'expense' && entries.some(({ income }) => income) && (
        <Notice tone="secondary" icon="information-circle" message={t('ledger.selection.incomeStays')} />
      )}
      <CategoryGrid
        kind={kind}
        categories={categories}
        value={null}
        onChange={(id) => pick(id).catch(showFailure)}
      />
    </Sheet>
  );
}
