import { useTranslation } from 'react-i18next';

import { filingOf, type Joining, quantityListed, type Resolved } from '@/domain/shopping/resolved';
import { useCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

/** What there is to say of a line before it is saved: its note, category and shop, and the line that it joins. */
export function useOutcomeWords(joining: Joining): (line: Resolved) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategories('item');
  return (line) => {
    const { categoryId, shop } = filingOf(line);
    const category = categories?.find(({ id }) => id === categoryId);
    const joins =
      line.listed &&
      (joining === 'sum'
        ? t('shopping.makes', { quantity: format.quantity(quantityListed(line, joining), line.unit) })
        : t('stock.onList', { quantity: format.quantity(line.listed.quantity, line.listed.unit) }));
    return [line.note, category && categoryName(t, category), shop && `@${shop}`, joins].flatMap(
      (words) => words || [],
    );
  };
}
