import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useRecentTags } from '@/hooks/use-tags';

const MOST_TAGS = 16;

/** Before anything is typed: what can be found, and the household's tags to search by. */
export function SearchStart({ onSearch }: { onSearch(typed: string): void }): ReactElement {
  const { t } = useTranslation();
  const tags = useRecentTags()?.slice(0, MOST_TAGS);
  return (
    <ScrollBody>
      <Card padded>
        <EmptyState icon="search" message={t('search.about')} />
      </Card>
      <ChipRow>
        {tags?.map((tag) => (
          <Chip key={tag} label={`#${tag}`} onPress={() => onSearch(`#${tag}`)} />
        ))}
      </ChipRow>
    </ScrollBody>
  );
}
