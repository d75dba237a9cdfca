import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divided } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input-box';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import type { Exchange } from '@/domain/ledger/exchange';
import { useExchanges } from '@/hooks/ledger/use-ledger';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { currencyName, findCurrencies } from '@/i18n/currencies';
import { exchangeText } from '@/i18n/ledger-text';
import { openSheet } from '@/store/sheets.store';

import { RateSheet } from './rate-sheet';

const OFTEN_VISITED = ['EUR', 'USD', 'GBP', 'JPY', 'CNY', 'KRW', 'CHF', 'THB'];
const MOST_SHOWN = 12;

interface Props {
  value: Exchange | null;
  /** With null for the household's own currency. */
  onPick(exchange: Exchange | null): void;
}

/** One tap picks a currency that has been used before, at its last rate. A new one asks for its rate. */
export function ForeignCurrencySheet({ value, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const remembered = useExchanges();
  const [typed, setTyped] = useState('');
  if (!remembered) return null;

  const known = [...(value ? [value] : []), ...remembered].filter(
    ({ currency }) => currency !== format.currency,
  );
  const codes = typed.trim()
    ? findCurrencies(typed, format.language).map(({ code }) => code)
    : [...new Set([format.currency, ...known.map(({ currency }) => currency), ...OFTEN_VISITED])];

  const renderRow = (code: string): ReactElement => {
    const exchange = known.find(({ currency }) => currency === code) ?? null;
    const pick = (): void => {
      close();
      if (exchange || code === format.currency) onPick(exchange);
      else openSheet(<RateSheet currency={code} rate="" onSave={onPick} />);
    };
    return (
      <Row
        key={code}
        title={currencyName(code, format.language)}
        caption={[
          exchange && exchangeText(format, exchange),
          code === format.currency && t('ledger.exchange.own'),
        ]}
        figure={code}
        figureTone="secondary"
        onPress={pick}
      />
    );
  };

  return (
    <Sheet title={t('ledger.exchange.title')}>
      <SearchBox
        label={t('actions.search')}
        placeholder={t('backup.currency.searchHint')}
        value={typed}
        onChangeText={setTyped}
      />
      <View style={styles.rows}>
        <Divided inset="text">{codes.slice(0, MOST_SHOWN).map(renderRow)}</Divided>
      </View>
      {codes.length === 0 && <EmptyState icon="search" message={t('backup.currency.noMatch')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
