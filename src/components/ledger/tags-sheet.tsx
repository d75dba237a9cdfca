import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TagsField } from '@/components/tags/tags-field';
import { Chip } from '@/components/ui/chip';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useForm } from '@/hooks/use-form';
import { openSheet } from '@/store/sheets.store';

interface Props {
  tags: string[];
  onChange(tags: string[]): unknown;
}

export function TagsSheet({ tags, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: (rules) => z.object({ tags: rules.tags }),
    initial: { tags },
    save: async (values) => onChange(values.tags),
  });
  return (
    <FormSheet title={t('fields.tags')} form={form}>
      <FormGroup>
        <TagsField form={form} name="tags" hint={t('ledger.tagsHint')} />
      </FormGroup>
    </FormSheet>
  );
}

/** An entry's first tag, and how many more it has. */
export function TagsChip({ tags, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [first, ...more] = tags;
  const shown = more.length > 0 ? `${first} +${more.length}` : first;
  return (
    <Chip
      icon={shown ? 'pricetag' : 'pricetag-outline'}
      label={shown ?? t('fields.tags')}
      spokenLabel={shown && `${t('fields.tags')}: ${shown}`}
      onPress={() => openSheet(<TagsSheet tags={tags} onChange={onChange} />)}
    />
  );
}
