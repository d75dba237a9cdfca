import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyCards } from '@/components/backup/safety-cards';
import { ArrangeSheet } from '@/components/home/arrange-sheet';
import { HomeCards } from '@/components/home/home-cards';
import { WelcomeCard } from '@/components/home/welcome-card';
import { AttentionRow } from '@/components/reminder/attention-row';
import { ReminderOffer } from '@/components/reminder/reminder-offer';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useIsStartingOut } from '@/hooks/use-home';
import { useMonths, useMonthTitle, useThisMonth } from '@/hooks/use-months';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useSettings } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { yearOf } from '@/utils/days';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const format = useFormat();
  const { showsWelcome } = useSettings();
  const welcomes = useIsStartingOut() && showsWelcome;
  const { calendar } = useMonths();
  const month = useThisMonth();
  const monthTitle = useMonthTitle();
  return (
    <Screen
      tab
      title={calendar ? format.monthName(month, 'long') : t('home.thisMonth')}
      note={calendar ? format.year(yearOf(month)) : monthTitle(month)}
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
        <SafetyCards>
          {welcomes && <WelcomeCard />}
          <AttentionRow />
          <HomeCards />
          <ReminderOffer />
        </SafetyCards>
        {welcomes === false && (
          <Button
            variant="plain"
            icon="options-outline"
            label={t('home.arrange')}
            onPress={() => openSheet(<ArrangeSheet />)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
