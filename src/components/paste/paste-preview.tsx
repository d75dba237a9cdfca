import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { type Destination, problemOf, type ReadLine, textOf } from '@/domain/paste/read-list';
import { useFormat } from '@/hooks/use-settings';
import { describeError } from '@/i18n/describe-error';
import { openSheet } from '@/store/sheets.store';
import { groupBy } from '@/utils/collections';
import { truncate } from '@/utils/text';

import { ReadLineSheet } from './read-line-sheet';

const GROUPS = ['faulty', 'shopping', 'stock', 'bought'] as const;
const MOST_SHOWN = 160;

type NumberedLine = ReadLine & { position: number };

interface Props {
  read: ReadLine[];
  destination: Destination;
  /** A correction rewrites the text, so the two never disagree. */
  onRewrite(text: string): void;
  header: ReactNode;
}

/** Every line as it was read, those that need fixing first. */
export function PastePreview({ read, destination, onRewrite, header }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const groupOf = (line: NumberedLine): (typeof GROUPS)[number] => {
    if (problemOf(line, destination)) return 'faulty';
    return line.ticked ? 'bought' : destination;
  };
  const numbered = read.map((line, position) => ({ ...line, position }));
  const groups = groupBy(numbered, groupOf);
  const rewrite = (position: number, source: string): void =>
    onRewrite(textOf(read.map((line, index) => (index === position ? { source } : line))));

  return (
    <List
      inset="text"
      header={header}
      rows={GROUPS.flatMap((group) => groups.get(group) ?? [])}
      keyOf={({ position }) => String(position)}
      groupOf={groupOf}
      renderBand={(first) => (
        <Band
          title={t(`paste.groups.${groupOf(first)}`)}
          figure={format.number(groups.get(groupOf(first))?.length ?? 0)}
        />
      )}
      renderRow={(line) => {
        const problem = problemOf(line, destination);
        return (
          <Row
            title={problem ? truncate(line.source, MOST_SHOWN) : line.name}
            figure={problem ? undefined : format.quantity(line.quantity, line.unit)}
            onPress={() =>
              openSheet(
                <ReadLineSheet
                  line={line}
                  allowsZero={destination === 'stock'}
                  onSave={(text) => rewrite(line.position, text)}
                />,
              )
            }
            trailing={
              <IconButton
                icon="close"
                tone="secondary"
                label={t('paste.leaveOut', { name: line.name })}
                onPress={() => rewrite(line.position, '')}
              />
            }
          >
            {problem && <Caption tone="negative">{describeError(problem)}</Caption>}
          </Row>
        );
      }}
    />
  );
}
