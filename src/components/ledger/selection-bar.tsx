import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareEntriesButton } from '@/components/people/share-entries-button';
import { Button, IconButton } from '@/components/ui/button';
import { Card, CardFooter } from '@/components/ui/card';
import { FigureLine } from '@/components/ui/figure-line';
import { Inline } from '@/components/ui/layout';
import { Toolbar } from '@/components/ui/screen';
import { sumsOf } from '@/domain/ledger/expense';
import { useTagEntries, useTrashEntries } from '@/hooks/ledger/use-entry-changes';
import { useBack } from '@/hooks/use-back';
import { useFormat } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import { sumsText } from '@/i18n/ledger-text';
import {
  type EntryListName,
  startSelecting,
  stopSelecting,
  useSelecting,
  useSelectionStore,
} from '@/store/selection.store';
import { openSheet, useSheetsStore } from '@/store/sheets.store';

import { RefileSheet } from './refile-sheet';
import { TagsSheet } from './tags-sheet';

interface SelectButtonProps {
  list: EntryListName;
  /** Buttons that stand in its place until selecting begins, which one of them must offer. */
  children?: ReactNode;
}

/** For a header. Selecting ends with Back, and when that header goes. */
export function SelectButton({ list, children }: SelectButtonProps): ReactNode {
  const { t } = useTranslation();
  const selecting = useSelecting(list);
  const focused = useIsFocused();
  const covered = useSheetsStore(({ sheets }) => selecting && sheets.length > 0);
  useBack(selecting && !covered, () => stopSelecting(list));
  useEffect(() => () => stopSelecting(list), [list, focused]);
  if (selecting)
    return (
      <IconButton icon="close" label={t('ledger.selection.cancel')} onPress={() => stopSelecting(list)} />
    );
  return (
    children ?? (
      <IconButton
        icon="checkmark-circle-outline"
        label={t('ledger.selection.select')}
        onPress={() => startSelecting(list)}
      />
    )
  );
}

/** What the selected entries come to, and what can be done to them. */
export function SelectionBar({ list }: { list: EntryListName }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const selected = useSelectionStore((state) => state[list]) ?? [];
  const tag = useTagEntries();
  const trash = useTrashEntries();

  const ids = selected.map(({ id }) => id);
  const button = { grow: true, disabled: ids.length === 0 };
  const done = (): void => stopSelecting(list);
  return (
    <Toolbar>
      <Card>
        <CardFooter>
          <FigureLine
            label={t('ledger.selection.count', { count: ids.length })}
            figure={sumsText(format, sumsOf(selected))}
          />
          <Inline gap="xs">
            <Button
              {...button}
              variant="secondary"
              label={t('fields.category')}
              onPress={() => openSheet(<RefileSheet entries={selected} onRefiled={done} />)}
            />
            <Button
              {...button}
              variant="secondary"
              label={t('ledger.selection.tag')}
              onPress={() =>
                openSheet(<TagsSheet tags={[]} onChange={(tags) => tag.attempt(ids, tags).then(done)} />)
              }
            />
            <ShareEntriesButton ids={ids} onShared={done} />
            <Button
              {...button}
              variant="danger"
              label={t('actions.delete')}
              onPress={() => trash.attempt(ids).then(done, showFailure)}
            />
          </Inline>
        </CardFooter>
      </Card>
    </Toolbar>
  );
}
