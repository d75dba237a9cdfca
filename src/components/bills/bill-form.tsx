import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryField } from '@/components/categories/category-field';
import { AmountField, SelectField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { ChoiceRow } from '@/components/ui/form/rows';
import { type BuiltInCategoryId, UNCATEGORIZED } from '@/constants/categories';
import { type Bill, BILL_INTERVALS, BILL_KINDS, type BillKind } from '@/domain/bills/bill';
import type { Category } from '@/domain/category';
import { useSaveBill } from '@/hooks/bills/use-bills';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { dayOfMonth, monthOf } from '@/utils/days';

import { BILL_ICONS } from './bill-icon';
import { FirstMonthRow } from './first-month-row';

const USUAL_CATEGORIES: Record<BillKind, BuiltInCategoryId> = {
  water: 'utilities',
  electricity: 'utilities',
  gas: 'utilities',
  internet: 'utilities',
  rent: 'housing',
  other: UNCATEGORIZED,
};

interface Props {
  title: string;
  saved: Bill | null;
  categories: readonly Category[];
}

export function BillForm({ title, saved, categories }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(saved?.id);
  const save = useSaveBill();
  const form = useForm({
    schema: (rules) =>
      z.object({
        kind: z.enum(BILL_KINDS),
        name: rules.name,
        amount: rules.amount,
        categoryId: z.string(),
        dayOfMonth: rules.wholeNumber(1, 31),
        intervalMonths: z.literal(BILL_INTERVALS),
        firstMonth: z.string(),
      }),
    initial: {
      kind: saved?.kind ?? 'other',
      name: saved?.name ?? '',
      amount: format.typedMoney(saved?.amount ?? null),
      categoryId: saved?.categoryId ?? UNCATEGORIZED,
      dayOfMonth: String(saved?.dayOfMonth ?? dayOfMonth(today)),
      intervalMonths: saved?.intervalMonths ?? 1,
      firstMonth: saved?.firstMonth ?? monthOf(today),
    },
    save: (values) => save.attempt({ ...values, id }),
  });
  const [kind, name, categoryId, intervalMonths, firstMonth] = useWatch({
    control: form.control,
    name: ['kind', 'name', 'categoryId', 'intervalMonths', 'firstMonth'],
  });

  const usualName = (of: BillKind): string => (of === 'other' ? '' : t(`bills.kinds.${of}`));
  const usualCategory = (of: BillKind): string =>
    categories.find((category) => category.id === USUAL_CATEGORIES[of])?.id ?? UNCATEGORIZED;

  // A kind brings its name and category along, unless the user has chosen others.
  const chooseKind = (chosen: BillKind): void => {
    if (name === '' || name === usualName(kind)) form.set('name', usualName(chosen));
    if (categoryId === usualCategory(kind)) form.set('categoryId', usualCategory(chosen));
    form.set('kind', chosen);
  };

  return (
    <FormScreen title={title} form={form}>
      <FormGroup>
        <ChoiceRow
          label={t('bills.fields.kind')}
          options={BILL_KINDS.map((value) => ({
            value,
            label: t(`bills.kinds.${value}`),
            icon: BILL_ICONS[value],
          }))}
          value={kind}
          onChange={chooseKind}
        />
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('bills.fields.nameExample')}
        />
        <AmountField form={form} name="amount" label={t('bills.fields.amount')} />
        <CategoryField form={form} name="categoryId" scope="expense" />
      </FormGroup>
      <FormGroup>
        <TextField
          form={form}
          name="dayOfMonth"
          label={t('bills.fields.day')}
          hint={t('bills.fields.dayHint')}
          inputMode="numeric"
          placeholder={format.number(1)}
        />
        <SelectField
          form={form}
          name="intervalMonths"
          label={t('bills.fields.interval')}
          options={BILL_INTERVALS.map((value) => ({ value, label: t(`bills.intervals.${value}`) }))}
        />
        <FirstMonthRow
          saved={saved}
          edited={{ firstMonth, intervalMonths }}
          onPick={(month) => form.set('firstMonth', month)}
        />
      </FormGroup>
    </FormScreen>
  );
}
