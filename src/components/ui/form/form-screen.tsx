import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/use-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { Button } from '../button';
import { Screen, Toolbar } from '../screen';
import { ScrollBody } from '../scroll-body';
import { DeleteButton, type OnDelete } from './delete-button';
import { FormError } from './form-error';

interface Props<Typed extends FieldValues> {
  title: string;
  form: Form<Typed>;
  /** "Save" unless given. */
  saveLabel?: string;
  /** Runs after a save, once the screen has been left. */
  onSaved?: () => void;
  onDelete?: OnDelete;
  /** Takes back what the form has stored unasked. While it is given, leaving always asks. */
  onDiscard?: () => void;
  /** The child is a `List`, which scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

/** A long form, with Save in the header. Saving or deleting goes back. */
export function FormScreen<Typed extends FieldValues>({
  title,
  form,
  saveLabel,
  onSaved,
  onDelete,
  onDiscard,
  list,
  children,
}: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const finish = useLeaveGuard(isDirty || !!onDiscard, onDiscard);

  const save = async (): Promise<void> => {
    if (!(await form.submit())) return;
    finish();
    onSaved?.();
  };

  return (
    <Screen title={title} actions={<Button label={saveLabel ?? t('actions.save')} onPress={save} />}>
      <Toolbar>
        <FormError form={form} />
      </Toolbar>
      {list ? (
        children
      ) : (
        <ScrollBody hasFields>
          {children}
          {onDelete && <DeleteButton onDelete={onDelete} onDeleted={finish} />}
        </ScrollBody>
      )}
    </Screen>
  );
}
