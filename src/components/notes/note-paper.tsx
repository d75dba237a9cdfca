import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/form/field-error';
import { FormGroup } from '@/components/ui/form/form-group';
import { useField } from '@/components/ui/form/use-field';
import { Input, type InputProps } from '@/components/ui/input';
import { SPACE, TYPE } from '@/constants/theme';
import { afterEnter, type Edit, withBoxes } from '@/domain/records/checklist';
import type { NoteKind } from '@/domain/records/note';
import type { TypedNote } from '@/hooks/records/use-note-form';
import type { Form } from '@/hooks/use-form';

import { NoteTools } from './note-tools';

interface Props {
  form: Form<TypedNote>;
  kind: NoteKind;
  autoFocus: boolean;
}

/** Title and text, at full width as on a sheet of paper. */
export function NotePaper({ form, kind, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const selection = useRef<{ start: number; end: number }>(undefined);
  // Platforms report a key's text and its new selection in either order, and the key before both.
  const caretAtKey = useRef(0);
  // Where the caret is put after a box is made. It is held there only until the user moves on.
  const [caret, setCaret] = useState<{ start: number; end: number }>();
  const { focus } = form;
  useEffect(() => caret && focus('body'), [caret, focus]);

  const apply = (edit: Edit): void => {
    selection.current = { start: edit.caret, end: edit.caret };
    form.set('body', edit.body);
    setCaret(selection.current);
  };
  const makeBoxes = (typed: string): void =>
    apply(withBoxes(typed, selection.current ?? { start: typed.length, end: typed.length }));
  const continueList = (body: string, typed: string): void => {
    const edit = afterEnter({ body, caret: caretAtKey.current }, typed);
    if (edit) apply(edit);
  };

  return (
    <FormGroup>
      <Writing
        form={form}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.title')}
        enterKeyHint="next"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onSubmitEditing={() => form.focus('body')}
      />
      <NoteTools form={form} onMakeBoxes={makeBoxes} />
      <Writing
        form={form}
        name="body"
        label={t('notes.body')}
        placeholder={t(`notes.prompt.${kind}`)}
        autoFocus={autoFocus}
        selection={caret}
        onTyped={continueList}
        onKeyPress={() => {
          caretAtKey.current = selection.current?.start ?? 0;
          setCaret(undefined);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setCaret(undefined);
        }}
      />
    </FormGroup>
  );
}

interface WritingProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  form: Form<TypedNote>;
  name: 'title' | 'body';
  onTyped?: (before: string, typed: string) => void;
}

function Writing({ form, name, onTyped, ...input }: WritingProps): ReactElement {
  const [{ value, onChange, error }, focusTarget] = useField<TypedNote, string>({
    form,
    name,
    label: input.label,
  });
  return (
    <View style={styles.writing}>
      <Input
        {...input}
        multiline
        scrollEnabled={false}
        style={[styles.field, styles[name]]}
        ref={focusTarget}
        value={value}
        onChangeText={(typed) => {
          onChange(typed);
          onTyped?.(value, typed);
        }}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  writing: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  // A phone's field grows with its text unasked; `fieldSizing` makes a browser's do the same.
  field: { paddingVertical: SPACE.sm, textAlignVertical: 'top', ...{ fieldSizing: 'content' } },
  title: TYPE.tile,
  body: { ...TYPE.prose, minHeight: 240 },
});
