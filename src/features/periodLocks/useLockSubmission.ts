import {toast} from 'sonner-native';

import {showFailureToast} from '../../api/failureMessages';
import {type LockInput, useSetLockMutation} from '../../api/generated';
import {useDevice} from '../../device/DeviceServices';

/** Returns a function that locks or unlocks a year, shows the outcome, and resolves to its success. */
export function useLockSubmission(): (lockInput: LockInput) => Promise<boolean> {
  const {playSuccessHaptic} = useDevice();
  const [setLock] = useSetLockMutation();

  return async function submitLock(lockInput): Promise<boolean> {
    const {data, error} = await setLock({lockInput});
    if (error) {
      showFailureToast(error);
      return false;
    }
    playSuccessHaptic();
    toast.success(`${data.year} ${data.isLocked ? 'locked' : 'unlocked'}`, {
      description: data.vesselName,
    });
    return true;
  };
}
