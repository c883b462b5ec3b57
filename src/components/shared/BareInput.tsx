import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { SheetContext, type SheetContextValue } from './sheetContext';

export interface BareInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no box, which also works inside a Sheet. Give it an `aria-label`. */
export function BareInput({
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const { scheme, colors, accents } = useTheme();
  const styles = useStyles();
  const sheet = useContext(SheetContext);
  const themedProps: BareInputProps = {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.muted,
    cursorColor: accents.primary.fill,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    ...inputProps,
    style: [styles.input, inputProps.multiline && styles.multiline, style],
  };
  return sheet ? (
    <SheetInput {...themedProps} sheet={sheet} />
  ) : (
    <TextInput {...themedProps} />
  );
}

function SheetInput({
  sheet,
  ref,
  value,
  autoFocus,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: BareInputProps & { sheet: SheetContextValue }): ReactElement {
  const { animatedKeyboardState } = useBottomSheetInternal();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!);

  // A keyboard that rises with the sheet would fight its opening animation.
  useEffect(() => {
    if (autoFocus && sheet.hasOpened) {
      inputRef.current?.focus();
    }
  }, [autoFocus, sheet.hasOpened]);

  // The sheet's portal delivers `value` one commit late. Without a local copy,
  // each keystroke would be reverted and reapplied, which moves the cursor.
  const [text, setText] = useState({ received: value, displayed: value });
  if (text.received !== value) {
    setText({ received: value, displayed: value });
  }

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      value={text.displayed}
      onChangeText={displayed => {
        setText({ received: value, displayed });
        onChangeText?.(displayed);
      }}
      onFocus={event => {
        // The sheet follows the keyboard only once it has a target.
        animatedKeyboardState.set({
          ...animatedKeyboardState.get(),
          target: event.nativeEvent.target,
        });
        sheet.setFocusedInput(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={event => {
        sheet.setFocusedInput(null);
        onBlur?.(event);
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A line height would push single-line text off centre on iOS.
  input: {
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.message.fontSize,
    color: colors.text,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    lineHeight: TYPOGRAPHY.message.lineHeight,
    textAlignVertical: 'top',
  },
}));
