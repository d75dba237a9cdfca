import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton, type OnDelete } from '@/components/ui/form/delete-button';
import { FormError } from '@/components/ui/form/form-error';
import { Sheet, type SheetProps } from '@/components/ui/overlay/sheet';
import type { PictureName } from '@/constants/pictures';
import type { KeypadFields } from '@/domain/ledger/keypad';
import type { Form } from '@/hooks/use-form';
import { useSaveAndClose, useSheet } from '@/hooks/use-sheet';

import { Keypad, type KeypadProps } from './keypad';

interface Props<Typed extends KeypadFields>
  extends
    Pick<SheetProps, 'title' | 'heading' | 'changed' | 'children'>,
    Pick<KeypadProps, 'exchange' | 'chips' | 'suggestions'> {
  form: Form<Typed>;
  /** Stays in view above the keypad. */
  pinned?: ReactNode;
  savePicture?: PictureName;
  onDelete?: OnDelete;
}

/** A form that is mostly an amount. Its children scroll above the note, date, amount and keys. */
export function KeypadSheet<Typed extends KeypadFields>(props: Props<Typed>): ReactElement {
  const { form, exchange, chips, suggestions, pinned, savePicture, changed, onDelete, children, ...sheet } =
    props;
  const { t } = useTranslation();
  const { close } = useSheet();
  const { isDirty } = useFormState({ control: form.control });
  const save = useSaveAndClose(form);

  return (
    <Sheet
      {...sheet}
      changed={changed || isDirty}
      footer={
        <>
          <FormError form={form} />
          {pinned}
          <Keypad
            // react-hook-form cannot tell that a form with more fields still has these three.
            form={form as unknown as Form<KeypadFields>}
            exchange={exchange}
            chips={chips}
            suggestions={suggestions}
            save={{ label: t('actions.save'), picture: savePicture, onPress: save }}
          />
        </>
      }
    >
      {children}
      {onDelete && <DeleteButton onDelete={onDelete} onDeleted={close} />}
    </Sheet>
  );
}
