import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useEffect, useState} from 'react';
import {toast} from 'sonner-native';

import {ReportForm} from './form/ReportForm';
import {getDraftKey, readDraft, type ReportDraft} from './form/reportDrafts';
import {getDefaultReportTime} from './form/reportPrefill';
import {findSurroundings} from './form/useReportContext';
import {useReport, useReports} from './useReports';
import {useVessel} from '../../api/cachedQueries';
import type {Vessel} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useDevice} from '../../device/DeviceServices';
import {type ScreenProps, useRootNavigation} from '../../utils/routes';
import {getCurrentMinute} from '../../utils/timeFormat';
import {useUnsavedPhotoRemoval} from '../photos/useUnsavedPhotoRemoval';
import {useCurrentUser} from '../session/sessionContext';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {confirmStored} from '../syncStatus/storageFailure';
import {usePortReportOffers} from '../voyages/usePortReportOffers';
import {useVoyages} from '../voyages/useVoyages';

function VoyageRequired({vessel}: {vessel: Vessel}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader isModal title="Noon report" subtitle={vessel.name} />
      <ScrollContent>
        <EmptyState
          title="Start with a voyage"
          message="Every noon report belongs to a voyage. Open one, and you come straight back here."
          action={{
            label: 'Open a voyage',
            icon: Plus,
            onPress: () => navigation.navigate('VoyageForm', {vesselId: vessel.id}),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function NoonReportFormScreen({
  route: {params},
}: ScreenProps<'NoonReportForm'>): ReactElement {
  const {vesselId, reportId} = params;
  const {storage, requestConfirmation} = useDevice();
  const leaveForm = usePortReportOffers(vesselId);
  const deleteUnsavedPhotos = useUnsavedPhotoRemoval();
  const vesselQuery = useVessel(vesselId);
  const voyagesQuery = useVoyages(vesselId);
  const reportsQuery = useReports(vesselId);
  const reportQuery = useReport(vesselId, reportId);
  const draftKey = getDraftKey(useCurrentUser().userId, params);
  const [draft, setDraft] = useState<ReportDraft | null>();

  useEffect(() => {
    readDraft(storage, draftKey).then(setDraft, () => {
      toast.error('The phone’s storage cannot be read', {
        description: 'An earlier draft may be missing.',
      });
      setDraft(null);
    });
  }, [storage, draftKey]);

  async function discardDraft(photoIds: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'What you typed into it is deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed && (await confirmStored(storage.removeItem(draftKey)))) {
      setDraft(null);
      await deleteUnsavedPhotos(photoIds);
    }
  }

  async function finishForm(): Promise<void> {
    // The report is stored, so a draft that cannot be removed must not keep the form open.
    await storage.removeItem(draftKey).catch(() => {});
    await leaveForm(params.offers ?? []);
  }

  const queries = [vesselQuery, voyagesQuery, reportsQuery, ...(reportId ? [reportQuery] : [])];
  const pendingQuery = queries.find(query => !query.data);
  const vessel = vesselQuery.data;
  if (!vessel || pendingQuery || draft === undefined) {
    return <PlaceholderScreen isModal title="Noon report" error={pendingQuery?.error} />;
  }

  const voyages = voyagesQuery.data?.map(({record}) => record) ?? [];
  const reports = reportsQuery.data?.map(({record}) => record) ?? [];
  const [currentVoyage] = voyages;
  if (!currentVoyage) {
    return <VoyageRequired vessel={vessel} />;
  }
  const reportTime =
    params.reportTime ??
    getDefaultReportTime(currentVoyage, {
      voyages,
      reportTimes: reports.map(report => report.reportTime),
      lockedYears: vessel.lockedYears,
      currentMinute: getCurrentMinute(),
    });
  return (
    <ReportForm
      key={draft?.savedAt}
      vessel={vessel}
      report={reportQuery.data}
      initialSurroundings={findSurroundings(reportTime, reports, voyages)}
      draft={draft}
      draftKey={draftKey}
      onDiscardDraft={discardDraft}
      onSaved={finishForm}
    />
  );
}
