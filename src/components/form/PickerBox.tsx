import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {InputBox} from './InputBox';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface PickerBoxProps {
  label: string;
  /** The chosen value in the user's words; empty or undefined shows `placeholder`. */
  text: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  hasError: boolean;
  onPress: () => void;
}

/** A control that looks like an input and opens a picker. */
export function PickerBox(props: PickerBoxProps): ReactElement {
  const {label, text, placeholder = 'Choose', icon = ChevronDown, hasError, onPress} = props;
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}>
      <InputBox hasError={hasError}>
        {text ? (
          <AppText variant="heading" weight="medium" isFlexible style={styles.text}>
            {text}
          </AppText>
        ) : (
          <AppText color="textSecondary" isFlexible style={styles.text}>
            {placeholder}
          </AppText>
        )}
        <Icon icon={icon} size={18} />
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({text: {paddingVertical: 8}});
