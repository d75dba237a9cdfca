import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { FieldError } from '@/components/ui/form/field-error';
import { InputBox } from '@/components/ui/input-box';
import { SIZE, SPACE } from '@/constants/theme';
import { unflattened } from '@/domain/paste/read-list';
import type { NewLine } from '@/domain/shopping/line';
import { useAddTypedLine, useListText } from '@/hooks/paste/use-paste';
import { useAddLines } from '@/hooks/shopping/use-shopping';
import { useServices } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { describeError } from '@/i18n/describe-error';

import { OneLineReading } from './one-line-reading';

const ENTER = 13;

/** Takes "2 kg rice", adds it on Enter and is ready for the next. A whole list goes on to Paste list. */
export function OneLineField(): ReactElement {
  const { t } = useTranslation();
  const { newId } = useServices();
  const navigator = useNavigator();
  const field = useRef<{ focus(): void }>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [lineId, setLineId] = useState(newId);
  const wholeList = unflattened(text);
  const typed = useListText(wholeList ?? text);
  const addTyped = useAddTypedLine();
  const addPicked = useAddLines();
  const blank = text.trim() === '';

  // The field empties at once, so that the first letters of the next line are not wiped with it.
  const send = (adding: Promise<unknown>): void => {
    setText('');
    setError(null);
    setLineId(newId());
    field.current?.focus();
    adding.catch((failure: unknown) => {
      setText(text);
      setError(describeError(failure));
    });
  };
  const submit = (): void => {
    if (blank) return;
    if (wholeList === null) return send(addTyped.attempt(lineId, typed));
    setText('');
    navigator.navigate('PasteList', { text: wholeList });
  };
  const pick = (line: NewLine): void => send(addPicked.attempt([{ ...line, lineId }]));
  // In a browser, Enter would begin a new line. The one that ends a Chinese or Japanese word has another code.
  const submitOnEnter = (event: TextInputKeyPressEvent): void => {
    if ((event.nativeEvent as { keyCode?: number }).keyCode !== ENTER) return;
    event.preventDefault();
    submit();
  };

  return (
    <>
      <InputBox
        // A single-line field would turn the breaks of a pasted list into spaces.
        multiline
        // A phone's field grows by itself.
        {...(Platform.OS === 'web' && { rows: wholeList === null ? 1 : 3 })}
        submitBehavior={blank ? 'blurAndSubmit' : 'submit'}
        onKeyPress={submitOnEnter}
        style={styles.field}
        ref={field}
        icon="add"
        label={t('paste.oneLine.label')}
        placeholder={t('paste.oneLine.example')}
        enterKeyHint="done"
        value={text}
        onChangeText={(changed) => {
          setText(changed);
          setError(null);
        }}
        onSubmitEditing={submit}
        trailing={
          !blank && (
            <IconButton
              icon="arrow-up-circle"
              tone="accentIcon"
              label={t('paste.save.shopping')}
              onPress={submit}
            />
          )
        }
      />
      {!blank && error !== null && <FieldError message={error} style={styles.error} />}
      {!blank && error === null && <OneLineReading typed={typed} onPick={pick} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: SIZE.touch, maxHeight: 3 * SIZE.touch },
  error: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
