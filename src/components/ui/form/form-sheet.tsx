import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/use-form';
import { useSaveAndClose, useSheet } from '@/hooks/use-sheet';

import { Button } from '../button';
import { Inline } from '../layout';
import { DeleteButton, type OnDelete } from './delete-button';
import { FormError } from './form-error';
import { Sheet, type SheetProps } from '../overlay/sheet';

interface Props<Typed extends FieldValues> extends Pick<SheetProps, 'title' | 'heading' | 'children'> {
  form: Form<Typed>;
  /** "Save" unless given. */
  saveLabel?: string;
  /** What follows a save. The sheet closes unless this is given. */
  onSaved?: () => void;
  onDelete?: OnDelete;
}

/** A short form. Save stays in view above the keyboard. */
export function FormSheet<Typed extends FieldValues>({
  form,
  saveLabel,
  onSaved,
  onDelete,
  ...sheet
}: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { isDirty } = useFormState({ control: form.control });
  const saveAndClose = useSaveAndClose(form);
  const save = onSaved ? async () => (await form.submit()) && onSaved() : saveAndClose;

  return (
    <Sheet
      {...sheet}
      changed={isDirty}
      footer={
        <>
          <FormError form={form} />
          <Inline>
            {onDelete && <DeleteButton onDelete={onDelete} onDeleted={close} />}
            <Button grow label={saveLabel ?? t('actions.save')} onPress={save} />
          </Inline>
        </>
      }
    />
  );
}
