import {type ComponentType, type ReactElement, useState} from 'react';
import {StyleSheet, type TextInputProps} from 'react-native';

import {FieldFrame} from './FieldFrame';
import {BoxInput, InputBox, NumberInput} from './InputBox';
import {type FieldProps, useField} from './useField';
import {fontFamilies} from '../../theme/typography';
import {Caption} from '../AppText';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'value'> {
  unit?: string;
}

function InputField({
  Input,
  ...props
}: TextFieldProps & {Input: ComponentType<TextInputProps>}): ReactElement {
  const {name, label, hint, unit, accessibilityLabel = label, onChangeText, ...inputProps} = props;
  const {value, setValue, error, frameRef} = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <InputBox isFocused={isFocused} hasError={error !== undefined}>
        <Input
          {...inputProps}
          aria-label={accessibilityLabel}
          value={value}
          onChangeText={text => {
            setValue(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && styles.multiline}
        />
        {unit !== undefined && <Caption style={styles.unit}>{unit}</Caption>}
      </InputBox>
    </FieldFrame>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  return <InputField {...props} Input={BoxInput} />;
}

/** Its form value is the typed text. Convert it with `readNumberInput`. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <InputField {...props} Input={NumberInput} />;
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    paddingVertical: 12,
    textAlignVertical: 'top',
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
  unit: {flexShrink: 0},
});
