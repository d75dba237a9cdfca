import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import { type Period, spanOf } from '@/domain/stats/period';
import { usePersonsShares } from '@/hooks/people/use-balances';
import { usePayers } from '@/hooks/people/use-sharing';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

import { Avatar } from './avatar';

/** In Stats: one person's part of the period's shared costs. */
export function SharesCard({ period }: { period: Period }): ReactElement | null {
  return (usePayers()?.length ?? 0) > 1 ? <Shares period={period} /> : null;
}

function Shares({ period }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = usePersonsShares(spanOf(period, useMonths())) ?? [];
  const [chosenId, choose] = useState<string>();
  const shown = shares.find(({ person }) => (chosenId ? person.id === chosenId : person.me)) ?? shares[0];
  if (!shown) return null;
  return (
    <Card>
      <CardHeader title={t('sharing.byPerson')} />
      <View style={styles.chips}>
        <ChoiceChips
          scrolls
          label={t('sharing.byPerson')}
          options={shares.map(({ person }) => ({ value: person.id, label: person.name }))}
          value={shown.person.id}
          onChange={choose}
        />
      </View>
      <Divided>
        <Row
          icon={<Avatar person={shown.person} />}
          title={t('sharing.shareOf', { name: shown.person.name })}
          figure={format.money(shown.total)}
        />
        {shown.categories.map(({ category, total }) => (
          <Row
            key={category.id}
            icon={<CategoryIcon category={category} />}
            title={categoryName(t, category)}
            figure={format.money(total)}
            figureTone="secondary"
          />
        ))}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { paddingLeft: SPACE.lg } });
