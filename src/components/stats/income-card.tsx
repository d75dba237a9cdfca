import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { linkTo } from '@/domain/ledger/entry-filter';
import type { Stats } from '@/domain/stats/stats';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

/** Where a period's income came from. */
export function IncomeCard({ stats: { period, income, incomeRanking } }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Card>
      <CardHeader title={t('stats.income')} note={format.money(income)} />
      <Divided>
        {incomeRanking.map(({ category, total, count, share }) => (
          <Row
            key={category.id}
            title={categoryName(t, category)}
            caption={[format.percent(share), t('stats.entries', { count })]}
            icon={<CategoryIcon category={category} />}
            figure={format.money(total)}
            figureTone="positive"
            onPress={() => navigator.navigate('Entries', { ...linkTo(period), categoryId: category.id })}
          />
        ))}
      </Divided>
    </Card>
  );
}
