import { previewCurrencyChange } from '@/db/currency';
import type { CurrencyChange } from '@/domain/currency-change';
import { type Format, formatFor } from '@/i18n/format';
import { changeCurrency } from '@/workflows/change-currency';

import { useServices } from './use-app';
import { useRead } from './use-read';
import { useSettings, useToday } from './use-settings';
import { type ActionOf, useWorkflow } from './use-write';

export const useCurrencyChange = (to: string): CurrencyChange | undefined =>
  useRead(previewCurrencyChange, to);

export const useChangeCurrency = (): ActionOf<typeof changeCurrency> => useWorkflow(changeCurrency);

/** Writes amounts in a currency that need not be the household's. */
export const useMoneyIn = (currency: string): Format['money'] =>
  formatFor({ locale: useSettings().locale, currency }, useServices().locale(), useToday()).money;
