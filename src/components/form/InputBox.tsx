import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {MIN_TOUCH_SIZE, radii} from '../../theme/metrics';
import {fontFamilies, MAX_FONT_SCALE} from '../../theme/typography';
import {createThemedStyles, useTheme} from '../../theme/useTheme';

const SELECTION_HOLD_MS = 100;

interface InputBoxProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** The bordered ground of a control. */
export function InputBox({isFocused, hasError, children}: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

/** The text input inside an `InputBox`. Its return key moves to the next field. */
export function BoxInput({style, ...props}: TextInputProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      submitBehavior={props.multiline ? 'newline' : 'submit'}
      onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      {...props}
      style={[styles.input, !props.value && styles.empty, style]}
    />
  );
}

/**
 * A `BoxInput` for a number, which typing replaces. `selectTextOnFocus` cannot do this: Android selects
 * again when the input is resized while typing, and iOS ignores it for the keyboard's Next button.
 */
export function NumberInput({onFocus, onChangeText, ...props}: TextInputProps): ReactElement {
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  useEffect(() => {
    // The selection is controlled only briefly, so that the user can then move the cursor.
    const timer = selection && setTimeout(() => setSelection(undefined), SELECTION_HOLD_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  return (
    <BoxInput
      inputMode="decimal"
      autoComplete="off"
      {...props}
      selection={selection}
      onFocus={event => {
        setSelection(props.value ? {start: 0, end: props.value.length} : undefined);
        onFocus?.(event);
      }}
      onChangeText={text => {
        setSelection(undefined);
        onChangeText?.(text);
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 11,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 17,
    color: colors.text,
  },
  empty: {fontFamily: fontFamilies.regular, fontSize: 15},
}));
