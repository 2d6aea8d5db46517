import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {FindingNotice} from './FindingNotice';
import {EditRightsNotice} from './detail/EditRightsNotice';
import {FuelDetailCard, PassageCard, RemarksCard} from './detail/ReportCards';
import {listReportFuelTypes} from './reportFuelTypes';
import {createReportResult, type ReportResult} from './reportResults';
import {useMissingRecordAction} from './useMissingRecordAction';
import {useReportResults} from './useReportResults';
import {useReport} from './useReports';
import {getCurrentTime, getUtcYear} from '../../../core/common/time';
import {canManageCompany, getReportEditRefusal} from '../../../core/permissions/permissions';
import {useFactorTable, useVessel} from '../../api/cachedQueries';
import {useDeleteNoonReportMutation, type Vessel} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Figure, FigureRow} from '../../components/Figure';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSync} from '../../sync/SyncContext';
import {selectQueueItems} from '../../sync/queueSlice';
import {formatPersonName} from '../../utils/labels';
import {formatHours, formatNumber, formatTonnes} from '../../utils/numberFormat';
import {closeScreen, type ScreenProps, useRootNavigation} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';
import {formatDateTime, formatFullDateTime} from '../../utils/timeFormat';
import {RecordHistory} from '../auditLog/RecordHistory';
import {useCurrentUser} from '../session/sessionContext';
import {FailedItemNotice} from '../syncStatus/FailedItemNotice';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {useRecordDeletion} from '../syncStatus/useRecordDeletion';

function SyncNotices({report: {record, queueItem}}: {report: ReportResult}): ReactElement {
  const navigation = useRootNavigation();
  const photoItems = useAppSelector(selectQueueItems).filter(({id}) =>
    record.photoIds.includes(id),
  );
  return (
    <>
      {queueItem && <FailedItemNotice item={queueItem} onDiscard={navigation.goBack} />}
      {queueItem?.failure === null && (
        <Notice
          tone="primary"
          icon={CloudUpload}
          title="Pending sync."
          message="Saved on this phone, and sent as soon as there is a connection."
        />
      )}
      {photoItems.map(item => (
        <FailedItemNotice key={item.id} item={item} />
      ))}
    </>
  );
}

function ReportDetail({vessel, report}: {vessel: Vessel; report: ReportResult}): ReactElement {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const deleteRecord = useRecordDeletion();
  const [deleteOnServer] = useDeleteNoonReportMutation();
  const getMissingRecordAction = useMissingRecordAction(vessel.id);
  const {record, stored, co2Tonnes} = report;
  const isPeriodLocked =
    stored !== null && vessel.lockedYears.includes(getUtcYear(stored.reportTime));
  const refusal =
    stored && getReportEditRefusal(user, stored, {isPeriodLocked, currentTime: getCurrentTime()});

  async function deleteReport(): Promise<void> {
    const description = `the report of ${formatDateTime(record.reportTime)}`;
    if (await deleteRecord({local: report, description, deleteOnServer})) {
      closeScreen(navigation);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatFullDateTime(record.reportTime)}
        subtitle={`Noon report · ${vessel.name}`}>
        <FigureRow>
          <Figure
            isOnHeader
            label="CO₂"
            value={co2Tonnes === null ? '—' : formatTonnes(co2Tonnes)}
            unit="t"
          />
          <Figure isOnHeader label="Distance" value={formatNumber(record.distanceNm)} unit="nm" />
          <Figure isOnHeader label="Steamed" value={formatHours(record.hoursSteamed)} unit="h" />
        </FigureRow>
      </ScreenHeader>
      <ScrollContent onRefresh={refreshData}>
        <SyncNotices report={report} />
        {stored && (
          <EditRightsNotice report={stored} refusal={refusal} isPeriodLocked={isPeriodLocked} />
        )}
        {report.findings.map((finding, index) => (
          <FindingNotice key={index} finding={finding} action={getMissingRecordAction(finding)} />
        ))}
        <PassageCard report={record} />
        {listReportFuelTypes(record).map(fuelType => (
          <FuelDetailCard key={fuelType} report={record} fuelType={fuelType} />
        ))}
        <RemarksCard report={record} />
        {stored && canManageCompany(user) && <RecordHistory entityId={record.id} />}
        {stored && !canManageCompany(user) && (
          <Caption align="center">
            Filed by {formatPersonName(stored.createdByName)} on {formatDateTime(stored.createdAt)}
          </Caption>
        )}
        {!refusal && (
          <Button variant="danger" icon={Trash} label="Delete report" onPress={deleteReport} />
        )}
      </ScrollContent>
      {!refusal && (
        <BottomBar>
          <Button
            icon={Pencil}
            label="Edit report"
            onPress={() =>
              navigation.navigate('NoonReportForm', {vesselId: vessel.id, reportId: record.id})
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
}

export function NoonReportDetailScreen({route}: ScreenProps<'NoonReportDetail'>): ReactElement {
  const {vesselId, reportId} = route.params;
  const {data: vessel, error: vesselError} = useVessel(vesselId);
  const {data: report, error} = useReport(vesselId, reportId);
  const listedReport = useReportResults(vesselId).data?.find(({record}) => record.id === reportId);
  const factors = useFactorTable().data?.factors ?? [];
  if (!vessel || !report) {
    return <PlaceholderScreen title="Noon report" error={vessel ? error : vesselError} />;
  }
  const result = createReportResult(report, factors);
  return (
    <ReportDetail
      vessel={vessel}
      report={{...result, findings: (listedReport ?? result).findings}}
    />
  );
}
