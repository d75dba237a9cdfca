import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SelectRow } from '@/components/ui/form/rows';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import type { CategoryScope } from '@/domain/category';
import { useSheet } from '@/hooks/use-sheet';
import { openSheet } from '@/store/sheets.store';

import { kindOf, useFilingOptions } from './category-options';
import { CategorySheet } from './category-sheet';

interface Props<Typed extends FieldValues> extends Omit<FieldProps<Typed, unknown>, 'label'> {
  scope: CategoryScope;
  /** What shows while the field is blank, which is until the user chooses. */
  automatic?: string | null;
}

/** Picks a category or a place, or makes one without leaving the form. */
export function CategoryField<Typed extends FieldValues>({
  scope,
  automatic = null,
  ...props
}: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const [field] = useField<Typed, string | null>({ ...props, label: t(`fields.${kindOf(scope)}`) });
  const options = useFilingOptions(scope);
  return (
    <SelectRow
      {...field}
      value={field.value === '' ? automatic : field.value}
      options={options}
      footer={<NewCategoryButton scope={scope} onSaved={field.onChange} />}
    />
  );
}

function NewCategoryButton(props: { scope: CategoryScope; onSaved(id: string): void }): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const add = (): void => {
    close();
    openSheet(<CategorySheet {...props} />);
  };
  return (
    <Button variant="secondary" icon="add" label={t(`categories.new.${kindOf(props.scope)}`)} onPress={add} />
  );
}
