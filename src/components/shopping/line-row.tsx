import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { QuantityStepper } from '@/components/stock/quantity-stepper';
import { Checkbox } from '@/components/ui/checkbox';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { roomFor } from '@/components/ui/whole-words';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Quantity, stepFor } from '@/domain/quantity';
import type { Line } from '@/domain/shopping/line';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { openSheet } from '@/store/sheets.store';

import { LineSheet } from './line-sheet';

const PICTURE = 32;
const BEFORE_NAME = SIZE.touch + PICTURE + SPACE.xl;

interface Props {
  line: Line;
  /** Differs from the line's status while the list holds still, and the row keeps its shape. */
  ticked: boolean;
  /** Its quantity shows as a stepper. */
  stepping: boolean;
  onToggle(line: Line): void;
  onOpenStepper(id: string): void;
  onStep(id: string, step: Quantity): void;
  onEdit(id: string, changes: { quantity: Quantity }): Promise<unknown>;
}

export function LineRow({
  line,
  ticked,
  stepping,
  onToggle,
  onOpenStepper,
  onStep,
  onEdit,
}: Props): ReactElement {
  const { id, name, unit, quantity, note, shop } = line;
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useFormat().quantity(quantity, unit);
  const priceWords = usePriceWords();
  const isOpen = line.status === 'open';
  const caption = isOpen && [note, shop && `@${shop}`, priceWords(line, unit)].filter(Boolean).join(' · ');

  const words = (
    <>
      <View style={ticked && styles.faded}>
        <GoodPicture name={name} picture={line.picture} categoryId={line.categoryId} size={PICTURE} />
      </View>
      <View style={styles.words}>
        <Text variant="section" tone={ticked ? 'secondary' : 'text'} style={ticked && styles.struck}>
          {name}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
    </>
  );
  const control = stepping ? (
    <QuantityStepper
      name={name}
      unit={unit}
      quantity={quantity}
      onStep={(direction) => onStep(id, direction * stepFor(unit))}
      onSet={(typed) => onEdit(id, { quantity: typed })}
    />
  ) : (
    <Touchable
      label={t('stock.stepper.figure', { name, quantity: amount })}
      aria-expanded={false}
      onPress={() => onOpenStepper(id)}
      style={styles.amount}
    >
      <View style={styles.pill}>
        <Caption tabular tone="text" align="center">
          {amount}
        </Caption>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <View style={[styles.start, { flexBasis: BEFORE_NAME + roomFor(name, 'section') }]}>
        <Checkbox label={name} checked={ticked} onChange={() => onToggle(line)} />
        {isOpen ? (
          <Touchable
            label={null}
            onPress={() => ticked || openSheet(<LineSheet line={line} />)}
            style={styles.body}
          >
            {words}
          </Touchable>
        ) : (
          <View style={styles.body}>{words}</View>
        )}
      </View>
      {isOpen ? (
        control
      ) : (
        <Caption tabular align="right" style={styles.amount}>
          {amount}
        </Caption>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.sm,
  },
  start: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    padding: SPACE.xs,
  },
  words: { flex: 1 },
  faded: { opacity: 0.45 },
  struck: { textDecorationLine: 'line-through' },
  amount: { flexShrink: 1, justifyContent: 'center', padding: SPACE.xs },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.dialog,
    backgroundColor: theme.dark ? theme.muted : theme.page,
  },
}));
