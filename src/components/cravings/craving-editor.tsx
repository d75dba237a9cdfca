import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Craving } from '@/domain/savings/craving';
import { useDeleteCraving, useSaveCraving } from '@/hooks/savings/use-cravings';

import { CravingForm } from './craving-form';

/** Adds or edits a craving. */
export function CravingEditor({ craving }: { craving?: Craving }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveCraving();
  const remove = useDeleteCraving();
  return (
    <CravingForm
      title={t(craving ? 'cravings.edit' : 'cravings.new')}
      craving={craving}
      undecided={!craving?.decidedOn}
      save={save.attempt}
      onDelete={craving && (() => remove.attempt(craving))}
    />
  );
}
