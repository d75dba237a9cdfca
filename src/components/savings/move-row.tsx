import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CravingSheet } from '@/components/cravings/craving-sheet';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { isRewardSpent, type Jar, type Move } from '@/domain/savings/jar';
import { useDayName } from '@/hooks/use-day-name';
import { useFormat, useToday } from '@/hooks/use-settings';
import { signedMoney } from '@/i18n/ledger-text';
import { jarName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { type Direction, MoveSheet } from './move-sheet';

function kindOf(t: TFunction, move: Move, direction: Direction): [words: string, icon: IconName] {
  if (move.craving) return [t('cravings.statuses.resisted'), 'shield-checkmark'];
  if (move.correction) return [t('savings.moves.correction'), 'calculator'];
  if (move.otherJar)
    return [t(`savings.transfers.${direction}`, { name: jarName(t, move.otherJar) }), 'swap-horizontal'];
  if (move.transferId) return [t(`savings.lostTransfers.${direction}`), 'swap-horizontal'];
  if (isRewardSpent(move)) return [t('savings.moves.treat'), 'gift'];
  return [t(`savings.moves.${direction}`), direction === 'in' ? 'add' : 'remove'];
}

/** A tap edits the move, or opens the craving that it came from. */
export function MoveRow({ jar, move }: { jar: Jar; move: Move }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const today = useToday();
  const { amount, craving, recorded } = move;
  const direction = amount < 0 ? 'out' : 'in';
  const [kind, icon] = kindOf(t, move, direction);
  const name = craving?.name ?? move.note;
  return (
    <Row
      title={name ?? kind}
      caption={[
        dayName(move.date),
        name && kind,
        move.date > today && t('savings.notYet'),
        recorded !== null && t('savings.inLedger'),
        recorded !== null && recorded !== -amount && format.money(recorded),
      ]}
      icon={<IconDisc name={icon} tone={direction === 'in' ? 'positive' : 'secondary'} />}
      figure={signedMoney(format, amount)}
      figureTone={amount > 0 ? 'positive' : 'text'}
      onPress={() =>
        openSheet(
          craving ? (
            <CravingSheet id={craving.id} />
          ) : (
            <MoveSheet title={kind} jar={jar} direction={direction} move={move} />
          ),
        )
      }
    />
  );
}
