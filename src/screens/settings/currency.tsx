import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/currency/currency-sheet';
import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input-box';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen, Toolbar } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { findCurrencies, type NamedCurrency } from '@/i18n/currencies';
import { openSheet } from '@/store/sheets.store';

const GROUPS = ['current', 'common', 'others'] as const;
const COMMON = ['CNY', 'EUR', 'GBP', 'JPY', 'KRW', 'TWD', 'USD'];

export function CurrencyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { currency: current, language } = useFormat();
  const regional = useServices().locale().currency;
  const [typed, setTyped] = useState('');

  const groupOf = ({ code }: NamedCurrency): (typeof GROUPS)[number] => {
    if (code === current) return 'current';
    return typed === '' && (code === regional || COMMON.includes(code)) ? 'common' : 'others';
  };
  const matches = findCurrencies(typed, language);
  const leave = (): void => {
    if (navigator.isFocused()) navigator.goBack();
  };

  return (
    <Screen title={t('backup.currency.title')}>
      <Toolbar>
        <SearchBox
          label={t('actions.search')}
          placeholder={t('backup.currency.searchHint')}
          value={typed}
          onChangeText={setTyped}
        />
      </Toolbar>
      <List
        key={typed}
        rows={GROUPS.flatMap((group) => matches.filter((match) => groupOf(match) === group))}
        keyOf={({ code }) => code}
        groupOf={groupOf}
        renderBand={(first) => <Band title={t(`backup.currency.groups.${groupOf(first)}`)} />}
        renderRow={(currency) => (
          <Row
            title={currency.name}
            figure={currency.code}
            figureTone="secondary"
            onPress={
              currency.code === current
                ? undefined
                : () => openSheet(<CurrencySheet currency={currency} onChanged={leave} />)
            }
          />
        )}
        inset="text"
        empty={<EmptyState icon="search" message={t('backup.currency.noMatch')} />}
      />
    </Screen>
  );
}
