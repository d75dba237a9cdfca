import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCategoryOptions } from '@/components/categories/category-options';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import type { Portion } from '@/domain/stock/holding';
import { placeOf, type StockItem } from '@/domain/stock/item';
import { daysFrozen, daysThawed } from '@/domain/stock/keeping';
import { useGoods } from '@/hooks/stock/use-goods';
import { useExpiryState } from '@/hooks/stock/use-stock';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { MoveSheet } from './move-sheet';
import { OpenedSheet } from './opened-sheet';
import { PackSheet } from './pack-sheet';
import { ExpiryBadge } from './stock-badges';

/** A pack or the undated rest: its date and place, and what can be done with it. */
export function PortionRow(props: { item: StockItem; portion: Portion }): ReactElement {
  const { item, portion } = props;
  const { expiryDate, openedOn, estimated } = portion;
  const { t } = useTranslation();
  const format = useFormat();
  const state = useExpiryState()(expiryDate);
  const places = useCategoryOptions('place');
  const goods = useGoods();

  const good = goods?.find(item) ?? null;
  const freezerId = goods?.placeId('freezer');
  const frozen = !!freezerId && placeOf(item, portion) === freezerId;
  // The catalogue gives a place to food only.
  const mayBeFood = !good || good.place !== null;
  const thawsInId =
    goods?.placeId('fridge') ?? places.find(({ value }) => value !== freezerId)?.value ?? null;
  const title = expiryDate ? format.dayWithWeekday(expiryDate) : t('stock.packs.undated');

  return (
    <View role="group" aria-label={title}>
      <Row
        chevron
        title={title}
        caption={[
          estimated && t('stock.packs.estimate'),
          places.find(({ value }) => value === placeOf(item, portion))?.label,
          openedOn && t('stock.open.on', { date: format.day(openedOn) }),
        ]}
        figure={format.quantity(portion.quantity, item.unit)}
        onPress={() => openSheet(<PackSheet {...props} />)}
      >
        {state && <ExpiryBadge state={state} />}
      </Row>
      <View style={styles.actions}>
        <ChipRow>
          {!openedOn && !frozen && !good?.durable && (
            <Chip
              icon="time-outline"
              label={t('stock.open.button')}
              onPress={() =>
                openSheet(<OpenedSheet {...props} days={item.keepsOpened ?? good?.keeps.opened} />)
              }
            />
          )}
          {!!freezerId && !frozen && mayBeFood && (
            <Chip
              icon="snow-outline"
              label={t('stock.freeze.button')}
              onPress={() =>
                openSheet(<MoveSheet {...props} move="freeze" placeId={freezerId} days={daysFrozen(good)} />)
              }
            />
          )}
          {frozen && (
            <Chip
              icon="water-outline"
              label={t('stock.thaw.button')}
              onPress={() =>
                openSheet(<MoveSheet {...props} move="thaw" placeId={thawsInId} days={daysThawed(good)} />)
              }
            />
          )}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
