import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';

import {ArrivalCard, DepartureCard, EarlierVoyageCard} from './VoyageCards';
import {listPortReportOffers} from './portReportOffers';
import {usePortReportMoves} from './usePortReportMoves';
import {
  buildVoyageInput,
  closeEarlierVoyage,
  createNewVoyageValues,
  createVoyageEditValues,
  validateVoyageContext,
  type VoyageFormValues,
} from './voyageFormValues';
import {findVoyageForReport} from '../../../../core/voyage/voyageRules';
import {voyageInputSchema, type VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {useDeleteVoyageMutation, type Vessel} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/form/FormScreen';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {useDevice} from '../../../device/DeviceServices';
import {useSync} from '../../../sync/SyncContext';
import {type LocalVoyage, resolveEditBase, startEdit} from '../../../sync/localRecords';
import {createFormResolver} from '../../../utils/formResolver';
import {formatRoute} from '../../../utils/labels';
import {EditFailureNotice} from '../../syncStatus/EditFailureNotice';
import {confirmStored} from '../../syncStatus/storageFailure';
import {useRecordDeletion} from '../../syncStatus/useRecordDeletion';
import {usePortReportOffers} from '../usePortReportOffers';

interface VoyageFormProps {
  vessel: Vessel;
  /** Newest first. */
  voyages: readonly LocalVoyage[];
  /** Undefined for a new voyage. */
  voyage: LocalVoyage | undefined;
  /** The voyage that a new one follows. By default, the latest. */
  previousVoyageId?: string;
  isClosing: boolean;
}

export function VoyageForm(props: VoyageFormProps): ReactElement {
  const {vessel, voyages, voyage, previousVoyageId, isClosing} = props;
  const {createId, playSuccessHaptic} = useDevice();
  const {queue} = useSync();
  const leaveForm = usePortReportOffers(vessel.id);
  const deleteRecord = useRecordDeletion();
  const [deleteOnServer] = useDeleteVoyageMutation();
  const records = voyages.map(({record}) => record);

  const [edit] = useState(() => voyage && startEdit<VoyageRecord>(voyage));
  const [defaultValues] = useState(() =>
    edit
      ? createVoyageEditValues(edit.record, isClosing)
      : createNewVoyageValues({id: createId(), vesselId: vessel.id}, records, previousVoyageId),
  );
  const form = useForm({
    defaultValues,
    resolver: createFormResolver<VoyageFormValues, VoyageRecord>({
      schema: voyageInputSchema,
      buildInput: buildVoyageInput,
      validateContext: values => validateVoyageContext(values, records, vessel.lockedYears),
    }),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const {findReportAt, offerReportMoves} = usePortReportMoves(vessel.id, edit?.record);

  async function queueVoyages(record: VoyageRecord, closedVoyage?: VoyageRecord): Promise<void> {
    const earlierVoyage = voyages.find(other => other.record.id === closedVoyage?.id);
    if (closedVoyage && earlierVoyage) {
      // This form does not show the earlier voyage, so a conflict of its unsent edit must remain.
      const base = earlierVoyage.queueItem?.base ?? startEdit<VoyageRecord>(earlierVoyage).base;
      await queue.saveVoyage(closedVoyage, base);
    }
    await queue.saveVoyage(record, edit ? resolveEditBase(edit.base, voyage?.stored) : null);
  }

  async function saveVoyage(record: VoyageRecord): Promise<void> {
    const closedVoyage = closeEarlierVoyage(form.getValues(), records);
    if (await confirmStored(queueVoyages(record, closedVoyage))) {
      const offers = listPortReportOffers({
        before: edit?.record,
        after: record,
        previousVoyage: closedVoyage ?? findVoyageForReport(records, record.departureTime),
        isPreviousClosedBySave: closedVoyage !== undefined,
      });
      playSuccessHaptic();
      releaseGuard();
      await offerReportMoves(record);
      await leaveForm(offers.filter(offer => !findReportAt(offer.reportTime)));
    }
  }

  async function deleteVoyage(local: LocalVoyage): Promise<void> {
    const description = `the voyage “${formatRoute(local.record)}”`;
    if (await deleteRecord({local, description, deleteOnServer})) {
      releaseGuard();
      await leaveForm([]);
    }
  }

  const editTitle = isClosing ? 'Close voyage' : 'Edit voyage';
  return (
    <FormScreen
      form={form}
      title={edit ? editTitle : 'New voyage'}
      subtitle={edit ? `${vessel.name} · ${formatRoute(edit.record)}` : vessel.name}
      footer={<Button label="Save voyage" onPress={form.handleSubmit(saveVoyage)} />}>
      <EditFailureNotice item={voyage?.queueItem} conflictingChanges={edit?.conflictingChanges} />
      {!isClosing && <DepartureCard voyages={records} />}
      <EarlierVoyageCard voyages={records} shipType={vessel.shipType} />
      <ArrivalCard voyages={records} shipType={vessel.shipType} />
      {isClosing && <DepartureCard voyages={records} />}
      {voyage && !isClosing && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete voyage"
          onPress={() => deleteVoyage(voyage)}
        />
      )}
    </FormScreen>
  );
}
