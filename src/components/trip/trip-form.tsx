import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form/form-screen';
import { List } from '@/components/ui/list';
import type { Category } from '@/domain/category';
import type { TripLine } from '@/domain/shopping/trip';
import type { Doubt } from '@/domain/stock/check';
import { useTripForm } from '@/hooks/shopping/use-trip-form';

import { EarlierStockCard } from './earlier-stock-card';
import { TripDetails } from './trip-details';
import { type PriceFields, TripRow } from './trip-row';

interface Props {
  lines: TripLine[];
  /** Stock that this trip does not replace, and that is past its estimated date. */
  overdue: Doubt[];
  shops: string[];
  expenseCategories: Category[];
}

export function TripForm({ lines, overdue, shops, expenseCategories }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useTripForm(lines, overdue, expenseCategories);
  const [priceFields] = useState<PriceFields>(() => new Map());

  const focusAfter = ({ id }: TripLine): void => {
    const following = lines.slice(lines.findIndex((line) => line.id === id) + 1);
    following.flatMap((line) => priceFields.get(line.id) ?? [])[0]?.focus();
  };

  return (
    <FormScreen list title={t('trip.title')} form={form}>
      <List
        hasFields
        rows={lines}
        keyOf={({ id }) => id}
        inset="control"
        header={
          <>
            <TripDetails form={form} lines={lines} shops={shops} />
            <EarlierStockCard form={form} lines={lines} overdue={overdue} />
          </>
        }
        renderRow={(line) => (
          // A field that is reused for another line would keep the focus.
          <TripRow
            key={line.id}
            form={form}
            line={line}
            priceFields={priceFields}
            onNext={line.id === lines.at(-1)?.id ? undefined : focusAfter}
          />
        )}
      />
    </FormScreen>
  );
}
