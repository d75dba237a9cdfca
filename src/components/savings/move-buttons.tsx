import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import type { Jar } from '@/domain/savings/jar';
import { openSheet } from '@/store/sheets.store';

import { type Direction, MoveSheet } from './move-sheet';

/** Deposit and Withdraw, which on the reward fund are Add money and Spend. Children are further buttons. */
export function MoveButtons({ jar, children }: { jar: Jar; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const actionFor = (direction: Direction): { label: string; onPress(): void } => {
    const label = t(
      jar.kind === 'reward' ? `savings.rewardActions.${direction}` : `savings.jarActions.${direction}`,
    );
    return { label, onPress: () => openSheet(<MoveSheet title={label} jar={jar} direction={direction} />) };
  };
  return (
    <Inline>
      <Button grow {...actionFor('in')} />
      <Button grow variant="secondary" {...actionFor('out')} />
      {children}
    </Inline>
  );
}
