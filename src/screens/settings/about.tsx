import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { LicenceRow } from '@/components/settings/licence-row';
import { Band } from '@/components/ui/band';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import licenceGroups from '@/constants/licences.json';

import { version } from '../../../package.json';

const LICENCES = licenceGroups
  .flatMap(({ terms, packages }) => packages.map((each) => ({ ...each, terms })))
  .sort((a, b) => (a.name < b.name ? -1 : 1));

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.pages.About')}>
      <List
        rows={LICENCES}
        keyOf={({ name }) => name}
        inset="text"
        renderBand={() => <Band title={t('settings.about.licences')} />}
        renderRow={(licence) => <LicenceRow {...licence} />}
        header={
          <>
            <Card padded>
              <Inline gap="lg">
                <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
                <Stack gap="xxs">
                  <Text variant="tile">Cubbybook</Text>
                  <Caption>{t('settings.about.version', { version })}</Caption>
                </Stack>
              </Inline>
            </Card>
            <Statement
              title={t('settings.about.privacy')}
              paragraphs={[t('settings.about.local'), t('settings.about.leaving')]}
            />
            <Statement
              title={t('settings.about.translations')}
              paragraphs={[t('settings.about.modelWritten')]}
            />
          </>
        }
      />
    </Screen>
  );
}

function Statement({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <Card padded>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="chip" tone="secondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { width: 60, height: 60, borderRadius: 14 },
});
