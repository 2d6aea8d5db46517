import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {ReportForm, type ReportSubject} from './form/ReportForm';
import {getNextReportTime} from './form/defaultReportTime';
import {getDraftKey} from './form/reportDrafts';
import {findSurroundings} from './form/useReportContext';
import {useReportDraft} from './form/useReportDraft';
import {useReport, useReports} from './useReports';
import {useVessel} from '../../api/cachedQueries';
import type {Vessel} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useDevice} from '../../device/DeviceServices';
import {type RootStackParams, type ScreenProps, useRootNavigation} from '../../utils/routes';
import {getCurrentMinute} from '../../utils/timeFormat';
import {useCurrentUser} from '../session/sessionContext';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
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

/** Reads the draft on each mount, so typed values return if the form has to wait for data again. */
function DraftedReportForm({
  params,
  ...subject
}: ReportSubject & {params: RootStackParams['NoonReportForm']}): ReactElement {
  const {storage} = useDevice();
  const leaveForm = usePortReportOffers(params.vesselId);
  const draftKey = getDraftKey(useCurrentUser().userId, params);
  const {draft, discardDraft} = useReportDraft(draftKey);

  async function finishForm(): Promise<void> {
    // The report is stored, so a draft that cannot be removed must not keep the form open.
    await storage.removeItem(draftKey).catch(() => {});
    await leaveForm(params.offers ?? []);
  }

  if (draft === undefined) {
    return <PlaceholderScreen isModal title="Noon report" error={undefined} />;
  }
  return (
    <ReportForm
      {...subject}
      key={draft?.savedAt}
      draft={draft}
      draftKey={draftKey}
      onDiscardDraft={discardDraft}
      onSaved={finishForm}
    />
  );
}

export function NoonReportFormScreen({
  route: {params},
}: ScreenProps<'NoonReportForm'>): ReactElement {
  const {vesselId, reportId} = params;
  const vesselQuery = useVessel(vesselId);
  const voyagesQuery = useVoyages(vesselId);
  const reportsQuery = useReports(vesselId);
  const reportQuery = useReport(vesselId, reportId);

  const queries = [vesselQuery, voyagesQuery, reportsQuery, ...(reportId ? [reportQuery] : [])];
  const pendingQuery = queries.find(query => !query.data);
  const vessel = vesselQuery.data;
  if (!vessel || pendingQuery) {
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
    getNextReportTime(currentVoyage, {
      voyages,
      reportTimes: reports.map(report => report.reportTime),
      lockedYears: vessel.lockedYears,
      currentMinute: getCurrentMinute(),
    });
  return (
    <DraftedReportForm
      params={params}
      vessel={vessel}
      report={reportQuery.data}
      initialSurroundings={findSurroundings(reportTime, reports, voyages)}
    />
  );
}
