import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JobStatus } from '@/components/backup/job-status';
import { RestorePreview } from '@/components/backup/restore-preview';
import { RestoreSources } from '@/components/backup/restore-sources';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { describeFailure, useRebuild, useShareRawFile } from '@/hooks/backup/use-recovery';
import { useBack } from '@/hooks/use-back';
import { themedStyles } from '@/hooks/use-theme';
import type { Services } from '@/services/services';

interface Props {
  services: Services;
  error: unknown;
  retry(): void;
}

/** Shows when the database is damaged or will not open, or a screen has failed, so it has no navigator, cache or settings. */
export function RecoveryScreen({ services, error, retry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sharing, share] = useShareRawFile(services);
  const flow = useRebuild(services, retry);
  useBack(flow.preview !== null, flow.cancel);

  const { message, detail } = describeFailure(error);
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Text role="heading" aria-level={1} variant="sheetTitle" style={styles.title}>
        {t('backup.recovery.title')}
      </Text>
      {flow.preview ? (
        <RestorePreview flow={flow} preview={flow.preview} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <Card padded>
            <Text variant="prose">{message}</Text>
            {detail ? <Caption selectable>{detail}</Caption> : null}
            <Stack>
              <Button
                variant={detail ? 'primary' : 'secondary'}
                icon="refresh"
                label={t('backup.recovery.retry')}
                onPress={retry}
              />
              <Button
                variant="secondary"
                icon="share-outline"
                label={t('backup.recovery.share')}
                disabled={sharing.running}
                onPress={share}
              />
            </Stack>
            <JobStatus job={sharing} label={t('backup.export.working')} />
          </Card>
          <RestoreSources flow={flow} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  title: { padding: SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.listEnd },
}));
