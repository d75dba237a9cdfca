import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseAllButton } from '@/components/backup/erase-all-button';
import { PhotoRoomRow } from '@/components/photos/photo-room-row';
import { GeneralSettings } from '@/components/settings/general-settings';
import { ReminderSettings } from '@/components/settings/reminder-settings';
import { SettingsSection } from '@/components/settings/settings-section';
import { Card, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useNavigator } from '@/hooks/use-navigator';

const PAGE_ICONS = { Backup: 'archive', Import: 'swap-vertical', About: 'information-circle' } as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();

  const pageRow = (page: keyof typeof PAGE_ICONS): ReactElement => (
    <Row
      chevron
      icon={<IconDisc name={PAGE_ICONS[page]} />}
      title={t(`settings.pages.${page}`)}
      caption={t(`settings.pageHints.${page}`)}
      onPress={() => navigator.navigate(page)}
    />
  );

  return (
    <Screen title={t('actions.settings')}>
      <ScrollBody>
        <ReminderSettings />
        <GeneralSettings />
        <SettingsSection title={t('people.household')}>
          <Card>
            <Divided>
              <Row
                chevron
                icon={<IconDisc name="people" />}
                title={t('people.title')}
                caption={t('people.hint')}
                onPress={() => navigator.navigate('People')}
              />
              <Row
                chevron
                icon={<IconDisc name="pricetags" />}
                title={t('settings.pages.Categories')}
                caption={t('settings.pageHints.Categories')}
                onPress={() => navigator.navigate('Categories', { scope: 'item' })}
              />
            </Divided>
          </Card>
        </SettingsSection>
        <SettingsSection title={t('settings.headings.data')}>
          <Card>
            <Divided>
              {pageRow('Backup')}
              {pageRow('Import')}
              <PhotoRoomRow />
            </Divided>
          </Card>
          <EraseAllButton />
        </SettingsSection>
        <SettingsSection title="Cubbybook">
          <Card>{pageRow('About')}</Card>
        </SettingsSection>
      </ScrollBody>
    </Screen>
  );
}
