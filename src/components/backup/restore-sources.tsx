import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { timeInSavedName } from '@/domain/backup/automatic';
import { MAX_BACKUP_GIGABYTES } from '@/domain/backup/backup';
import type { SafetyCopy } from '@/domain/backup/safety-copy';
import type { RestoreFlow } from '@/hooks/backup/use-restore';
import type { PickedFile } from '@/services/files';

import { JobStatus } from './job-status';

/** Where a backup comes from: a file, the app's own automatic backups, and the safety copies. */
export function RestoreSources({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  const { copies, ownBackups, checking } = flow;
  return (
    <>
      <TaskCard
        icon="folder-open"
        title={t('backup.import.title')}
        note={t('backup.import.limit', { limit: MAX_BACKUP_GIGABYTES })}
        explanation={t('backup.import.explanation')}
      >
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('backup.import.action')}
          disabled={checking.running}
          onPress={flow.pickFile}
        />
        {!flow.checked && <JobStatus job={checking} label={t('backup.import.working')} />}
      </TaskCard>
      {ownBackups.length > 0 && (
        <Card>
          <CardHeader title={t('backup.automatic.own')} />
          <Divided inset="text">
            {ownBackups.map((file) => {
              const time = timeInSavedName(file.name);
              const moment = time ? flow.formatMoment(time) : file.name;
              return (
                <SourceRow
                  key={file.uri}
                  source={file}
                  moment={moment}
                  reason={t('backup.automatic.title')}
                  flow={flow}
                />
              );
            })}
          </Divided>
        </Card>
      )}
      {copies && (
        <Card>
          <CardHeader title={t('backup.copies.title')} />
          {copies.length === 0 && <EmptyState icon="time-outline" message={t('backup.copies.none')} />}
          <Divided inset="text">
            {copies.map((copy) => (
              <SourceRow
                key={copy.file}
                source={copy}
                moment={flow.formatMoment(copy.madeAt)}
                reason={t(`backup.copies.reasons.${copy.reason}`)}
                flow={flow}
              />
            ))}
          </Divided>
          <CardFooter>
            <Caption>{t('backup.copies.explanation')}</Caption>
          </CardFooter>
        </Card>
      )}
    </>
  );
}

interface RowProps {
  source: SafetyCopy | PickedFile;
  moment: string;
  reason: string;
  flow: RestoreFlow;
}

function SourceRow({ source, moment, reason, flow }: RowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.copy}>
      <Inline spread>
        <View style={styles.words}>
          <Text variant="row">{moment}</Text>
          <Caption>{reason}</Caption>
        </View>
        <Button
          variant="plain"
          label={t('backup.copies.restore')}
          spokenLabel={t('backup.copies.restoreNamed', { moment, reason })}
          disabled={flow.checking.running}
          onPress={() => flow.check(source)}
        />
      </Inline>
      {flow.checked === source && <JobStatus job={flow.checking} label={t('backup.import.working')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { gap: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  words: { flexGrow: 1, flexBasis: '45%' },
});
