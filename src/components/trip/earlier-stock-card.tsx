import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoneTile } from '@/components/stock/gone-tile';
import { useTiles } from '@/components/stock/use-tiles';
import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { TripLine } from '@/domain/shopping/trip';
import { earlierStockIn, leftOutIdsOf, type TypedTrip } from '@/domain/shopping/trip-form';
import type { EarlierStock } from '@/domain/shopping/trip-stock';
import type { Doubt } from '@/domain/stock/check';
import type { Form } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-settings';

interface Props {
  form: Form<TypedTrip>;
  lines: TripLine[];
  overdue: Doubt[];
}

const MOST_NAMED = 40;

function namesOf(doubts: readonly Doubt[]): string {
  const names = doubts.slice(0, MOST_NAMED).map(({ item }) => item.name);
  return (doubts.length > MOST_NAMED ? [...names, `+${doubts.length - MOST_NAMED}`] : names).join(' · ');
}

/** The stock that Save will record as used up. A long one folds to a row of tiles, and names the rest. */
export function EarlierStockCard({ form, lines, overdue }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [unfolded, setUnfolded] = useState(false);
  const { control } = form;
  const [answers, clearsOverdue, date] = useWatch({ control, name: ['gone', 'clearsOverdue', 'date'] });
  const leftOutIds = useWatch({ control, name: 'edits', compute: leftOutIdsOf });

  const found = earlierStockIn(lines, leftOutIds, date ?? today);
  const names = found.map(({ item }) => item.name);
  const { columns, typeOf } = useTiles(names, 'boxed');
  if (found.length === 0 && overdue.length === 0) return null;

  const stocks = [...found.filter((one) => one.likelyGone), ...found.filter((one) => !one.likelyGone)];
  const isGone = ({ item, likelyGone }: EarlierStock): boolean => answers[item.id] ?? likelyGone;
  const shown = unfolded || stocks.length <= 2 * columns ? stocks : stocks.slice(0, columns);
  const alsoGone = stocks.slice(shown.length).filter(isGone);

  return (
    <Card>
      <Divided inset="edge">
        {stocks.length > 0 && (
          <View role="group" aria-label={t('trip.earlier.title')}>
            <CardHeader
              title={t('trip.earlier.title')}
              note={t('trip.earlier.ticked', { ticked: stocks.filter(isGone).length, total: stocks.length })}
            />
            <Caption style={styles.hint}>{t('trip.earlier.hint')}</Caption>
            <View style={styles.grid}>
              {shown.map((stock) => (
                <View key={stock.item.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                  <GoneTile
                    doubt={stock}
                    gone={isGone(stock)}
                    nameType={typeOf(stock.item.name)}
                    onChange={(id, gone) => form.set('gone', { ...answers, [id]: gone })}
                  />
                </View>
              ))}
            </View>
            {alsoGone.length > 0 && (
              <Caption style={styles.names}>{t('trip.earlier.also', { names: namesOf(alsoGone) })}</Caption>
            )}
            {shown.length < stocks.length && (
              <Button
                variant="plain"
                icon="chevron-down"
                label={t('trip.earlier.showAll')}
                onPress={() => setUnfolded(true)}
              />
            )}
          </View>
        )}
        {overdue.length > 0 && (
          <Row
            title={t('trip.earlier.overdue')}
            caption={namesOf(overdue)}
            leading={
              <Checkbox
                label={t('trip.earlier.overdue')}
                checked={clearsOverdue}
                onChange={(checked) => form.set('clearsOverdue', checked)}
              />
            }
          />
        )}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACE.sm, paddingHorizontal: SPACE.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  cell: { padding: SPACE.xxs },
  names: { paddingHorizontal: SPACE.lg },
});
