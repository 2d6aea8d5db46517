import {toast} from 'sonner-native';

import {confirmStored} from './storageFailure';
import type {QueryError} from '../../api/failure';
import {showFailureToast} from '../../api/failureMessages';
import {useDevice} from '../../device/DeviceServices';
import {useSync} from '../../sync/SyncContext';
import type {LocalReport, LocalVoyage} from '../../sync/localRecords';

interface RecordDeletion {
  local: LocalReport | LocalVoyage;
  /** Names the record in the confirmation, such as "the report of 8 Jan, 12:00 UTC". */
  description: string;
  deleteOnServer: (argument: {id: string}) => Promise<{error?: QueryError}>;
}

/** Returns a function that asks, deletes a report or voyage, and resolves to whether it did. */
export function useRecordDeletion(): (deletion: RecordDeletion) => Promise<boolean> {
  const {requestConfirmation} = useDevice();
  const {queue} = useSync();

  return async function deleteRecord({local, description, deleteOnServer}): Promise<boolean> {
    const {id} = local.record;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${description}?`,
      message: local.stored
        ? 'The year’s results are recalculated, and the audit log records the deletion.'
        : 'It is removed from this phone. If you are offline and it had already reached the server, it reappears when you reconnect.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    // An unconfirmed record may be on the server too, because its response may have been lost.
    const isUnconfirmed = !local.stored && !local.queueItem?.base;
    const {error} = await deleteOnServer({id});
    if (error && !(isUnconfirmed && (error.code === 'not_found' || error.code === 'unreachable'))) {
      showFailureToast(error);
      return false;
    }
    const isDeleted = await confirmStored(queue.discardItem(id));
    if (isDeleted) {
      toast.success('Deleted');
    }
    return isDeleted;
  };
}
