import FilePen from 'lucide-react-native/icons/file-pen';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {toast} from 'sonner-native';

import {DraftAutosave} from './DraftAutosave';
import {FuelCards} from './FuelCards';
import {LiveFindings} from './LiveFindings';
import {NavigationCard} from './NavigationCard';
import {PrefillUpdater} from './PrefillUpdater';
import {TimeCard} from './TimeCard';
import type {ReportDraft} from './reportDrafts';
import {createReportEditValues, readTypedFuel, type ReportFormValues} from './reportFormValues';
import {createNewReportValues, type ReportSurroundings} from './reportPrefill';
import {useReportForm} from './useReportForm';
import {collectReportFindings} from '../../../../core/noonReport/findings';
import {
  MAX_REPORT_PHOTO_COUNT,
  type NoonReportRecord,
} from '../../../../core/noonReport/noonReportSchemas';
import {useFactorTable, useFuelNames} from '../../../api/cachedQueries';
import type {Vessel} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Row} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useDevice} from '../../../device/DeviceServices';
import {useSync} from '../../../sync/SyncContext';
import {type LocalReport, resolveEditBase, startEdit} from '../../../sync/localRecords';
import {formatRoute} from '../../../utils/labels';
import {formatTonnes} from '../../../utils/numberFormat';
import {formatDateTime} from '../../../utils/timeFormat';
import {PhotoField} from '../../photos/PhotoField';
import {EditFailureNotice} from '../../syncStatus/EditFailureNotice';
import {confirmStored} from '../../syncStatus/storageFailure';
import {describeFinding} from '../findingTexts';
import {estimateCo2Tonnes} from '../reportResults';

function LiveCo2Figure(): ReactElement {
  const {decimalSeparator} = useDevice();
  const factors = useFactorTable().data?.factors ?? [];
  const fuel = readTypedFuel(
    useWatch<ReportFormValues, 'fuels'>({name: 'fuels'}),
    decimalSeparator,
  );
  const co2Tonnes = fuel && estimateCo2Tonnes(fuel.fuelConsumptions, factors);
  return (
    <Figure
      label="CO₂ for this report"
      value={co2Tonnes === null ? '—' : formatTonnes(co2Tonnes)}
      unit="t"
    />
  );
}

export interface ReportSubject {
  vessel: Vessel;
  /** Undefined for a new report. */
  report: LocalReport | undefined;
  /** What a new report is prefilled from. */
  initialSurroundings: ReportSurroundings;
}

interface ReportFormProps extends ReportSubject {
  draft: ReportDraft | null;
  draftKey: string;
  onDiscardDraft: (photoIds: string[]) => Promise<void>;
  onSaved: () => Promise<void>;
}

export function ReportForm(props: ReportFormProps): ReactElement {
  const {vessel, report, initialSurroundings, draft, draftKey} = props;
  const {createId, decimalSeparator, playSuccessHaptic} = useDevice();
  const {queue} = useSync();
  const getFuelName = useFuelNames();

  const [edit] = useState(() => report && startEdit<NoonReportRecord>(report));
  const [reportId] = useState(() => edit?.record.id ?? createId());
  const [initialValues] = useState(() =>
    edit
      ? createReportEditValues(edit.record, vessel.fuelTypes, decimalSeparator)
      : createNewReportValues(initialSurroundings, vessel.fuelTypes, decimalSeparator),
  );
  const {values, base} = draft ?? {values: initialValues, base: edit?.base ?? null};
  const {form, context} = useReportForm(vessel, reportId, values);
  const {voyage, previousReport} = context;

  function showSavedToast(record: NoonReportRecord): void {
    const findings = voyage ? collectReportFindings({report: record, previousReport, voyage}) : [];
    const titles = findings.map(finding => `${describeFinding(finding, getFuelName).title}.`);
    if (titles.length > 0) {
      toast.warning('Report saved', {description: titles.join(' ')});
    } else {
      toast.success('Report saved');
    }
  }

  async function saveReport(record: NoonReportRecord): Promise<void> {
    if (
      await confirmStored(queue.saveReport(record, base && resolveEditBase(base, report?.stored)))
    ) {
      playSuccessHaptic();
      showSavedToast(record);
      await props.onSaved();
    }
  }

  return (
    <FormScreen
      form={form}
      title={edit ? 'Edit noon report' : 'Noon report'}
      subtitle={voyage ? `${vessel.name} · ${formatRoute(voyage)}` : vessel.name}
      headerActions={<DraftAutosave draftKey={draftKey} base={base} />}
      footer={
        <Row canWrap gap={12}>
          <LiveCo2Figure />
          <Button isFlexible label="Save report" onPress={form.handleSubmit(saveReport)} />
        </Row>
      }>
      {!edit && <PrefillUpdater surroundings={context} />}
      <EditFailureNotice item={report?.queueItem} conflictingChanges={edit?.conflictingChanges} />
      {draft && (
        <Notice
          tone="primary"
          icon={FilePen}
          title="Draft restored"
          message={`from ${formatDateTime(draft.savedAt)}. It is not filed until you save.`}
          actions={[
            {
              label: 'Discard draft',
              onPress: () => props.onDiscardDraft(form.getValues('photoIds')),
            },
          ]}
        />
      )}
      <TimeCard context={context} lockedYears={vessel.lockedYears} />
      <NavigationCard surroundings={context} />
      <FuelCards earlierReports={context.earlierReports} />
      <LiveFindings section="fuelTotal" surroundings={context} />
      <Card>
        <CardHeader title="Photos and remarks" />
        <LiveFindings section="photos" surroundings={context} />
        <PhotoField name="photoIds" maxCount={MAX_REPORT_PHOTO_COUNT} />
        <TextField
          name="remarks"
          label="Remarks"
          multiline
          placeholder="Weather, stoppages, bunkering"
        />
      </Card>
    </FormScreen>
  );
}
