import type { ReactElement } from 'react';

import { QuantityStepper } from '@/components/stock/quantity-stepper';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import { type Quantity, stepFor } from '@/domain/quantity';
import type { Line } from '@/domain/shopping/line';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { LineSheet } from './line-sheet';

interface Props {
  line: Line;
  /** Differs from the line's status while the list holds still, and the row keeps its shape. */
  ticked: boolean;
  onToggle(line: Line): void;
  onStep(id: string, step: Quantity): void;
  onEdit(id: string, changes: { quantity: Quantity }): Promise<unknown>;
}

export function LineRow({ line, ticked, onToggle, onStep, onEdit }: Props): ReactElement {
  const { id, name, unit, quantity } = line;
  const format = useFormat();
  const priceWords = usePriceWords();
  const checkbox = <Checkbox label={name} checked={ticked} onChange={() => onToggle(line)} />;
  if (line.status === 'bought') {
    return (
      <Row
        title={name}
        done={ticked}
        leading={checkbox}
        figure={format.quantity(quantity, unit)}
        figureTone="secondary"
      />
    );
  }
  return (
    <Row
      title={name}
      caption={[priceWords(line, unit)]}
      done={ticked}
      leading={checkbox}
      onPress={() => ticked || openSheet(<LineSheet line={line} />)}
      trailing={
        <QuantityStepper
          name={name}
          unit={unit}
          quantity={quantity}
          onStep={(direction) => onStep(id, direction * stepFor(unit))}
          onSet={(typed) => onEdit(id, { quantity: typed })}
        />
      }
    />
  );
}
