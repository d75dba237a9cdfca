import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalProgress } from '@/components/savings/goal-progress';
import { JarSheet } from '@/components/savings/jar-sheet';
import { MoveButtons } from '@/components/savings/move-buttons';
import { MoveRow } from '@/components/savings/move-row';
import { TransferSheet } from '@/components/savings/transfer-sheet';
import { AbsentRecord } from '@/components/ui/absent-record';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeroFigure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useMoves } from '@/hooks/savings/use-savings';
import { useFormat } from '@/hooks/use-settings';
import { signedMoney } from '@/i18n/ledger-text';
import { jarName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

export function JarScreen({ route }: ScreenProps<'Jar'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { summary: jars, ...moves } = useMoves(route.params.id);
  const jar = jars?.find(({ id }) => id === route.params.id);
  if (!jars || !jar) return <AbsentRecord title={t('segments.savings')} record={jars && null} />;

  const edit = (
    <IconButton
      icon="create-outline"
      label={t('actions.edit')}
      onPress={() => openSheet(<JarSheet jar={jar} />)}
    />
  );
  return (
    <Screen title={jarName(t, jar)} actions={jar.kind === 'goal' && edit}>
      <List
        {...moves}
        keyOf={({ id }) => id}
        header={
          <Card padded>
            <HeroFigure label={t('savings.balance')}>{format.money(jar.balance)}</HeroFigure>
            <GoalProgress jar={jar} />
            {jar.planned !== 0 && (
              <FigureLine label={t('savings.notYet')} figure={signedMoney(format, jar.planned)} />
            )}
            <MoveButtons jar={jar}>
              <Button
                grow
                variant="secondary"
                label={t('savings.transfer')}
                onPress={() => openSheet(<TransferSheet from={jar} jars={jars} />)}
              />
            </MoveButtons>
          </Card>
        }
        renderRow={(move) => <MoveRow jar={jar} move={move} />}
        empty={<EmptyState icon="cash-outline" message={t('savings.noMoves')} />}
      />
    </Screen>
  );
}
