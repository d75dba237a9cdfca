import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { WornPiece } from '@/domain/wardrobe/piece';
import { useToday } from '@/hooks/use-settings';
import { useAddWear } from '@/hooks/wardrobe/use-wear';
import { openSheet } from '@/store/sheets.store';

import { WearSheet } from './wear-sheet';

interface Props {
  /** Of the piece or the outfit. */
  name: string;
  pieces: readonly WornPiece[];
  /** They are the screen's main action, rather than one row's among many. */
  main?: boolean;
}

/** Today in one tap, and the calendar for other days. */
export function WearButtons({ name, pieces, main }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const wear = useAddWear(name);
  const pieceIds = pieces.map(({ id }) => id);
  const isWorn = pieces.every(({ lastWorn }) => lastWorn === today);
  const named = (label: string): { label: string; spokenLabel?: string } =>
    main ? { label } : { label, spokenLabel: `${label}: ${name}` };
  return (
    <>
      <Button
        {...named(t('wear.days'))}
        grow={main}
        variant={main ? 'secondary' : 'plain'}
        icon={main ? 'calendar-outline' : undefined}
        onPress={() => openSheet(<WearSheet name={name} pieceIds={pieceIds} />)}
      />
      <Button
        {...named(t(isWorn ? 'wear.wornToday' : 'wear.today'))}
        grow={main}
        variant={main && !isWorn ? 'primary' : 'secondary'}
        icon={isWorn ? 'checkmark-circle' : 'checkmark'}
        disabled={isWorn}
        onPress={() => wear.run({ pieceIds, day: today })}
      />
    </>
  );
}
