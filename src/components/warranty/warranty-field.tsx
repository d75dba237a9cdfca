import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/ui/form/fields';
import { WARRANTY_YEARS, yearsAfter } from '@/domain/warranty';
import type { TypedItem } from '@/hooks/stock/use-item-form';
import type { Form } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-settings';
import { useLastBoughtOn } from '@/hooks/warranty/use-papers';

/** Its shortcuts count from the purchase date, or else from when the item was last bought, or else from today. */
export function WarrantyField({ form, itemId }: { form: Form<TypedItem>; itemId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const lastBoughtOn = useLastBoughtOn(itemId);
  const start = useWatch({ control: form.control, name: 'purchaseDate' }) ?? lastBoughtOn ?? today;
  return (
    <DayField
      optional
      form={form}
      name="warrantyUntil"
      label={t('warranty.until')}
      shortcuts={WARRANTY_YEARS.map((count) => ({
        label: t('warranty.years', { count }),
        value: yearsAfter(start, count),
      }))}
    />
  );
}
