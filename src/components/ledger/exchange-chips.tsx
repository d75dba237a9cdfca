import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import type { Exchange } from '@/domain/ledger/exchange';
import { useFormat } from '@/hooks/use-settings';
import { rateText } from '@/i18n/ledger-text';
import { openSheet } from '@/store/sheets.store';

import { ForeignCurrencySheet } from './foreign-currency-sheet';
import { RateSheet } from './rate-sheet';

interface Props {
  /** Null for the household's own currency. */
  value: Exchange | null;
  onChange(exchange: Exchange | null): void;
}

/** The currency in which an amount is typed, and for a foreign one its rate. */
export function ExchangeChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = value?.currency ?? format.currency;
  return (
    <>
      <Chip
        label={currency}
        spokenLabel={`${t('settings.currency')}: ${currency}`}
        onPress={() => openSheet(<ForeignCurrencySheet value={value} onPick={onChange} />)}
      />
      {value && (
        <Chip
          label={t('ledger.exchange.rateOf', { rate: rateText(format, value.rate) })}
          onPress={() => openSheet(<RateSheet {...value} onSave={onChange} />)}
        />
      )}
    </>
  );
}
