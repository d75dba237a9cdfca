import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChoiceChips } from '@/components/ui/chip';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import type { Exchange } from '@/domain/ledger/exchange';
import type { KeypadFields } from '@/domain/ledger/keypad';
import type { Person } from '@/domain/people/person';
import { NOT_SHARED, type Sharing, usualSharingOf } from '@/domain/people/sharing';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { openSheet } from '@/store/sheets.store';
import { shortened } from '@/utils/text';

import { DivisionSheet, type DivisionSheetProps } from './division-sheet';
import { divisionWords, personOptions } from './sharing-words';

const LONGEST_LABEL = 18;

interface Props<Typed extends KeypadFields> extends Pick<DivisionSheetProps, 'keeps'> {
  form: Form<Typed>;
  exchange?: Exchange | null;
  refund?: boolean;
  people: readonly Person[];
  value: Sharing;
  onChange(sharing: Sharing, remembers?: boolean): unknown;
}

/** Above a keypad: who paid, in one tap, and who it is for. */
export function SharingChips<Typed extends KeypadFields>(props: Props<Typed>): ReactElement {
  const { form, exchange = null, refund, people, value, keeps, onChange } = props;
  const { t } = useTranslation();
  const rules = useFieldRules();
  const typed = useWatch({ control: form.control as unknown as Control<KeypadFields>, name: 'amount' });
  const shared = value.paidBy ? value : usualSharingOf(people);
  const label = t(refund ? 'sharing.refundedTo' : 'sharing.paidBy');
  const words = divisionWords(t, people, value.division);

  const divide = (): void =>
    openSheet(
      <DivisionSheet
        people={people}
        value={value.division}
        amount={rules.paid(exchange).safeParse(typed).data?.amount ?? null}
        keeps={keeps}
        onSave={(division, remembers) => onChange(division ? { ...shared, division } : NOT_SHARED, remembers)}
      />,
    );

  return (
    <View>
      <Inline spread>
        <Caption aria-hidden>{label}</Caption>
        <Caption aria-hidden>{t('sharing.split')}</Caption>
      </Inline>
      <Inline nowrap>
        <Stack fill>
          <ChoiceChips<string | null>
            scrolls
            label={label}
            options={personOptions(people, value.paidBy)}
            value={value.paidBy}
            onChange={(paidBy) => onChange({ ...shared, paidBy })}
          />
        </Stack>
        <View style={styles.split}>
          <Chip
            icon="people-outline"
            label={shortened(words, LONGEST_LABEL)}
            spokenLabel={`${t('sharing.split')}: ${words}`}
            onPress={divide}
          />
        </View>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ split: { maxWidth: '55%' } });
