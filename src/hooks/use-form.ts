import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  useForm as useHookForm,
} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';

import { type FieldRules, fieldRules } from '@/domain/field-rules';
import { RuleError } from '@/domain/rule-error';
import type { DecimalMark } from '@/domain/typed-number';
import { describeError } from '@/i18n/describe-error';
import { memoize } from '@/utils/memoize';

import { useServices } from './use-app';
import { useFormat } from './use-settings';

export interface Form<Typed extends FieldValues> {
  /** For react-hook-form's `useWatch`, `useController` and `useFormState`. */
  control: Control<Typed>;
  /** Checks and saves. On false the errors are showing and the input is as it was. */
  submit(): Promise<boolean>;
  /** Fills a field as if the user had. */
  set<Name extends Path<Typed>>(name: Name, value: PathValue<Typed, Name>): void;
  /** Starts again, from the first values unless others are given. */
  reset(values?: Typed): void;
  focus(name: Path<Typed>): void;
}

interface FormOptions<Typed, Values> {
  /** From what was typed to what is saved. */
  schema(rules: FieldRules): z.ZodType<Values, Typed>;
  initial: NoInfer<Typed>;
  /** A `RuleError` that names a field is shown beside it; any other failure above Save. */
  save(values: NoInfer<Values>): Promise<unknown>;
}

const rulesFor = memoize((decimal: DecimalMark, group: string, decimals: number) =>
  fieldRules({ decimal, group }, decimals, describeError),
);

/** The field rules for the language and currency in use, to read a value while it is typed. */
export function useFieldRules(): FieldRules {
  const { marks, decimals } = useFormat();
  return rulesFor(marks.decimal, marks.group, decimals);
}

export function useForm<Typed extends FieldValues, Values>({
  schema,
  initial,
  save,
}: FormOptions<Typed, Values>): Form<Typed> {
  const { marks, decimals } = useFormat();
  // The rules are built at the first check, so that opening a form does not wait for zod to load.
  const rules = (): FieldRules => rulesFor(marks.decimal, marks.group, decimals);
  const saving = useRef(false);
  const form = useHookForm<Typed, unknown, Values>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver: (...input) => (zodResolver(schema(rules())) as Resolver<Typed, unknown, Values>)(...input),
  });

  const showError = (error: unknown): false => {
    const field = error instanceof RuleError ? (error.details.field as Path<Typed> | undefined) : undefined;
    const shown = field !== undefined && form.getValues(field) !== undefined;
    form.setError(shown ? field : 'root', { message: describeError(error) }, { shouldFocus: true });
    return false;
  };

  const checkAndSave = (): Promise<boolean> =>
    new Promise((resolve, reject) => {
      const onValid = (values: Values): Promise<void> =>
        save(values)
          .then(() => true, showError)
          .then(resolve);
      form
        .handleSubmit(onValid, () => resolve(false))()
        .catch(reject);
    });

  // It stays the same from render to render, and so does the form, so its fields are not drawn again.
  const submit = useLatestCallback(async () => {
    if (saving.current) return false;
    saving.current = true;
    return checkAndSave().finally(() => {
      saving.current = false;
    });
  });

  return {
    control: form.control as unknown as Control<Typed>,
    submit,
    set: (name, value) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid }),
    reset: (values) => form.reset(values, { keepFieldsRef: true }),
    focus: form.setFocus,
  };
}

/** The record's id, or a new one that lasts as long as the form, so saving twice makes one record. */
export function useRecordId(id: string | undefined): string {
  const { newId } = useServices();
  const [fresh] = useState(newId);
  return id ?? fresh;
}
