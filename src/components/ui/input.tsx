import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { GROWTH, SIZE, TYPE } from '@/constants/theme';
import { SheetContext } from '@/hooks/use-sheet';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { DragThrough } from './drag-through';

export interface InputProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'onChangeText'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Stays focused after Enter, ready for the next entry. */
  keepsFocus?: boolean;
  ref?: Ref<{ focus(): void }>;
}

/**
 * Every text field. Writing a value back while the user types, or a `maxLength`, breaks Chinese,
 * Japanese and Korean input on iOS. So the native field keeps its own text, and is replaced only
 * when `value` becomes something that was not typed.
 */
export function Input({
  label,
  value,
  onChangeText,
  ref,
  style,
  autoFocus,
  keepsFocus,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const field = useRef<TextInput>(null);
  const typed = useRef(value);
  const look = `${theme.text} ${useWindowDimensions().fontScale}`;
  const [start, setStart] = useState({ key: 0, text: value, look, autoFocus });
  const [hasFocus, setHasFocus] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => field.current?.focus() }), []);

  useLayoutEffect(() => {
    // When its colour or size changes, as at sunset, a phone's field goes back to its first text.
    const restyled = look !== start.look;
    if (value === typed.current && !restyled) return;
    typed.current = value;
    const focused = field.current?.isFocused();
    // Clearing in place keeps the keyboard up for the next entry.
    if (value === '' && !restyled) field.current?.clear();
    else setStart(({ key }) => ({ key: key + 1, text: value, look, autoFocus: focused }));
  }, [value, look, start.look]);

  // iOS ignores `selectTextOnFocus` when the focus comes from `autoFocus`.
  const selects = Platform.OS === 'ios' && props.selectTextOnFocus;
  useEffect(() => {
    if (selects && start.autoFocus) field.current?.setSelection(0, start.text.length);
  }, [selects, start]);

  // The sheet's own input lifts it above the keyboard. It throws on blur in a browser, which has none.
  const inSheet = use(SheetContext) !== null && Platform.OS !== 'web';
  const Field = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  const place = Platform.OS === 'android' ? StyleSheet.flatten(style) : undefined;
  const keepsDrags = place?.textAlign === 'right' || place?.textAlign === 'center';
  const followFocus: TextInputProps = {
    onFocus(event) {
      setHasFocus(true);
      props.onFocus?.(event);
    },
    onBlur(event) {
      setHasFocus(false);
      props.onBlur?.(event);
    },
  };

  const input = (
    <Field
      autoComplete="off"
      maxFontSizeMultiplier={GROWTH.text}
      placeholderTextColor={theme.secondary}
      cursorColor={theme.accentIcon}
      // Phones read the first of these, and browsers the second.
      {...(keepsFocus && { submitBehavior: 'submit', blurOnSubmit: false })}
      {...props}
      {...(keepsDrags && followFocus)}
      key={start.key}
      ref={field}
      aria-label={label}
      autoFocus={start.autoFocus}
      defaultValue={start.text}
      onChangeText={(text) => {
        typed.current = text;
        onChangeText(text);
      }}
      style={[styles.input, style]}
    />
  );
  if (!keepsDrags) return input;
  return (
    <DragThrough place={place} focused={hasFocus} onPress={() => field.current?.focus()}>
      {input}
    </DragThrough>
  );
}

const useStyles = themedStyles((theme) => ({
  // No line height: on iOS it pushes a single line off centre. The caret shows the focus.
  input: {
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    color: theme.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
