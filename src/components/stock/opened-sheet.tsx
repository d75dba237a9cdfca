import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDayShortcuts } from '@/components/ui/calendar/day-shortcuts';
import { ChoiceChips } from '@/components/ui/chip';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { ONE } from '@/domain/quantity';
import { LONGEST_KEEPING, type Portion } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { amountOpened, opened } from '@/domain/stock/keeping';
import { useOpenPortion } from '@/hooks/stock/use-packs';
import { useFieldRules, useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { daysBetween } from '@/utils/days';

import { PartField } from './part-field';

interface Props {
  item: StockItem;
  portion: Portion;
  /** How long it keeps once opened, if that is known. */
  days: number | null | undefined;
}

/** Opens a portion, and shows the date that it will then have. */
export function OpenedSheet({ item, portion, days }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useOpenPortion();
  const periods = useDayShortcuts('ahead');
  const daysRule = useFieldRules().wholeNumber(1, LONGEST_KEEPING);
  const form = useForm({
    schema: (rules) => z.object({ quantity: rules.positiveQuantity, days: daysRule }),
    initial: { quantity: format.quantity(amountOpened(portion, item.unit)), days: String(days ?? '') },
    save: (typed) => open.attempt(item.id, portion, typed),
  });
  const typedDays = useWatch({ control: form.control, name: 'days' });
  const chosen = daysRule.safeParse(typedDays).data;
  return (
    <FormSheet title={t('stock.open.button')} form={form}>
      {portion.quantity > ONE && (
        <PartField form={form} name="quantity" whole={portion.quantity} unit={item.unit} />
      )}
      <FormGroup>
        <TextField
          form={form}
          name="days"
          inputMode="numeric"
          placeholder={format.number(0)}
          label={t('stock.open.days')}
          hint={
            chosen
              ? t('stock.until', { date: format.day(opened(portion, today, chosen).expiryDate) })
              : t('stock.open.hint')
          }
        />
      </FormGroup>
      <ChoiceChips
        label={t('stock.open.days')}
        options={periods.map(({ label, value }) => ({ label, value: String(daysBetween(today, value)) }))}
        value={typedDays}
        onChange={(value) => form.set('days', value)}
      />
    </FormSheet>
  );
}
