import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JarRow } from '@/components/savings/jar-row';
import { JarSheet } from '@/components/savings/jar-sheet';
import { MoveButtons } from '@/components/savings/move-buttons';
import { NestEggCard } from '@/components/savings/nest-egg-card';
import { Card, Divided, Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useJars } from '@/hooks/savings/use-savings';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { sumOf } from '@/utils/collections';

import type { Segment } from '../segment';

const add = (): void => openSheet(<JarSheet />);

function Body(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const jars = useJars();
  const goals = jars?.filter(({ kind }) => kind === 'goal') ?? [];
  const rewardFund = jars?.find(({ kind }) => kind === 'reward');
  return (
    <ScrollBody>
      {jars && (
        <Card>
          <Stack padded>
            <HeroFigure label={t('savings.total')}>
              {format.money(sumOf(jars, ({ balance }) => balance))}
            </HeroFigure>
          </Stack>
          <Divider />
          <Divided>
            {goals.map((jar) => (
              <JarRow key={jar.id} jar={jar} />
            ))}
          </Divided>
          {goals.length === 0 && (
            <EmptyState
              icon="flag-outline"
              message={t('savings.empty')}
              action={{ label: t('savings.addFirst'), onPress: add }}
            />
          )}
        </Card>
      )}
      <NestEggCard />
      {rewardFund && (
        <Card>
          <JarRow jar={rewardFund} />
          <Divider />
          <Stack padded>
            <MoveButtons jar={rewardFund} />
          </Stack>
        </Card>
      )}
    </ScrollBody>
  );
}

export const savingsSegment: Segment = { Body, add };
