import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useDevice} from '../../device/DeviceServices';

/**
 * Asks before a changed form is closed, by its button or by Android's back gesture.
 * Returns the function to call before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const device = useDevice();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      isReleasedRef.current ||
      (await device.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard(): void {
    isReleasedRef.current = true;
  };
}
