import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import type { Category } from '@/domain/category';
import type { ReadRow } from '@/domain/csv/rows';
import { signedAmountOf } from '@/domain/ledger/expense';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';
import { truncate } from '@/utils/text';

const LONGEST_EXCERPT = 160;

interface Props {
  row: ReadRow;
  category: Pick<Category, 'id' | 'name' | 'icon'> | undefined;
  included: boolean;
  onInclude(included: boolean): void;
}

/** An expense as it will be recorded or, where there is none, the line as the file has it. */
export function PreviewRow({
  row: { line, expense, reason },
  category,
  included,
  onInclude,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!expense) {
    const cells = line.cells.filter(Boolean).join(' · ');
    return <Row title={t('csv.line', { number: line.number })} caption={truncate(cells, LONGEST_EXCERPT)} />;
  }
  const title = expense.note ?? categoryName(t, category);
  return (
    <Row
      title={title}
      caption={[
        format.day(expense.date),
        expense.note && categoryName(t, category),
        expense.refund && t('csv.export.refund'),
      ]}
      figure={format.money(signedAmountOf(expense))}
      figureTone={reason && !included ? 'secondary' : 'text'}
      icon={!reason && <CategoryIcon category={category} />}
      leading={
        reason && (
          <Checkbox label={t('csv.include', { name: title })} checked={included} onChange={onInclude} />
        )
      }
    />
  );
}
