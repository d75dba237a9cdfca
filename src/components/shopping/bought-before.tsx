import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTiles } from '@/components/stock/use-tiles';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { found } from '@/domain/rule-error';
import type { Offer } from '@/domain/shopping/bought-before';
import { useAddMissingLines, useRepeatLastTrip } from '@/hooks/shopping/use-shopping';
import { useBoughtBefore, useDismissOffer } from '@/hooks/shopping/use-shopping-hints';
import { openSheet } from '@/store/sheets.store';

import { OfferTile } from './offer-tile';

const FIRST_SHOWN = 36;
const MORE_SHOWN = 48;

/** The order of the tiles at the first tap, and those tapped since. */
interface Picks {
  places: Offer[];
  itemIds: string[];
}

/** A tile that was tapped keeps its place, so that the next tap lands where it was aimed. */
function inPlaces(offers: readonly Offer[], { places, itemIds }: Picks): (Offer & { listed?: boolean })[] {
  const live = new Map(offers.map((offer) => [offer.itemId, offer]));
  const placed = new Set(places.map(({ itemId }) => itemId));
  return [
    ...places.flatMap(
      (offer) => live.get(offer.itemId) ?? (itemIds.includes(offer.itemId) ? { ...offer, listed: true } : []),
    ),
    ...offers.filter(({ itemId }) => !placed.has(itemId)),
  ];
}

interface Props {
  offersRepeat: boolean;
  onPick(): void;
}

/** What the household buys, with what is due first. A tap lists it at its last quantity. */
export function BoughtBefore({ offersRepeat, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const history = useBoughtBefore();
  const add = useAddMissingLines();
  const repeat = useRepeatLastTrip();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [picks, setPicks] = useState<Picks>({ places: [], itemIds: [] });
  const tiles = inPlaces(history?.offers ?? [], picks);
  const names = tiles.slice(0, shown).map(({ name }) => name);
  const { columns, typeOf } = useTiles(names, 'bare');
  const list = (offers: Offer[]): void =>
    add.run(offers.map(({ name, unit, quantity }) => ({ name, unit, quantity, exact: true })));
  const pick = useLatestCallback((itemId: string) => {
    onPick();
    setPicks({ places: tiles, itemIds: [...picks.itemIds, itemId] });
    list(tiles.filter((offer) => offer.itemId === itemId));
  });
  if (!history) return null;

  const due = history.offers.filter(({ dueEvery }) => dueEvery);
  const canRepeat = offersRepeat && history.toRepeat > 0;
  return (
    <Card>
      <CardHeader title={t('shopping.again.title')} />
      {tiles.length === 0 && <Caption style={styles.part}>{t('shopping.again.empty')}</Caption>}
      {(canRepeat || due.length > 1) && (
        <View style={styles.part}>
          <Inline>
            {canRepeat && (
              <Button
                grow
                variant="secondary"
                icon="repeat"
                label={t('shopping.again.repeat')}
                onPress={repeat.run}
              />
            )}
            {due.length > 1 && (
              <Button
                grow
                variant="secondary"
                label={t('shopping.again.addAll', { offers: due.length })}
                onPress={() => list(due)}
              />
            )}
          </Inline>
        </View>
      )}
      <View style={styles.grid}>
        {tiles.slice(0, shown).map((offer) => (
          <OfferTile
            key={offer.itemId}
            {...offer}
            listed={!!offer.listed}
            columns={columns}
            nameType={typeOf(offer.name)}
            onPick={pick}
          />
        ))}
      </View>
      {tiles.length > shown && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('actions.more')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      {due.length > 0 && <NotDueButton due={due} />}
    </Card>
  );
}

function NotDueButton({ due }: { due: Offer[] }): ReactElement {
  const { t } = useTranslation();
  const dismiss = useDismissOffer();
  const label = t('shopping.again.dismiss');
  const options = due.map((offer, index) => ({ value: index, label: offer.name }));
  const pick = (index: number): void => dismiss.run(found(due[index]));
  return (
    <Button
      variant="plain"
      icon="time-outline"
      label={label}
      onPress={() => openSheet(<OptionSheet title={label} options={options} value={-1} onPick={pick} />)}
    />
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
