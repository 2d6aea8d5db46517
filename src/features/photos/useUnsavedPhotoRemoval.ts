import {useCallback} from 'react';

import {useDevice} from '../../device/DeviceServices';
import {useSync} from '../../sync/SyncContext';

/** Returns a function that deletes the files of photos that were picked but never queued. */
export function useUnsavedPhotoRemoval(): (photoIds: readonly string[]) => Promise<unknown> {
  const {photos} = useDevice();
  const {queue} = useSync();
  return useCallback(
    photoIds =>
      Promise.allSettled(
        photoIds
          .filter(photoId => !queue.items.some(item => item.id === photoId))
          .map(photoId => photos.deletePhoto(photoId)),
      ),
    [photos, queue],
  );
}
