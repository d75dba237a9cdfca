import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { linkTo } from '@/domain/ledger/entry-filter';
import type { Stats } from '@/domain/stats/stats';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { sumsText } from '@/i18n/ledger-text';

const STEP = 10;

/** What each tag comes to. An entry with two tags counts under both, so these do not add up to the total. */
export function TagCard({ stats: { period, tags } }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const [shown, setShown] = useState(STEP);
  return (
    <Card>
      <CardHeader title={t('stats.byTag')} />
      <Divided inset="text">
        {tags.slice(0, shown).map(({ tag, count, ...sums }) => (
          <Row
            chevron
            key={tag}
            title={`#${tag}`}
            caption={t('stats.entries', { count })}
            figure={sumsText(format, sums)}
            onPress={() => navigator.navigate('Entries', { ...linkTo(period), tag })}
          />
        ))}
        {tags.length > shown && (
          <Button variant="plain" label={t('actions.more')} onPress={() => setShown(shown + STEP)} />
        )}
      </Divided>
    </Card>
  );
}
