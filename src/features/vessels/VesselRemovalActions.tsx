import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {useDeleteVesselMutation, useUpdateVesselMutation, type Vessel} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDevice} from '../../device/DeviceServices';
import {type SaveResult, showResultToast} from '../syncStatus/useFormCompletion';

interface VesselRemovalActionsProps {
  vessel: Vessel;
  onDone: () => void;
}

/** Delete for a vessel without reports; archive or restore for one that has them. */
export function VesselRemovalActions({vessel, onDone}: VesselRemovalActionsProps): ReactElement {
  const {id, name} = vessel;
  const {requestConfirmation} = useDevice();
  const [deleteVessel] = useDeleteVesselMutation();
  const [updateVessel] = useUpdateVesselMutation();

  function reportResult(result: SaveResult, successText: string): void {
    showResultToast(result, successText);
    if (!result.error) {
      onDone();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Its voyages are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      reportResult(await deleteVessel({id}), 'Vessel deleted');
    }
  }

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${name}?`,
      message: 'It leaves the active fleet. Its reports and results stay, and you can restore it.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      reportResult(await updateVessel({id, vesselPatch: {isArchived: true}}), 'Vessel archived');
    }
  }

  async function restoreVessel(): Promise<void> {
    reportResult(await updateVessel({id, vesselPatch: {isArchived: false}}), 'Vessel restored');
  }

  if (vessel.isArchived) {
    return (
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label="Restore vessel"
        onPress={restoreVessel}
      />
    );
  }
  if (vessel.latestReportTime === null) {
    return <Button variant="danger" icon={Trash} label="Delete vessel" onPress={confirmDeletion} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Archive}
        label="Archive vessel"
        onPress={confirmArchiving}
      />
      <Caption align="center">A vessel with noon reports cannot be deleted.</Caption>
    </>
  );
}
