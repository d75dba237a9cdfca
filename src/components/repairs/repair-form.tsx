import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PhotosField } from '@/components/photos/photos-field';
import { AmountField, ChoiceField, DayField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { MoreFields } from '@/components/ui/form/more-fields';
import { type ShownRepair, REPAIR_STATUSES } from '@/domain/records/repair';
import { useDeleteRepair, useSaveRepair } from '@/hooks/records/use-repairs';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { RepairExpense } from './repair-expense';
import { offerExpenseAfter } from './repair-expense-sheet';
import { RepairItem } from './repair-item';

interface Props {
  repair?: ShownRepair;
  /** What a new one is about. */
  itemId?: string;
}

export function RepairForm({ repair, itemId: firstItemId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(repair?.id);
  const save = useSaveRepair();
  const remove = useDeleteRepair();
  const initial = {
    title: repair?.title ?? '',
    location: repair?.location ?? '',
    vendor: repair?.vendor ?? '',
    cost: format.typedMoney(repair?.cost ?? null),
    status: repair?.status ?? 'open',
    openedOn: repair?.openedOn ?? today,
    closedOn: repair?.closedOn ?? today,
    itemId: repair ? (repair.itemId ?? null) : (firstItemId ?? null),
    photos: repair?.photos ?? [],
  };
  const form = useForm({
    schema: (rules) =>
      z.object({
        title: rules.name,
        location: rules.optionalName,
        vendor: rules.optionalName,
        cost: rules.optionalAmountOrZero,
        status: z.enum(REPAIR_STATUSES),
        openedOn: rules.day,
        closedOn: rules.day,
        itemId: z.string().nullable(),
        photos: z.array(z.string()),
      }),
    initial,
    save: (values) => save.attempt({ ...values, id }).then(offerExpenseAfter),
  });
  const [status, itemId, openedOn] = useWatch({
    control: form.control,
    name: ['status', 'itemId', 'openedOn'],
  });
  const { isDirty } = useFormState({ control: form.control });

  // Recording or restoring its expense from here changes the cost, and Save must not put the old one back.
  const showSaved = useEffectEvent(() => repair && form.reset(initial));
  useEffect(() => showSaved(), [repair?.cost]);

  return (
    <FormScreen
      title={repair ? t('repairs.edit') : t('repairs.new')}
      form={form}
      onDelete={repair && (() => remove.attempt(repair))}
    >
      <FormGroup>
        <TextField
          form={form}
          name="title"
          label={t('fields.title')}
          placeholder={t('repairs.examples.title')}
          autoFocus={!repair}
        />
        {(['location', 'vendor'] as const).map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`repairs.${name}`)}
            placeholder={t(`repairs.examples.${name}`)}
          />
        ))}
        <AmountField optional form={form} name="cost" label={t('repairs.cost')} />
      </FormGroup>
      <FormGroup>
        <ChoiceField
          form={form}
          name="status"
          label={t('repairs.status')}
          options={REPAIR_STATUSES.map((value) => ({ value, label: t(`repairs.statuses.${value}`) }))}
        />
        <DayField form={form} name="openedOn" label={t('repairs.openedOn')} />
        {status === 'done' && <DayField form={form} name="closedOn" label={t('repairs.closedOn')} />}
      </FormGroup>
      <MoreFields form={form} names={['photos']} open={initial.itemId !== null || initial.photos.length > 0}>
        <RepairItem
          itemId={itemId}
          openedOn={openedOn ?? today}
          onChange={(picked) => form.set('itemId', picked)}
        />
        <PhotosField form={form} name="photos" label={t('photos.label')} />
      </MoreFields>
      {repair && <RepairExpense repair={repair} edited={isDirty} />}
    </FormScreen>
  );
}
