import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { Caption } from '@/components/ui/text';
import { costPerWear, type WornPiece } from '@/domain/wardrobe/piece';
import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/hooks/use-settings';

import { WearButtons } from './wear-buttons';

/** How often and when a piece was last worn, and what each wear has cost. */
export function WearCard({ piece }: { piece: WornPiece }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const { name, price, wears, lastWorn } = piece;
  const cost = costPerWear(piece);
  const facts = [
    lastWorn === null ? t('wear.never') : t('wear.last', { day: dayName(lastWorn) }),
    price !== null && t('wear.price', { amount: format.money(price) }),
  ];
  return (
    <Card padded>
      <StatColumns
        stats={[
          { label: t('wear.times'), figure: format.number(wears) },
          ...(cost === null ? [] : [{ label: t('wear.cost'), figure: format.money(cost) }]),
        ]}
      />
      <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
      <Inline>
        <WearButtons main name={name} pieces={[piece]} />
      </Inline>
    </Card>
  );
}
