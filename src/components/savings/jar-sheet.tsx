import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField, DayField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { type Jar, uncommittedIn } from '@/domain/savings/jar';
import { useDeleteJar, useSaveJar } from '@/hooks/savings/use-savings';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { DeleteJarSheet } from './delete-jar-sheet';

/** Adds or edits a goal jar. */
export function JarSheet({ jar }: { jar?: Jar }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSegment = useOpenSegment();
  const id = useRecordId(jar?.id);
  const save = useSaveJar();
  const remove = useDeleteJar();
  const form = useForm({
    schema: (rules) =>
      z.object({ name: rules.name, goal: rules.optionalAmount, targetDate: rules.optionalDay }),
    initial: {
      name: jar?.name ?? '',
      goal: format.typedMoney(jar?.goal ?? null),
      targetDate: jar?.targetDate ?? null,
    },
    save: (values) => save.attempt({ id, ...values }),
  });

  const hasAim = useWatch({
    control: form.control,
    compute: ({ goal, targetDate }) => goal !== '' || targetDate !== null,
  });

  const deleteOrAsk = async (saved: Jar): Promise<void> => {
    const deleteFor = (heirId: string | null): Promise<void> =>
      remove.attempt(saved, heirId).then(() => openSegment('savings'));
    if (uncommittedIn(saved) === 0) return deleteFor(null);
    openSheet(<DeleteJarSheet jar={saved} onDelete={deleteFor} />);
  };

  return (
    <FormSheet
      title={t(jar ? 'savings.editJar' : 'savings.newJar')}
      form={form}
      onDelete={jar && (() => deleteOrAsk(jar))}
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
        {hasAim && (
          <DayField
            optional
            form={form}
            name="targetDate"
            label={t('savings.targetDate')}
            shortcuts="ahead"
          />
        )}
      </FormGroup>
    </FormSheet>
  );
}
