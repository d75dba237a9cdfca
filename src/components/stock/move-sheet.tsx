import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DayField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { Portion } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { useMovePortion } from '@/hooks/stock/use-packs';
import { useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { addDays } from '@/utils/days';

import { PartField } from './part-field';

interface Props {
  item: StockItem;
  portion: Portion;
  move: 'freeze' | 'thaw';
  /** Where it goes, and how long it usually keeps there. */
  placeId: string | null;
  days: number;
}

/** Freezes or thaws all or part of a portion. */
export function MoveSheet({ item, portion, move, placeId, days }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const movePortion = useMovePortion(move);
  const form = useForm({
    schema: (rules) => z.object({ quantity: rules.positiveQuantity, expiryDate: rules.day }),
    initial: { quantity: format.quantity(portion.quantity), expiryDate: addDays(today, days) },
    save: (typed) => movePortion.attempt(item.id, portion, { ...typed, placeId, openedOn: portion.openedOn }),
  });
  return (
    <FormSheet title={item.name} form={form} saveLabel={t(`stock.${move}.button`)}>
      <PartField form={form} name="quantity" whole={portion.quantity} unit={item.unit} />
      <FormGroup>
        <DayField
          form={form}
          name="expiryDate"
          label={t('stock.fields.expiryDate')}
          hint={t(`stock.${move}.hint`)}
          shortcuts="ahead"
        />
      </FormGroup>
    </FormSheet>
  );
}
