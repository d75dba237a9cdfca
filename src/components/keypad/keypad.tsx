import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { DaySheet } from '@/components/ui/calendar/day-sheet';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/form/field-error';
import { useField } from '@/components/ui/form/use-field';
import { InputBox } from '@/components/ui/input-box';
import { Inline, Stack } from '@/components/ui/layout';
import { afterKey, type Key, type KeypadFields } from '@/domain/ledger/keypad';
import { useDayName } from '@/hooks/use-day-name';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import type { Day } from '@/utils/days';

import { AmountLine } from './amount-line';
import { Keys, type SaveKey } from './keys';

export interface KeypadProps {
  form: Form<KeypadFields>;
  /** Beside the amount. */
  chips?: ReactNode;
  /** Above the note. */
  suggestions?: ReactNode;
  save: SaveKey;
}

export function Keypad({ form, chips, suggestions, save }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { marks, decimals } = useFormat();
  const [amount, amountInput] = useField<KeypadFields, string>({
    form,
    name: 'amount',
    label: t('fields.amount'),
  });
  const [note, noteInput] = useField<KeypadFields, string>({ form, name: 'note', label: t('fields.note') });
  const [date] = useField<KeypadFields, Day | null>({ form, name: 'date', label: t('fields.date') });
  const [untouched, setUntouched] = useState(true);
  const [inNote, setInNote] = useState(false);
  // A small phone has no room for two keyboards.
  const givesWay = useKeyboardState((state) => state.isVisible) && inNote;

  const setAmount = (typed: string): void => {
    setUntouched(false);
    amount.onChange(typed);
  };
  // As on a calculator, the first digit replaces an amount that was filled in.
  const press = (key: Key): void =>
    setAmount(afterKey(untouched && key !== 'erase' ? '' : amount.value, key, marks.decimal, decimals));

  return (
    <Stack gap="xs">
      {suggestions}
      <Inline nowrap>
        <Stack fill>
          <InputBox
            ref={noteInput}
            icon="create-outline"
            label={note.label}
            enterKeyHint="done"
            value={note.value}
            onChangeText={note.onChange}
            onFocus={() => setInNote(true)}
            onBlur={() => setInNote(false)}
          />
        </Stack>
        <DateChip {...date} />
      </Inline>
      <FieldError message={note.error ?? date.error} />
      <AmountLine
        ref={amountInput}
        value={amount.value}
        onChange={setAmount}
        onSubmit={save.onPress}
        // The amount calls up no keyboard, so its focus would leave the note's in place.
        onPressIn={() => givesWay && Keyboard.dismiss()}
      >
        {chips}
      </AmountLine>
      <FieldError message={amount.error} />
      {givesWay ? <Button {...save} /> : <Keys save={save} onKey={press} onClear={() => setAmount('')} />}
    </Stack>
  );
}

interface DateChipProps {
  label: string;
  value: Day | null;
  onChange(day: Day): void;
}

function DateChip({ label, value, onChange }: DateChipProps): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  const shown = value ? dayName(value) : t('fields.none');
  return (
    <Chip
      icon="calendar-outline"
      label={shown}
      spokenLabel={`${label}: ${shown}`}
      onPress={() => openSheet(<DaySheet title={label} value={value} onPick={onChange} />)}
    />
  );
}
