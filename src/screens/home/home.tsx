import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSuggestion } from '@/components/backup/export-suggestion';
import { TodaysChoresCard } from '@/components/chores/todays-chores-card';
import { NextDateCard } from '@/components/dates/next-date-card';
import { HomeNotesCard } from '@/components/notes/home-notes-card';
import { AttentionRow } from '@/components/reminder/attention-row';
import { ReminderOffer } from '@/components/reminder/reminder-offer';
import { SpendingHero } from '@/components/stats/spending-hero';
import { StockTiles } from '@/components/stock/stock-tiles';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { monthOf, yearOf } from '@/utils/days';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const format = useFormat();
  const today = useToday();
  return (
    <Screen
      tab
      title={format.monthName(monthOf(today), 'long')}
      note={format.year(yearOf(today))}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('actions.upcoming')}
            onPress={() => navigator.navigate('Upcoming')}
          />
          <IconButton
            icon="search"
            label={t('actions.search')}
            onPress={() => navigator.navigate('Search')}
          />
          <IconButton
            icon="settings-outline"
            label={t('actions.settings')}
            onPress={() => navigator.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollBody>
        <AttentionRow />
        <SpendingHero />
        <StockTiles />
        <TodaysChoresCard />
        <NextDateCard />
        <HomeNotesCard />
        <ReminderOffer />
        <ExportSuggestion />
      </ScrollBody>
    </Screen>
  );
}
