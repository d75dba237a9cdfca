import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Divided } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { Hit, SearchGroup, SearchResults } from '@/domain/search';
import { useHits } from '@/hooks/search/use-search';
import { useFormat } from '@/hooks/use-settings';

import { HitRow } from './hit-row';

const keyOf = ({ group, record }: Hit): string => `${group} ${record.id}`;

export function groupName(t: TFunction, group: SearchGroup): string {
  if (group === 'people') return t('people.title');
  return group === 'outfits' ? t('search.outfits') : t(`segments.${group}`);
}

interface GroupProps {
  results: SearchResults;
  group: SearchGroup;
}

function GroupBand({ results, group }: GroupProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = results.groups.find((found) => found.group === group)?.count ?? 0;
  const [title, total] = [groupName(t, group), format.money(results.total)];
  if (group === 'ledger' && results.incomeCount === 0)
    return <Band title={title} note={t('search.expenses', { count })} figure={total} />;
  const hasSpending = group === 'ledger' && count > results.incomeCount;
  return (
    <Band
      title={title}
      note={t('search.matches', { count })}
      figure={hasSpending ? t('search.spent', { total }) : undefined}
    />
  );
}

/** All the matches of one group. */
export function GroupHits({ results, group }: GroupProps): ReactElement {
  const hits = useHits(group, results.typed);
  return (
    <List
      {...hits}
      keyOf={keyOf}
      renderBand={() => <GroupBand results={results} group={group} />}
      renderRow={(hit) => <HitRow hit={hit} typed={results.typed} />}
    />
  );
}

interface FirstHitsProps {
  results: SearchResults;
  onShowAll(group: SearchGroup): void;
}

/** The first matches of every group. */
export function FirstHits({ results, onShowAll }: FirstHitsProps): ReactElement {
  const { t } = useTranslation();
  const renderRow = (hit: Hit): ReactElement => {
    const cutShort = results.groups.find(({ hits, count }) => hits.at(-1) === hit && count > hits.length);
    return (
      <Divided inset="edge">
        <HitRow hit={hit} typed={results.typed} />
        {cutShort && (
          <Button
            variant="plain"
            label={t('search.showAll', { count: cutShort.count })}
            onPress={() => onShowAll(hit.group)}
          />
        )}
      </Divided>
    );
  };
  return (
    <List
      rows={results.groups.flatMap(({ hits }) => hits)}
      keyOf={keyOf}
      groupOf={({ group }) => group}
      renderBand={({ group }) => <GroupBand results={results} group={group} />}
      renderRow={renderRow}
      empty={<EmptyState icon="search" message={t('search.nothing')} />}
    />
  );
}
