import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PictureField } from '@/components/pictures/picture-field';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { FALLBACK_CATEGORIES } from '@/constants/categories';
import type { Category, CategoryScope } from '@/domain/category';
import { useSaveCategory } from '@/hooks/use-categories';
import { useForm, useRecordId } from '@/hooks/use-form';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { FIRST_PICTURE, pictureOf } from './category-icon';
import { kindOf } from './category-options';
import { DeleteCategorySheet } from './delete-category-sheet';

interface Props {
  scope: CategoryScope;
  category?: Category;
  onSaved?: (id: string) => void;
}

export function CategorySheet({ scope, category, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(category?.id);
  const save = useSaveCategory();
  const form = useForm({
    schema: (rules) => z.object({ name: rules.name, icon: z.string() }),
    initial: category
      ? { name: categoryName(t, category), icon: pictureOf(category) }
      : { name: '', icon: FIRST_PICTURE },
    save: (values) => save.attempt({ ...values, id, scope }).then(() => onSaved?.(id)),
  });
  const permanent = id === FALLBACK_CATEGORIES[scope];
  return (
    <FormSheet
      title={t(`categories.${category ? 'edit' : 'new'}.${kindOf(scope)}`)}
      form={form}
      onDelete={
        category && !permanent
          ? async () => openSheet(<DeleteCategorySheet category={category} />)
          : undefined
      }
    >
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          hint={permanent ? t('categories.permanent') : undefined}
          placeholder={t(`categories.examples.${scope}`)}
          autoFocus={!category}
        />
        <PictureField form={form} name="icon" />
      </FormGroup>
    </FormSheet>
  );
}
