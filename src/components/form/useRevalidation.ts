import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/**
 * After a submit, validates the whole form on each change. By default only the changed field is
 * validated, so the error of a rule between two fields stays when the other one is corrected.
 */
export function useRevalidation<Values extends FieldValues, Output>({
  formState: {isSubmitted},
  subscribe,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    return subscribe({
      formState: {values: true},
      callback: ({type}) => type === 'change' && trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);
}
