import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { hasArrived, type PastedLine } from '@/domain/paste/pasted-line';
import { type Destination, problemOf, textOf } from '@/domain/paste/read-list';
import { filingOf, quantityListed } from '@/domain/shopping/resolved';
import { useOutcomeWords } from '@/hooks/shopping/use-outcome-words';
import { useFormat } from '@/hooks/use-settings';
import { describeError } from '@/i18n/describe-error';
import { openSheet } from '@/store/sheets.store';
import { groupBy } from '@/utils/collections';
import { truncate } from '@/utils/text';

import { ReadLineSheet } from './read-line-sheet';

const GROUPS = ['faulty', 'shopping', 'stock', 'bought', 'arrived'] as const;
const MOST_SHOWN = 160;

type NumberedLine = PastedLine & { position: number };

interface Props {
  read: PastedLine[];
  destination: Destination;
  /** A correction rewrites the text, so the two never disagree. */
  onRewrite(text: string): void;
  header: ReactNode;
}

/** Every line as it will be saved, those that need fixing first. */
export function PastePreview({ read, destination, onRewrite, header }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outcomeWords = useOutcomeWords('set');
  const groupOf = (line: NumberedLine): (typeof GROUPS)[number] => {
    if (problemOf(line, destination)) return 'faulty';
    if (hasArrived(line)) return 'arrived';
    return line.ticked ? 'bought' : destination;
  };
  const numbered = read.map((line, position) => ({ ...line, position }));
  const groups = groupBy(numbered, groupOf);
  const rewrite = (position: number, source: string): void =>
    onRewrite(
      textOf(read.flatMap(({ stamp, parts }, index) => (index === position ? [{ source, stamp }] : parts))),
    );

  return (
    <List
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
        const isToBuy = groupOf(line) === 'shopping';
        const partly = line.arrived > 0 && !hasArrived(line);
        return (
          <Row
            icon={
              !problem && (
                <GoodPicture
                  name={line.name}
                  picture={line.item?.picture}
                  categoryId={filingOf(line).categoryId}
                  size={32}
                />
              )
            }
            title={problem ? truncate(line.source, MOST_SHOWN) : line.name}
            caption={
              isToBuy
                ? outcomeWords(line)
                : [partly && t('paste.bought.partly', { quantity: format.quantity(line.arrived, line.unit) })]
            }
            figure={
              problem
                ? undefined
                : format.quantity(isToBuy ? quantityListed(line, 'set') : line.quantity, line.unit)
            }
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
