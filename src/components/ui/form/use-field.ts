import {
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import type { Form } from '@/hooks/use-form';

import type { FormRowProps } from './form-row';

export interface FieldProps<Typed extends FieldValues, Value> extends Omit<FormRowProps, 'error'> {
  form: Form<Typed>;
  name: FieldPathByValue<Typed, Value>;
}

interface BoundRow<Value> extends FormRowProps {
  value: Value;
  onChange(value: Value): void;
}

/** Binds a row to a form's field. The second result is the ref of what to focus on an error. */
export function useField<Typed extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
}: Omit<FieldProps<Typed, Value>, 'name'> & { name: Path<Typed> }): [BoundRow<Value>, RefCallBack] {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  return [{ label, hint, error: fieldState.error?.message, value, onChange }, ref];
}
