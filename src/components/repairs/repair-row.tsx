import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { RowActions } from '@/components/ui/row-actions';
import { Caption } from '@/components/ui/text';
import { SIZE, SPACE, type Tone } from '@/constants/theme';
import type { ShownRepair, RepairStatus } from '@/domain/records/repair';
import { useFormat } from '@/hooks/use-settings';

const STATUS_SYMBOLS: Record<RepairStatus, { name: IconName; tone: Tone }> = {
  open: { name: 'build', tone: 'secondary' },
  in_progress: { name: 'hammer', tone: 'accentIcon' },
  done: { name: 'checkmark-done', tone: 'positive' },
};

interface Props {
  repair: ShownRepair;
  onPress(): void;
  onMove(status: RepairStatus): void;
}

export function RepairRow({ repair, onPress, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title: name, status, cost, openedOn, closedOn, expenseId, expenseTrashed, photos = [] } = repair;
  return (
    <>
      <Row
        icon={<IconDisc {...STATUS_SYMBOLS[status]} />}
        title={name}
        caption={[
          repair.location,
          repair.vendor,
          photos.length > 0 && t('photos.count', { count: photos.length }),
        ]}
        figure={cost === null ? undefined : format.money(cost)}
        onPress={onPress}
      >
        {closedOn !== null && (
          <Inline gap="xs">
            <Badge label={t('repairs.closedOnDay', { day: format.day(closedOn) })} />
            {expenseId !== null && (
              <Badge
                tone={expenseTrashed ? 'warning' : 'positive'}
                label={expenseTrashed ? t('linked.trashed') : t('repairs.recorded')}
              />
            )}
          </Inline>
        )}
      </Row>
      {status !== 'done' && (
        <RowActions>
          <Caption style={styles.since}>{t('repairs.since', { day: format.day(openedOn) })}</Caption>
          <View style={styles.buttons}>
            {status === 'open' && (
              <Button
                variant="secondary"
                label={t('repairs.start')}
                spokenLabel={t('repairs.startNamed', { name })}
                onPress={() => onMove('in_progress')}
              />
            )}
            <Button
              variant={status === 'open' ? 'secondary' : 'primary'}
              label={t('repairs.finish')}
              spokenLabel={t('repairs.finishNamed', { name })}
              onPress={() => onMove('done')}
            />
          </View>
        </RowActions>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  since: { flexGrow: 1, alignSelf: 'center', marginLeft: SIZE.iconSlot + SPACE.md },
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
  },
});
