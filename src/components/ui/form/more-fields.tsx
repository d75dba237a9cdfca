import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/use-form';

import { Button } from '../button';
import { FormGroup } from './form-group';

interface Props<Typed extends FieldValues> {
  form: Form<Typed>;
  /** The fields inside. An error in one unfolds them. */
  names: (keyof Typed)[];
  /** Starts unfolded, as it should when one of them has a value. */
  open?: boolean;
  children: ReactNode;
}

/** Rare fields, folded under "More". */
export function MoreFields<Typed extends FieldValues>({
  form,
  names,
  open = false,
  children,
}: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const state = useFormState({ control: form.control });
  const [unfolded, setUnfolded] = useState(open);
  if (!unfolded && names.some((name) => name in state.errors)) setUnfolded(true);

  if (unfolded) return <FormGroup>{children}</FormGroup>;
  return (
    <Button variant="plain" icon="chevron-down" label={t('actions.more')} onPress={() => setUnfolded(true)} />
  );
}
