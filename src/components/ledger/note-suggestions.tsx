import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { Category } from '@/domain/category';
import type { NoteSuggestion } from '@/domain/ledger/likely-category';
import { shortNote } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';

interface Props {
  suggestions: readonly NoteSuggestion[];
  categories: readonly Category[];
  onPick(suggestion: NoteSuggestion): void;
}

/** Past notes, each with the category that it usually had. */
export function NoteSuggestions({ suggestions, categories, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;

  const labelOf = ({ note, categoryId }: NoteSuggestion): string => {
    const category = categories.find(({ id }) => id === categoryId);
    return category
      ? t('ledger.usually', { note: shortNote(note), category: categoryName(t, category) })
      : shortNote(note);
  };
  return (
    <ChipRow scrolls>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.note}
          icon="time-outline"
          label={labelOf(suggestion)}
          onPress={() => onPick(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
