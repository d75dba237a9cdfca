import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/button';
import { DaySheet } from '@/components/ui/calendar/day-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/form/field-error';
import { useField } from '@/components/ui/form/use-field';
import { InputBox } from '@/components/ui/input-box';
import { SPACE } from '@/constants/theme';
import type { Exchange } from '@/domain/ledger/exchange';
import { afterKey, type Key, type KeypadFields } from '@/domain/ledger/keypad';
import { decimalsOf } from '@/domain/money';
import { fixedNumber, isSum } from '@/domain/typed-number';
import { useDayName } from '@/hooks/use-day-name';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import type { Day } from '@/utils/days';

import { AmountLine } from './amount-line';
import { AmountResult } from './amount-result';
import { Keys, type SaveKey } from './keys';

export interface KeypadProps {
  form: Form<KeypadFields>;
  /** Set while the amount is typed in a foreign currency. */
  exchange?: Exchange | null;
  /** They follow the date. */
  chips?: ReactNode;
  /** Above the note. */
  suggestions?: ReactNode;
  save: SaveKey;
}

export function Keypad({ form, exchange = null, chips, suggestions, save }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { marks, symbol, currency } = useFormat();
  const decimals = decimalsOf(exchange?.currency ?? currency);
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
  // It stays the same, so the keys are not drawn again at each digit.
  const press = useLatestCallback((key: Key): void => {
    // As on a calculator, the first digit replaces an amount that was filled in.
    const replaces = untouched && (typeof key === 'number' || key === 'mark');
    setAmount(afterKey(replaces ? '' : amount.value, key, marks.decimal, decimals));
  });
  const clear = useLatestCallback(() => setAmount(''));

  return (
    <View>
      {suggestions}
      <View style={styles.line}>
        <View style={styles.note}>
          <InputBox
            ref={noteInput}
            label={note.label}
            enterKeyHint="done"
            value={note.value}
            onChangeText={note.onChange}
            onFocus={() => setInNote(true)}
            onBlur={() => setInNote(false)}
          />
        </View>
        <AmountLine
          ref={amountInput}
          sign={exchange?.currency ?? symbol}
          placeholder={fixedNumber(0, decimals, marks.decimal)}
          value={amount.value}
          onChange={setAmount}
          onSubmit={save.onPress}
          // The amount calls up no keyboard, so its focus would leave the note's in place.
          onPressIn={() => givesWay && Keyboard.dismiss()}
        />
      </View>
      {(exchange !== null || isSum(amount.value)) && (
        <AmountResult typed={amount.value} exchange={exchange} />
      )}
      <FieldError message={note.error ?? date.error} />
      <FieldError message={amount.error} style={styles.amountError} />
      <ChipRow>
        <DateChip {...date} />
        {chips}
      </ChipRow>
      {givesWay ? (
        <Button label={save.label} onPress={save.onPress} />
      ) : (
        <Keys decimals={decimals} save={save} onKey={press} onClear={clear} />
      )}
    </View>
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

const styles = StyleSheet.create({
  // A long amount takes a line of its own.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  amountError: { textAlign: 'right' },
});
