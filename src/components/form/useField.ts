import {type RefObject, useContext, useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import {AccessibilityInfo, type View} from 'react-native';

import {ScrollToFieldContext} from './FormScrollView';

export interface FieldProps {
  /** The dotted path of the value in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
  /** Attach it to the field's frame, which Save scrolls to when it has the first error. */
  frameRef: RefObject<View | null>;
}

export function useField<Value>(name: string): Field<Value> {
  const {field, fieldState} = useController({name});
  const {value, onChange, ref: registerElement} = field;
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    registerElement({
      focus: () => {
        AccessibilityInfo.announceForAccessibility('Not saved. Check the marked fields.');
        if (frameRef.current) {
          scrollToField?.(frameRef.current);
        }
      },
    });
  }, [registerElement, scrollToField]);

  return {value, setValue: onChange, error: fieldState.error?.message, frameRef};
}
