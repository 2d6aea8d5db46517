import {type ReactElement, type ReactNode, useState} from 'react';

import {FieldFrame} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {type FieldProps, useField} from './useField';
import {type Option, OptionSheet} from '../OptionSheet';

interface OptionFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Shown in the sheet, above the options. */
  sheetHeader?: ReactNode;
}

interface OptionPickerProps<Value> extends OptionFieldProps<Value> {
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  hasError: boolean;
  onSelect: (value: Value) => void;
}

function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const {label, options, selectedValues} = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(option => selectedValues.includes(option.value));
  return (
    <>
      <PickerBox
        label={label}
        text={selectedOptions.map(option => option.label).join(', ')}
        placeholder={props.placeholder}
        hasError={props.hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={props.isMultiple}
          header={props.sheetHeader}
          onSelect={props.onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField<Value>(
  props: OptionFieldProps<Value> & {onChange?: (value: Value) => void},
): ReactElement {
  const {value, setValue, error, frameRef} = useField<Value>(props.name);
  return (
    <FieldFrame ref={frameRef} label={props.label} hint={props.hint} error={error}>
      <OptionPicker
        {...props}
        selectedValues={[value]}
        hasError={error !== undefined}
        onSelect={selectedValue => {
          setValue(selectedValue);
          props.onChange?.(selectedValue);
        }}
      />
    </FieldFrame>
  );
}

export function MultiSelectField<Value>(props: OptionFieldProps<Value>): ReactElement {
  const {value: values, setValue, error, frameRef} = useField<Value[]>(props.name);
  return (
    <FieldFrame ref={frameRef} label={props.label} hint={props.hint} error={error}>
      <OptionPicker
        {...props}
        isMultiple
        selectedValues={values}
        hasError={error !== undefined}
        onSelect={value =>
          setValue(
            values.includes(value) ? values.filter(other => other !== value) : [...values, value],
          )
        }
      />
    </FieldFrame>
  );
}
