import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/hooks/use-navigator';
import { useUpdateSettings } from '@/hooks/use-settings';

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const update = useUpdateSettings();
  return (
    <Card>
      <Stack padded gap="xs">
        <Inline nowrap>
          <Stack fill>
            <Text role="heading" aria-level={2} variant="section">
              {t('home.welcome.title')}
            </Text>
          </Stack>
          <IconButton
            icon="close"
            tone="secondary"
            label={t('home.welcome.dismiss')}
            onPress={() => update.run({ showsWelcome: false })}
          />
        </Inline>
        <Text variant="chip" tone="secondary">
          {t('home.welcome.message')}
        </Text>
        <ChipRow>
          <Chip
            icon="archive-outline"
            label={t('home.welcome.restore')}
            onPress={() => navigator.navigate('Backup')}
          />
          <Chip
            icon="download-outline"
            label={t('home.welcome.import')}
            onPress={() => navigator.navigate('Import')}
          />
          <Chip
            icon="clipboard-outline"
            label={t('home.welcome.paste')}
            onPress={() => navigator.navigate('PasteList')}
          />
        </ChipRow>
      </Stack>
    </Card>
  );
}
