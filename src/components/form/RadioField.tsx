import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FieldFrame} from './FieldFrame';
import {type FieldProps, useField} from './useField';
import {type Option, OptionRow} from '../OptionSheet';

/** A short list of options that each need a description. */
export function RadioField<Value>(
  props: FieldProps & {options: readonly Option<Value>[]},
): ReactElement {
  const {value, setValue, error, frameRef} = useField<Value>(props.name);
  return (
    <FieldFrame ref={frameRef} label={props.label} hint={props.hint} error={error}>
      <View role="radiogroup" aria-label={props.label}>
        {props.options.map(option => (
          <OptionRow
            key={option.label}
            option={option}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
