import {confirmStored} from './storageFailure';
import type {ActionProps} from '../../components/Button';
import {useDevice} from '../../device/DeviceServices';
import {useSync} from '../../sync/SyncContext';
import type {QueueItem} from '../../sync/queueItems';
import {formatRoute} from '../../utils/labels';
import {useRootNavigation} from '../../utils/routes';
import {formatDateTime} from '../../utils/timeFormat';

export function describeItem(item: QueueItem): string {
  switch (item.kind) {
    case 'noonReport':
      return `Noon report, ${formatDateTime(item.record.reportTime)}`;
    case 'voyage':
      return `Voyage: ${formatRoute(item.record)}`;
    case 'photo':
      return item.ownerId === item.vesselId ? 'Vessel photo' : 'Report photo';
  }
}

/** Returns what the user can do with a failed item: edit it, send it again, or delete it. */
export function useItemActions(item: QueueItem, onDiscard?: () => void): ActionProps[] {
  const device = useDevice();
  const navigation = useRootNavigation();
  const {queue} = useSync();
  const {id, vesselId} = item;
  const isEdit = item.kind !== 'photo' && item.base !== null;

  function openForm(): void {
    if (item.kind === 'voyage') {
      navigation.navigate('VoyageForm', {vesselId, voyageId: id});
    } else if (item.kind === 'photo' && item.ownerId === vesselId) {
      navigation.navigate('VesselForm', {vesselId});
    } else {
      const reportId = item.kind === 'photo' ? item.ownerId : id;
      navigation.navigate('NoonReportForm', {vesselId, reportId});
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: isEdit ? 'Discard your changes?' : 'Delete without sending?',
      message: `${describeItem(item)}. ${
        isEdit ? 'The version on the server stays as it is.' : 'It exists only on this phone.'
      }`,
      confirmLabel: isEdit ? 'Discard' : 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await confirmStored(queue.discardItem(id))) && !isEdit) {
      onDiscard?.();
    }
  }

  return [
    {label: item.failure?.code === 'version_conflict' ? 'Review' : 'Edit', onPress: openForm},
    {label: 'Send again', onPress: () => confirmStored(queue.retryItem(id))},
    {label: isEdit ? 'Discard changes' : 'Delete', onPress: confirmDiscard},
  ];
}
