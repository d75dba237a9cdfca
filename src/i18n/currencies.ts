import { data as currencies } from 'currency-codes';

import type { Language } from '@/domain/language';
import { memoize } from '@/utils/memoize';
import { foldSearch, searchTextOf } from '@/utils/text';

export interface NamedCurrency {
  code: string;
  name: string;
}

/** Hermes has no `Intl.DisplayNames`, so the name is taken from "1 euro". */
export const currencyName = memoize((code: string, language: Language): string => {
  const one = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const name = one.replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
});

const catalogueIn = memoize((language: Language) =>
  currencies.map(({ code, currency, countries }) => {
    const name = currencyName(code, language);
    return { code, name, searchText: searchTextOf(code, name, currency, ...countries) };
  }),
);

/** The currencies whose code, name, English name or country holds each typed word. One that is named in full comes first. */
export function findCurrencies(typed: string, language: Language): NamedCurrency[] {
  const query = foldSearch(typed);
  const isExact = ({ searchText }: { searchText: string }): number =>
    Number(searchText.split('\n', 2).includes(query));
  return catalogueIn(language)
    .filter(({ searchText }) => query.split(' ').every((word) => searchText.includes(word)))
    .sort((a, b) => isExact(b) - isExact(a));
}
