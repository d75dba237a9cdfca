import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { BillSharing } from '@/components/people/bill-sharing';
import { AmountField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { ChoiceRow } from '@/components/ui/form/rows';
import { type BuiltInCategoryId, OTHER_INCOME, SALARY, UNCATEGORIZED } from '@/constants/categories';
import { BILL_KINDS, type BillWithPast } from '@/domain/bills/bill';
import type { Category } from '@/domain/category';
import { useBillForm } from '@/hooks/bills/use-bill-form';
import { categoryName } from '@/i18n/names';

import { BILL_PICTURES, type ShownKind } from './bill-icon';
import { ScheduleFields } from './schedule-fields';

const USUAL_CATEGORIES: Record<ShownKind, BuiltInCategoryId> = {
  water: 'utilities',
  electricity: 'utilities',
  gas: 'utilities',
  internet: 'utilities',
  rent: 'housing',
  other: UNCATEGORIZED,
  income: SALARY,
};

interface Props {
  saved: BillWithPast | null;
  /** Of expenses and of income. */
  categories: readonly Category[];
}

export function BillForm({ saved, categories }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useBillForm(saved);
  const [income, billKind, name, categoryId] = useWatch({
    control: form.control,
    name: ['income', 'kind', 'name', 'categoryId'],
  });
  const kind = income ? 'income' : billKind;
  // A bill that turned into income would take its past along.
  const kinds: readonly ShownKind[] = saved ? BILL_KINDS : [...BILL_KINDS, 'income'];

  const usualName = (of: ShownKind): string => {
    if (of === 'income') return categoryName(t, { id: SALARY, name: null });
    return of === 'other' ? '' : t(`bills.kinds.${of}`);
  };
  const usualCategory = (of: ShownKind): string =>
    categories.find(({ id }) => id === USUAL_CATEGORIES[of])?.id ??
    (of === 'income' ? OTHER_INCOME : UNCATEGORIZED);

  // A kind brings its name and category along, unless the user has chosen others.
  const chooseKind = (chosen: ShownKind): void => {
    const isIncome = chosen === 'income';
    if (name === '' || name === usualName(kind)) form.set('name', usualName(chosen));
    if (isIncome !== income || categoryId === usualCategory(kind))
      form.set('categoryId', usualCategory(chosen));
    form.set('income', isIncome);
    form.set('kind', isIncome ? 'other' : chosen);
  };

  const title = income
    ? t(saved ? 'bills.income.edit' : 'bills.income.new')
    : t(saved ? 'bills.edit' : 'bills.new');
  return (
    <FormScreen title={title} form={form}>
      <FormGroup>
        {!saved?.income && (
          <ChoiceRow
            label={t('bills.fields.kind')}
            options={kinds.map((value) => ({
              value,
              label: t(`bills.kinds.${value}`),
              picture: BILL_PICTURES[value],
            }))}
            value={kind}
            onChange={chooseKind}
          />
        )}
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={income ? usualName('income') : t('bills.fields.nameExample')}
        />
        <AmountField form={form} name="amount" label={t('bills.fields.amount')} />
        <CategoryField form={form} name="categoryId" scope={income ? 'income' : 'expense'} />
      </FormGroup>
      <ScheduleFields form={form} saved={saved} />
      {!income && <BillSharing form={form} />}
      {!!saved?.waitingCount && (
        <FormGroup>
          <SwitchField
            form={form}
            name="alsoWaiting"
            label={t('bills.fields.alsoWaiting', { count: saved.waitingCount })}
            hint={t('bills.fields.alsoWaitingHint')}
          />
        </FormGroup>
      )}
    </FormScreen>
  );
}
