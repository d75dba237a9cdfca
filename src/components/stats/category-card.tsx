import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Ring } from '@/components/charts/ring';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { IconDisc } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { linkTo } from '@/domain/ledger/entry-filter';
import { type Portion, type Stats, sumPortions } from '@/domain/stats/stats';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { categoryName } from '@/i18n/names';

/** How many categories have a colour of their own. */
const LEADING = 5;

/** The ring, with the ranked categories as its legend. Those past the fifth fold into one row. */
export function CategoryCard({ stats: { period, ranking, total } }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const navigator = useNavigator();
  const [unfolded, setUnfolded] = useState(false);

  const [leading, others] = [ranking.slice(0, LEADING), ranking.slice(LEADING)];
  const rest = sumPortions(others);
  const folded = !unfolded && others.length > 1;
  const colourAt = (rank: number): string => theme.series[Math.min(rank, LEADING)] ?? theme.muted;

  return (
    <Card>
      <CardHeader title={t('stats.byCategory')} />
      <Ring slices={[...leading, rest].map(({ share }, rank) => ({ share, colour: colourAt(rank) }))}>
        <Caption align="center">{t('stats.total')}</Caption>
        <Figure align="center">{format.money(total)}</Figure>
      </Ring>
      <Divided>
        {(folded ? leading : ranking).map(({ category, ...portion }, rank) => (
          <RankRow
            key={rank}
            title={categoryName(t, category)}
            icon={<CategoryIcon category={category} />}
            colour={colourAt(rank)}
            portion={portion}
            onPress={() => navigator.navigate('Entries', { ...linkTo(period), categoryId: category.id })}
          />
        ))}
        {folded && (
          <RankRow
            title={t('stats.others', { count: others.length })}
            icon={<IconDisc name="chevron-down" colour={colourAt(LEADING)} />}
            colour={colourAt(LEADING)}
            portion={rest}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Divided>
    </Card>
  );
}

interface RankRowProps {
  title: string;
  icon: ReactElement;
  colour: string;
  portion: Portion;
  onPress(): void;
}

function RankRow({
  title,
  icon,
  colour,
  portion: { total, count, share },
  onPress,
}: RankRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      title={title}
      caption={[total > 0 && format.percent(share), t('stats.entries', { count })]}
      icon={icon}
      figure={format.money(total)}
      figureTone={total < 0 ? 'positive' : 'text'}
      onPress={onPress}
    >
      <ProgressBar thin share={share} colour={colour} />
    </Row>
  );
}
