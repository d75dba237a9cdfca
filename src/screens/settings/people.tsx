import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/people/avatar';
import { DivisionSheet } from '@/components/people/division-sheet';
import { PersonSheet } from '@/components/people/person-sheet';
import { divisionWords } from '@/components/people/sharing-words';
import { Button } from '@/components/ui/button';
import { Card, Divided } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FormGroup } from '@/components/ui/form/form-group';
import { PickerRow, SwitchRow } from '@/components/ui/form/rows';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Caption } from '@/components/ui/text';
import { membersOf, MOST_PEOPLE, type Person } from '@/domain/people/person';
import { usualSharingOf } from '@/domain/people/sharing';
import { usePeople } from '@/hooks/people/use-people';
import { useSetUsualSplit } from '@/hooks/people/use-sharing';
import { useFormat, useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { splitsCosts } = useSettings();
  const people = usePeople();
  if (!people) return <Screen title={t('people.title')} />;

  const count = membersOf(people).length;
  const lastMoveOf = ({ joinedOn, leftOn }: Person): string | undefined => {
    if (leftOn) return t('people.movedOutOn', { day: format.day(leftOn) });
    return joinedOn ? t('people.movedInOn', { day: format.day(joinedOn) }) : undefined;
  };
  return (
    <Screen title={t('people.title')}>
      <ScrollBody>
        <Card>
          <Divided>
            {people.map((person) => (
              <Row
                chevron
                key={person.id}
                icon={<Avatar person={person} />}
                title={person.name}
                caption={[
                  person.me && t('people.me'),
                  person.archived && t('people.archived'),
                  splitsCosts && lastMoveOf(person),
                ]}
                onPress={() => openSheet(<PersonSheet people={people} person={person} />)}
              />
            ))}
          </Divided>
          {count === 0 && (
            <EmptyState
              icon="people-outline"
              message={t(people.length > 0 ? 'people.addAnother' : 'people.empty')}
            />
          )}
        </Card>
        {count < MOST_PEOPLE ? (
          <Button
            icon="person-add-outline"
            label={t('people.add')}
            onPress={() => openSheet(<PersonSheet people={people} />)}
          />
        ) : (
          <Caption>{t('people.tooMany', { limit: MOST_PEOPLE })}</Caption>
        )}
        {people.length > 1 && <Costs people={people} />}
      </ScrollBody>
    </Screen>
  );
}

function Costs({ people }: { people: Person[] }): ReactElement {
  const { t } = useTranslation();
  const { splitsCosts } = useSettings();
  const update = useUpdateSettings();
  const setUsual = useSetUsualSplit();
  const { division } = usualSharingOf(people);
  const edit = (): void =>
    openSheet(
      <DivisionSheet
        title={t('sharing.usual')}
        people={people}
        value={division}
        amount={null}
        modes={['equally', 'shares']}
        onSave={(chosen) => chosen && setUsual.attempt(chosen)}
      />,
    );
  return (
    <FormGroup>
      <SwitchRow
        label={t('people.splitsCosts')}
        hint={t('people.splitsCostsHint')}
        value={splitsCosts}
        onChange={(on) => update.run({ splitsCosts: on })}
      />
      {splitsCosts && division && (
        <PickerRow label={t('sharing.usual')} shown={divisionWords(t, people, division)} onPress={edit} />
      )}
    </FormGroup>
  );
}
