import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/layout';
import { Toolbar } from '@/components/ui/screen';
import { TaskCard } from '@/components/ui/task-card';
import { SPACE } from '@/constants/theme';
import { type BackupPreview, COUNTED_SECTIONS } from '@/domain/backup/backup';
import type { RestoreFlow } from '@/hooks/backup/use-restore';

import { Comparison } from './comparison';
import { JobStatus } from './job-status';

const UNKNOWN = '—';

/** A screen's whole body: what a backup would change, over the buttons that decide. */
export function RestorePreview({
  flow,
  preview,
}: {
  flow: RestoreFlow;
  preview: BackupPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { madeAt, incoming, current } = preview;
  const { replacing } = flow;
  const sections = COUNTED_SECTIONS.filter((section) => incoming.counts[section] || current?.counts[section]);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.content}>
        <TaskCard
          icon="swap-horizontal"
          title={t('backup.restore.title')}
          note={
            madeAt === null ? undefined : t('backup.restore.madeAt', { moment: flow.formatMoment(madeAt) })
          }
          explanation={t('backup.restore.explanation')}
        >
          <Comparison
            rows={[
              {
                label: t('backup.currency.title'),
                before: current?.currency ?? UNKNOWN,
                after: incoming.currency,
              },
              ...sections.map((section) => ({
                label: t(`segments.${section}`),
                before: current ? flow.formatCount(current.counts[section]) : UNKNOWN,
                after: flow.formatCount(incoming.counts[section]),
              })),
            ]}
          />
        </TaskCard>
      </ScrollView>
      <Toolbar>
        <Stack>
          <JobStatus job={replacing} label={t('backup.restore.working')} />
          <Inline>
            <Button
              grow
              variant="secondary"
              label={t('actions.cancel')}
              disabled={replacing.running}
              onPress={flow.cancel}
            />
            <Button
              grow
              variant="danger"
              label={t('backup.restore.confirm')}
              disabled={replacing.running}
              onPress={flow.confirm}
            />
          </Inline>
        </Stack>
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.sm },
  body: { marginBottom: SPACE.sm },
});
