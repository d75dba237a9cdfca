import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { Caption } from '@/components/ui/text';
import type { Exchange } from '@/domain/ledger/exchange';
import { useFieldRules, useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { currencyName } from '@/i18n/currencies';
import { rateText } from '@/i18n/ledger-text';

/** Asks what one unit of a foreign currency costs. `rate` is blank if it has had none. */
export function RateSheet({
  currency,
  rate,
  onSave,
}: Exchange & { onSave(exchange: Exchange): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema: (rules) => z.object({ rate: rules.rate }),
    initial: { rate: rateText(format, rate) },
    save: async (values) => onSave({ currency, rate: values.rate }),
  });
  const typed = useFieldRules().rate.safeParse(useWatch({ control: form.control, name: 'rate' })).data;
  // Shows at once a rate that was typed the wrong way round.
  const inverse = typed && rateText(format, String(Number((1 / Number(typed)).toPrecision(4))));

  return (
    <FormSheet title={currencyName(currency, format.language)} form={form}>
      <Caption>{t('ledger.exchange.explanation', { foreign: currency, own: format.currency })}</Caption>
      <FormGroup>
        <TextField
          autoFocus
          form={form}
          name="rate"
          label={t('ledger.exchange.rate')}
          placeholder={`1 ${currency} = ? ${format.currency}`}
          hint={inverse && `1 ${format.currency} ≈ ${inverse} ${currency}`}
          inputMode="decimal"
        />
      </FormGroup>
    </FormSheet>
  );
}
