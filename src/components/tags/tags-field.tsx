import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FormRow } from '@/components/ui/form/form-row';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { Input } from '@/components/ui/input';
import { tidyTags } from '@/domain/field-rules';
import { useRecentTags } from '@/hooks/use-tags';
import { foldKey, foldSearch } from '@/utils/text';

const MOST_OFFERED = 8;

/** The one tag field. What is being typed is the value's last entry, so Save before Enter keeps it. */
export function TagsField<Typed extends FieldValues>(
  props: Omit<FieldProps<Typed, string[]>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, ...row }, focusTarget] = useField<Typed, string[]>({
    ...props,
    label: t('fields.tags'),
  });
  const [draft, setDraft] = useState('');
  const tags = draft === '' ? value : value.slice(0, -1);
  const taken = tags.map(foldKey);
  const offered = tidyTags(useRecentTags() ?? [])
    .filter(
      (tag) => !taken.includes(foldKey(tag)) && foldSearch(tag).includes(foldSearch(draft).replace(/^#/, '')),
    )
    .slice(0, MOST_OFFERED);

  const change = (kept: string[], typed: string): void => {
    setDraft(typed);
    onChange(typed === '' ? kept : [...kept, typed]);
  };
  const add = (tag: string): void => change(tidyTags([...tags, tag]), '');

  return (
    <FormRow stacked {...row}>
      <ChipRow>
        {tags.map((tag) => (
          <Chip
            selected
            key={tag}
            label={tag}
            icon="close"
            onPress={() =>
              change(
                tags.filter((other) => other !== tag),
                draft,
              )
            }
          />
        ))}
      </ChipRow>
      <Input
        keepsFocus
        ref={focusTarget}
        label={row.label}
        placeholder={t('fields.addTag')}
        autoCapitalize="none"
        value={draft}
        onChangeText={(typed) => change(tags, typed)}
        onSubmitEditing={() => add(draft)}
      />
      <ChipRow scrolls>
        {offered.map((tag) => (
          <Chip key={tag} label={tag} icon="add" selected={false} onPress={() => add(tag)} />
        ))}
      </ChipRow>
    </FormRow>
  );
}
