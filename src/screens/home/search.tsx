import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstHits, GroupHits, groupName } from '@/components/search/hit-list';
import { SearchStart } from '@/components/search/search-start';
import { ChoiceChips } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/input-box';
import { Screen, Toolbar } from '@/components/ui/screen';
import type { SearchGroup } from '@/domain/search';
import { termsOf } from '@/domain/search-terms';
import { useSearch } from '@/hooks/search/use-search';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<SearchGroup | null>(null);
  const results = useSearch(typed);
  const groups = results?.groups.map(({ group }) => group) ?? [];
  const only = groups.find((group) => group === chosen) ?? null;

  const search = (text: string): void => {
    setTyped(text);
    if (text === '') setChosen(null);
  };

  const renderBody = (): ReactElement => {
    if (!results || termsOf(results.typed).length === 0) return <SearchStart onSearch={search} />;
    if (only) return <GroupHits key={only} results={results} group={only} />;
    return <FirstHits results={results} onShowAll={setChosen} />;
  };

  return (
    <Screen title={t('actions.search')}>
      <Toolbar>
        <SearchBox
          autoFocus
          label={t('actions.search')}
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={search}
        />
        {groups.length > 0 && (
          <ChoiceChips
            scrolls
            label={t('search.show')}
            options={[
              { value: null, label: t('search.all') },
              ...groups.map((value) => ({ value, label: groupName(t, value) })),
            ]}
            value={only}
            onChange={setChosen}
          />
        )}
      </Toolbar>
      {renderBody()}
    </Screen>
  );
}
