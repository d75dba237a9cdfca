import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/hooks/use-write';

import { Button } from '../button';

/** Deletes the record. It resolves to false if the user was asked and declined. */
export type OnDelete = () => Promise<unknown>;

export function DeleteButton({
  onDelete,
  onDeleted,
}: {
  onDelete: OnDelete;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation();
  const remove = (): void => void onDelete().then((result) => result !== false && onDeleted(), showFailure);
  return <Button variant="danger" icon="trash-outline" label={t('actions.delete')} onPress={remove} />;
}
