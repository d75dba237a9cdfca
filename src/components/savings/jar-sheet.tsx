import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { Jar } from '@/domain/savings/jar';
import { useDeleteJar, useSaveJar } from '@/hooks/savings/use-savings';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** Adds or edits a goal jar. */
export function JarSheet({ jar }: { jar?: Jar }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSegment = useOpenSegment();
  const id = useRecordId(jar?.id);
  const save = useSaveJar();
  const remove = useDeleteJar();
  const form = useForm({
    schema: (rules) => z.object({ name: rules.name, goal: rules.optionalAmount }),
    initial: { name: jar?.name ?? '', goal: format.typedMoney(jar?.goal ?? null) },
    save: (values) => save.attempt({ id, ...values }),
  });
  return (
    <FormSheet
      title={t(jar ? 'savings.editJar' : 'savings.newJar')}
      form={form}
      onDelete={jar && (() => remove.attempt(jar).then(() => openSegment('savings')))}
    >
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('savings.jarExample')}
          autoFocus={!jar}
        />
        <AmountField optional form={form} name="goal" label={t('savings.goal')} />
      </FormGroup>
    </FormSheet>
  );
}
