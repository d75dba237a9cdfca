import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from '@/components/ledger/expense-row';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Figure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { FormGroup } from '@/components/ui/form/form-group';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import type { Craving } from '@/domain/savings/craving';
import { useAddThoughts, useCraving, useOwnedAlike } from '@/hooks/savings/use-cravings';
import { useJars } from '@/hooks/savings/use-savings';
import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { openSheet } from '@/store/sheets.store';

import { GoalHint, OwnedHint } from './craving-context';
import { CravingEditor } from './craving-editor';
import { CravingExpenseSheet } from './craving-expense-sheet';
import { DecisionButtons } from './decision-buttons';
import { ThoughtCounter } from './thought-counter';
import { useDecide } from './use-decide';

/** One craving in its context, with everything that can be done to it. */
export function CravingSheet({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const { close } = useSheet();
  const craving = useCraving(id);
  const owned = useOwnedAlike(craving?.name ?? '') ?? [];
  const jars = useJars();
  const addThoughts = useAddThoughts();
  if (craving === undefined || !jars) return null;
  if (craving === null) return <Sheet title={t('errors.gone')} />;

  const { name, price, tags, status, decidedOn, thoughtCount, entries } = craving;
  const edit = (): void => {
    close();
    openSheet(<CravingEditor craving={craving} />);
  };

  return (
    <Sheet title={name} footer={<Answers craving={craving} recorded={entries.length > 0} />}>
      <Inline nowrap>
        <Stack fill>
          {price === null ? (
            <Caption>{t('cravings.noPrice')}</Caption>
          ) : (
            <Figure variant="pageTitle">{format.money(price)}</Figure>
          )}
        </Stack>
        <Button variant="plain" icon="create-outline" label={t('actions.edit')} onPress={edit} />
      </Inline>
      {tags.length > 0 && (
        <Inline gap="xs">
          {tags.map((tag) => (
            <Badge key={tag} label={t(`cravings.tags.${tag}`)} />
          ))}
        </Inline>
      )}
      {status === 'active' ? (
        <>
          <OwnedHint owned={owned} />
          <GoalHint price={price} jars={jars} />
          <ThoughtCounter correctable craving={craving} onAdd={addThoughts.run} />
        </>
      ) : (
        <>
          <FigureLine label={t(`cravings.statuses.${status}`)} figure={decidedOn ? dayName(decidedOn) : ''} />
          <FigureLine label={t('cravings.timesThought')} figure={format.number(thoughtCount)} />
        </>
      )}
      {entries.length > 0 && (
        <FormGroup>
          {entries.map((entry) => (
            <ExpenseRow key={entry.id} dated entry={entry} />
          ))}
        </FormGroup>
      )}
    </Sheet>
  );
}

function Answers({ craving, recorded }: { craving: Craving; recorded: boolean }): ReactElement {
  const { t } = useTranslation();
  const decide = useDecide(useSheet().close);
  const { status, decidedOn } = craving;
  if (status === 'active') return <DecisionButtons craving={craving} onDecide={decide} />;
  return (
    <Inline>
      <Button
        grow
        variant="secondary"
        label={t('cravings.reopen')}
        onPress={() => decide(craving, 'active')}
      />
      {status === 'resisted' && (
        <Button
          grow
          variant="secondary"
          label={t('cravings.boughtAfterAll')}
          onPress={() => decide(craving, 'bought')}
        />
      )}
      {status === 'bought' && !recorded && (
        <Button
          grow
          label={t('savings.recordExpense')}
          onPress={() => openSheet(<CravingExpenseSheet craving={craving} date={decidedOn ?? undefined} />)}
        />
      )}
    </Inline>
  );
}
