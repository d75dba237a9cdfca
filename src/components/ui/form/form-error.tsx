import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { Form } from '@/hooks/use-form';

import { Notice } from '../notice';

/** Why the last save failed, when no one field is to blame. */
export function FormError<Typed extends FieldValues>({ form }: { form: Form<Typed> }): ReactElement | null {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="negative" message={message} /> : null;
}
