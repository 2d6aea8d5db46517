import {toast} from 'sonner-native';

import type {QueryError} from '../../api/failure';
import {showFailureToast} from '../../api/failureMessages';
import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {useDevice} from '../../device/DeviceServices';
import {closeScreen, useRootNavigation} from '../../utils/routes';

export interface SaveResult {
  error?: QueryError;
}

export function showResultToast({error}: SaveResult, successText: string): void {
  if (error) {
    showFailureToast(error);
  } else {
    toast.success(successText);
  }
}

/**
 * Guards a changed form against being closed. Returns the function that reports the server's
 * result, and closes the form if it is a success.
 */
export function useFormCompletion(
  isDirty: boolean,
): (result: SaveResult, successText: string) => void {
  const navigation = useRootNavigation();
  const {playSuccessHaptic} = useDevice();
  const releaseGuard = useDiscardGuard(isDirty);

  return function completeForm(result, successText): void {
    showResultToast(result, successText);
    if (!result.error) {
      playSuccessHaptic();
      releaseGuard();
      closeScreen(navigation);
    }
  };
}
