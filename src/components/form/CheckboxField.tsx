import type {ReactElement} from 'react';

import {type FieldProps, useField} from './useField';
import {OptionRow} from '../OptionSheet';

export function CheckboxField({name, label, hint}: FieldProps): ReactElement {
  const {value, setValue} = useField<boolean>(name);
  return (
    <OptionRow
      isMultiple
      option={{value: name, label, description: hint}}
      isSelected={value}
      onPress={() => setValue(!value)}
    />
  );
}
