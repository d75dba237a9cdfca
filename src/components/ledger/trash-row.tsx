import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowActions } from '@/components/ui/row-actions';
import type { Entry } from '@/domain/ledger/expense';
import { entryTitle } from '@/i18n/ledger-text';

import { EntryRow } from './entry-row';

interface Props {
  entry: Entry;
  onRestore(id: string): void;
  onPurge(entry: Entry): void;
}

export function TrashRow({ entry, onRestore, onPurge }: Props): ReactElement {
  const { t } = useTranslation();
  const name = entryTitle(t, entry);
  return (
    <>
      <EntryRow dated entry={entry} />
      <RowActions>
        <Button
          variant="danger"
          label={t('ledger.trash.purge')}
          spokenLabel={t('ledger.trash.purgeNamed', { name })}
          onPress={() => onPurge(entry)}
        />
        <Button
          variant="secondary"
          label={t('ledger.trash.restore')}
          spokenLabel={t('ledger.trash.restoreNamed', { name })}
          onPress={() => onRestore(entry.id)}
        />
      </RowActions>
    </>
  );
}
