import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Direction, Stepper } from '@/components/ui/stepper';
import { stepFor } from '@/domain/quantity';
import type { Goods } from '@/domain/stock/item';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { QuantitySheet, type QuantitySheetProps } from './quantity-sheet';

interface Props extends Goods, Pick<QuantitySheetProps, 'allowsZero'> {
  large?: boolean;
  onStep(direction: Direction): void;
  onSet: QuantitySheetProps['onSave'];
}

/** Steps a quantity. A tap on the figure opens a sheet to type it. */
export function QuantityStepper({
  name,
  unit,
  quantity,
  allowsZero,
  large,
  onStep,
  onSet,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stepper
      figure={format.quantity(quantity)}
      unit={unit}
      large={large}
      labels={{
        less: t('stock.stepper.less', { name }),
        figure: t('stock.stepper.figure', { name, quantity: format.quantity(quantity, unit) }),
        more: t('stock.stepper.more', { name }),
      }}
      atFloor={quantity <= (allowsZero ? 0 : stepFor(unit))}
      onStep={onStep}
      onPressFigure={() =>
        openSheet(
          <QuantitySheet
            title={name}
            unit={unit}
            quantity={quantity}
            allowsZero={allowsZero}
            onSave={onSet}
          />,
        )
      }
    />
  );
}
