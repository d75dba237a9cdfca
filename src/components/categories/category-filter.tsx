import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import type { CategoryScope } from '@/domain/category';
import { openSheet } from '@/store/sheets.store';

import { kindOf, useFilingOptions } from './category-options';

/** Undefined is any category, and null is none. */
type Choice = string | null | undefined;

interface Props {
  scope: CategoryScope;
  value: Choice;
  onChange(value: Choice): void;
}

/** A chip that narrows a list to one category or place. */
export function CategoryFilter({ scope, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const kind = kindOf(scope);
  const title = t(`fields.${kind}`);
  const filings = useFilingOptions(scope);
  const chosen = filings.find((option) => option.value === value);
  const options: Option<Choice>[] = [
    { value: undefined, label: t(`categories.all.${kind}`), icon: 'apps' },
    ...filings,
  ];
  return (
    <Chip
      icon="chevron-down"
      label={chosen?.label ?? title}
      selected={value === undefined ? undefined : true}
      onPress={() =>
        openSheet(<OptionSheet title={title} options={options} value={value} onPick={onChange} />)
      }
    />
  );
}
