import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryGrid } from '@/components/ledger/category-grid';
import { ChoiceChips } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { scopeOf } from '@/domain/csv/categories';
import type { Decision } from '@/domain/csv/preview';
import { type Treatment, TREATMENTS } from '@/domain/payees/rule';
import { useCategories } from '@/hooks/use-categories';
import { useSheet } from '@/hooks/use-sheet';

interface Props {
  title: string;
  treatment: Treatment;
  categoryId: string | null;
  /** The choice holds for the next file too. */
  remembered: boolean;
  onDecide(decision: Decision): void;
}

/** What a group of rows is to be, and its category. Each tap counts at once. */
export function FilingSheet({ title, categoryId, remembered, onDecide, ...first }: Props): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [treatment, setTreatment] = useState(first.treatment);
  const categories = { expense: useCategories('expense'), income: useCategories('income') };

  const treat = (kind: Treatment): void => {
    setTreatment(kind);
    onDecide(kind === 'skip' ? { included: false } : { included: true, kind });
    if (kind === 'skip') close();
  };

  return (
    <Sheet title={title}>
      <ChoiceChips
        label={t('csv.export.type')}
        options={TREATMENTS.map((value) => ({ value, label: t(`csv.kinds.${value}`) }))}
        value={treatment}
        onChange={treat}
      />
      {treatment !== 'skip' && (
        <CategoryGrid
          kind={scopeOf(treatment)}
          categories={categories[scopeOf(treatment)] ?? []}
          value={categoryId}
          onChange={(id) => {
            onDecide({ categories: { [scopeOf(treatment)]: id } });
            close();
          }}
        />
      )}
      {remembered && <Caption>{t('csv.remembered')}</Caption>}
    </Sheet>
  );
}
