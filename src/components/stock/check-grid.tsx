import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen, Toolbar } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { answerTo, type Doubt } from '@/domain/stock/check';
import { useSaveAnswers } from '@/hooks/stock/use-stock-check';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOneTap } from '@/hooks/use-one-tap';
import { showFailure } from '@/hooks/use-write';
import { toggled } from '@/utils/collections';

import { GoneTile } from './gone-tile';
import { useTiles } from './use-tiles';

interface Props {
  title: string;
  note?: string;
  doubts: Doubt[] | undefined;
}

/** A screen that asks which of these are gone. The rest are confirmed. */
export function CheckGrid({ title, note, doubts }: Props): ReactElement {
  const { t } = useTranslation();
  const { columns, typeOf } = useTiles(doubts?.map(({ item }) => item.name) ?? [], 'boxed');
  const saveAnswers = useSaveAnswers();
  const [goneIds, setGoneIds] = useState<string[]>([]);
  const finish = useLeaveGuard(goneIds.length > 0);
  const toggle = (id: string): void => setGoneIds((ids) => toggled(ids, id));

  const save = useOneTap((allGone: boolean): void => {
    const answers = (doubts ?? []).map((doubt) =>
      answerTo(doubt, allGone || goneIds.includes(doubt.item.id)),
    );
    saveAnswers.attempt(answers).then(finish, showFailure);
  });

  const asks = !!doubts?.length;
  return (
    <Screen title={title} note={note}>
      <List
        key={columns}
        rows={doubts}
        keyOf={({ item }) => item.id}
        columns={columns}
        header={asks && <Caption align="center">{t('stock.check.hint')}</Caption>}
        renderRow={(doubt) => (
          <GoneTile
            doubt={doubt}
            gone={goneIds.includes(doubt.item.id)}
            nameType={typeOf(doubt.item.name)}
            onChange={toggle}
          />
        )}
        empty={<EmptyState icon="checkmark-circle-outline" message={t('stock.check.empty')} />}
      />
      {asks && (
        <Toolbar>
          <Inline>
            <Button grow variant="secondary" label={t('stock.check.allGone')} onPress={() => save(true)} />
            <Button grow label={t('actions.save')} onPress={() => save(false)} />
          </Inline>
        </Toolbar>
      )}
    </Screen>
  );
}
