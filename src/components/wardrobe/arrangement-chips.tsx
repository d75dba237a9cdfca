import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import { type Arrangement, PIECE_ORDERS } from '@/domain/wardrobe/piece';
import { openSheet } from '@/store/sheets.store';

export interface ArrangementProps {
  arrangement: Arrangement;
  onArrange(arrangement: Arrangement): void;
}

export function ArrangementChips({
  arrangement: { order, unworn },
  onArrange,
}: ArrangementProps): ReactElement {
  const { t } = useTranslation();
  const chooseOrder = (): void =>
    openSheet(
      <OptionSheet
        title={t('wear.sort')}
        options={PIECE_ORDERS.map((value) => ({ value, label: t(`wear.orders.${value}`) }))}
        value={order}
        onPick={(picked) => onArrange({ order: picked, unworn })}
      />,
    );
  return (
    <ChipRow scrolls>
      <Chip
        icon="swap-vertical"
        label={t(`wear.orders.${order}`)}
        spokenLabel={`${t('wear.sort')}: ${t(`wear.orders.${order}`)}`}
        onPress={chooseOrder}
      />
      <Chip
        label={t('wear.unworn')}
        selected={unworn}
        onPress={() => onArrange({ order, unworn: !unworn })}
      />
    </ChipRow>
  );
}
