import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { type ListedSection, type Section, sectionsOf } from '@/domain/csv/groups';
import { categoriesIn, type Preview } from '@/domain/csv/preview';
import { isEntryRow } from '@/domain/csv/twins';
import { RULE_SUBJECTS, type RuleSubject } from '@/domain/payees/rule';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { useMoneyCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { toggled } from '@/utils/collections';

import { excerptOf } from './choice-options';
import { GroupRow } from './group-row';
import { type Item, itemsOf } from './preview-items';
import { SimilarRow } from './similar';

interface Props {
  preview: Preview;
  header: ReactNode;
  onDecide: CsvDraft['decide'];
}

/** In a hook of its own, so that the rows are not grouped anew at each tap. */
function useSections({ rows, known, rules, own }: Preview): {
  sections: ListedSection[];
  subject: RuleSubject;
  setSubject(subject: RuleSubject): void;
} {
  const [subject, setSubject] = useState<RuleSubject>(own ? 'category' : 'payee');
  return { sections: sectionsOf(rows, subject, { known, rules, own }), subject, setSubject };
}

/** What a section's band says can be done with its rows. */
function hintOf({
  section,
  rows: [first],
}: ListedSection): 'mayBeOther' | 'tickToInclude' | 'notImported' | null {
  if (section === 'doubtful') return 'mayBeOther';
  if (section === 'similar' || !first?.reason) return null;
  return first.expense ? 'tickToInclude' : 'notImported';
}

/** Every row of the file: those in doubt, those to import, and those left out, under the reason why. */
export function PreviewList({ preview, header, onDecide }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { sections, subject, setSubject } = useSections(preview);
  const [chosen, setChosen] = useState<Section | null>(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const saved = useMoneyCategories();
  if (!saved) return null;

  const categories = [...saved, ...preview.newCategories];
  const categoryOf = categoriesIn(preview);
  const only = sections.find(({ section }) => section === chosen);

  const renderRow = ({ key, listed, group, inner = false, row, button }: Item): ReactNode => {
    if (group) {
      const folding = {
        inner,
        unfolded: unfolded.includes(key),
        onUnfold: () => setUnfolded(toggled(unfolded, key)),
      };
      return <GroupRow {...{ group, preview, categories, categoryOf, onDecide }} {...folding} />;
    }
    if (row?.twin && isEntryRow(row)) return <SimilarRow twin={row.twin} {...{ row, preview, onDecide }} />;
    if (row)
      return (
        <Row
          title={t('csv.line', { number: row.line.number })}
          caption={[row.line.sheet, excerptOf(row.line)]}
        />
      );
    return button === 'showAll' ? (
      <Button
        variant="plain"
        label={t('csv.showAll', { count: listed.rows.length })}
        onPress={() => setChosen(listed.section)}
      />
    ) : (
      <Button
        variant="plain"
        label={t('csv.includeAll')}
        onPress={() => onDecide({ rows: listed.rows.filter(isEntryRow) }, { included: true })}
      />
    );
  };

  return (
    <List
      rows={only ? itemsOf([only], unfolded, true) : itemsOf(sections, unfolded, sections.length === 1)}
      keyOf={({ key }) => key}
      groupOf={({ listed }) => listed.section}
      inset="text"
      renderBand={({ listed }) => {
        const hint = hintOf(listed);
        return (
          <Band
            title={t(`csv.groups.${listed.section}`)}
            note={hint ? t(`csv.${hint}`) : undefined}
            figure={format.number(listed.rows.length)}
          />
        );
      }}
      renderRow={renderRow}
      header={
        <>
          {header}
          {preview.rows.some(({ expense }) => expense?.category) && (
            <Segments<RuleSubject>
              label={t('csv.groupBy.label')}
              options={RULE_SUBJECTS.map((value) => ({ value, label: t(`csv.groupBy.${value}`) }))}
              value={subject}
              onChange={setSubject}
            />
          )}
          {sections.length > 1 && (
            <ChoiceChips
              scrolls
              label={t('csv.show')}
              options={[null, ...sections.map(({ section }) => section)].map((value) => ({
                value,
                label: t(`csv.groups.${value ?? 'all'}`),
              }))}
              value={only?.section ?? null}
              onChange={setChosen}
            />
          )}
        </>
      }
    />
  );
}
