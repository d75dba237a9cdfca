import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrashRow } from '@/components/ledger/trash-row';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import type { Entry } from '@/domain/ledger/expense';
import { daysLeftInTrash, TRASH_DAYS } from '@/domain/ledger/trash';
import { useEmptyTrash, usePurgeExpense, useRestoreExpense, useTrash } from '@/hooks/ledger/use-ledger';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat, useToday } from '@/hooks/use-settings';
import { ask } from '@/store/dialog.store';
import type { Day } from '@/utils/days';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const trash = useTrash();
  const restore = useOneTap(useRestoreExpense().run);
  const purge = usePurgeExpense();
  const emptyTrash = useEmptyTrash();

  const agreesTo = (title: string, confirmLabel: string): Promise<boolean> =>
    ask({ title, confirmLabel, message: t('ledger.trash.forGood'), destructive: true });

  const purgeOne = async ({ id, amount }: Entry): Promise<void> => {
    const question = t('ledger.trash.purgeQuestion', { amount: format.money(amount) });
    if (await agreesTo(question, t('ledger.trash.purgeConfirm'))) purge.run(id);
  };
  const purgeAll = async (): Promise<void> => {
    if (await agreesTo(t('ledger.trash.emptyQuestion'), t('ledger.trash.emptyAll'))) emptyTrash.run();
  };

  return (
    <Screen
      title={t('ledger.trash.title')}
      actions={
        !!trash.rows?.length && (
          <Button variant="plain" label={t('ledger.trash.emptyAll')} onPress={purgeAll} />
        )
      }
    >
      <List
        {...trash}
        keyOf={(entry) => entry.id}
        groupOf={(entry) => entry.deletedOn}
        renderBand={(entry) => <DaysLeftBand deletedOn={entry.deletedOn} />}
        renderRow={(entry) => <TrashRow entry={entry} onRestore={restore} onPurge={purgeOne} />}
        empty={<EmptyState icon="trash-outline" message={t('ledger.trash.empty', { days: TRASH_DAYS })} />}
      />
    </Screen>
  );
}

function DaysLeftBand({ deletedOn }: { deletedOn: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = daysLeftInTrash(deletedOn, useToday());
  return (
    <Band
      title={count > 0 ? t('ledger.trash.daysLeft', { count }) : t('ledger.trash.lastDay')}
      note={t('ledger.trash.deletedOn', { date: format.day(deletedOn) })}
    />
  );
}
