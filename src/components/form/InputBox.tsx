import type {ReactElement, ReactNode, Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {MIN_TOUCH_SIZE, radii} from '../../theme/metrics';
import {fontFamilies, MAX_FONT_SCALE} from '../../theme/typography';
import {createThemedStyles, useTheme} from '../../theme/useTheme';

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
export function BoxInput({style, ...props}: TextInputProps & {ref?: Ref<TextInput>}): ReactElement {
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
