import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Craving } from '@/domain/savings/craving';
import type { Owned } from '@/domain/savings/craving-context';
import type { Jar } from '@/domain/savings/jar';
import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { GoalHint, OwnedHint } from './craving-context';
import { CravingSheet } from './craving-sheet';
import { DecisionButtons } from './decision-buttons';
import { ThoughtCounter } from './thought-counter';
import type { Decide } from './use-decide';

const DISCS = {
  active: { name: 'heart', tone: 'accentIcon' },
  resisted: { name: 'shield-checkmark', tone: 'positive' },
  bought: { name: 'bag-handle', tone: 'secondary' },
} as const;

interface Props {
  craving: Craving;
  jars: Jar[];
  owned?: Owned[];
  onAddThoughts(id: string, count: number): void;
  onDecide: Decide;
}

/** One line of the history, or for an undecided craving a card with its counter and both answers. */
export function CravingRow({ craving, jars, owned, onAddThoughts, onDecide }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const { id, name, price, tags, status, decidedOn } = craving;
  return (
    <View style={status === 'active' && styles.card}>
      <Row
        title={name}
        caption={
          status === 'active'
            ? undefined
            : [t(`cravings.statuses.${status}`), decidedOn && dayName(decidedOn)]
        }
        icon={<IconDisc {...DISCS[status]} />}
        figure={price === null ? undefined : format.money(price)}
        figureTone={status === 'resisted' ? 'positive' : 'text'}
        chevron={status === 'active'}
        onPress={() => openSheet(<CravingSheet id={id} />)}
      >
        {status === 'active' && tags.length > 0 && (
          <Caption>{tags.map((tag) => t(`cravings.tags.${tag}`)).join(' · ')}</Caption>
        )}
      </Row>
      {status === 'active' && (
        <View style={styles.controls}>
          <GoalHint price={price} jars={jars} />
          {owned && <OwnedHint owned={owned} />}
          <ThoughtCounter craving={craving} onAdd={onAddThoughts} />
          <DecisionButtons craving={craving} onDecide={onDecide} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
