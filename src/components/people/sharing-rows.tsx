import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '@/components/ui/form/form-group';
import { ChoiceRow, PickerRow } from '@/components/ui/form/rows';
import { NOT_SHARED, type Sharing, usualSharingOf } from '@/domain/people/sharing';
import { openSheet } from '@/store/sheets.store';

import { DivisionSheet, type DivisionSheetProps } from './division-sheet';
import { divisionWords, personOptions } from './sharing-words';

interface Props extends Pick<DivisionSheetProps, 'people' | 'amount' | 'keeps'> {
  value: Sharing;
  onChange(sharing: Sharing): void;
}

/** In a form: who paid, and who it is for. */
export function SharingRows({ value, onChange, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const shared = value.paidBy ? value : usualSharingOf(sheet.people);
  const divide = (): void =>
    openSheet(
      <DivisionSheet
        {...sheet}
        value={value.division}
        onSave={(division) => onChange(division ? { ...shared, division } : NOT_SHARED)}
      />,
    );
  return (
    <FormGroup>
      <ChoiceRow<string | null>
        label={t('sharing.paidBy')}
        options={personOptions(sheet.people)}
        value={value.paidBy}
        onChange={(paidBy) => onChange({ ...shared, paidBy })}
      />
      <PickerRow
        label={t('sharing.split')}
        shown={divisionWords(t, sheet.people, value.division)}
        onPress={divide}
      />
    </FormGroup>
  );
}
